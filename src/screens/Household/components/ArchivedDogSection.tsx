import { Button } from '../../../components/Button/Button';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { useDogRestore } from '../../../hooks/useDogRestore';
import { useAppSelector } from '../../../redux/hooks';
import { selectDogs } from '../../../redux/selectors/household';

export function ArchivedDogSection() {
  const archivedDogs = useAppSelector(selectDogs).filter(dog => dog.archived);
  const { restoreDog, restoringDogId, errorMessage } = useDogRestore();
  if (archivedDogs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Archived dogs" variant="overline" />
      <ListCard>
        {archivedDogs.map(dog => (
          <Row
            key={dog.id}
            leading={<DogAvatar dog={dog} size={42} />}
            title={dog.name}
            trailing={
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${dog.name}`}
                variant="tonal"
                size="compact"
                isBusy={dog.id === restoringDogId}
                onPress={() => restoreDog(dog)}
              />
            }
          />
        ))}
      </ListCard>
      <ErrorBanner message={errorMessage} />
    </>
  );
}
