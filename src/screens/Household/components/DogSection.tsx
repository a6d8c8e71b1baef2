import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Badge } from '../../../components/Badge/Badge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Footnote } from '../../../components/Footnote/Footnote';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { TextLink } from '../../../components/TextLink/TextLink';
import { MAX_DOGS_PER_HOUSEHOLD } from '../../../constants/limits';
import { REACTIVITY_LEVELS } from '../../../constants/reactivity';
import { useAppSelector } from '../../../redux/hooks';
import { selectActiveDogs } from '../../../redux/selectors/household';
import type { Dog } from '../../../types/api';

export function DogSection() {
  const navigation = useNavigation();
  const dogs = useAppSelector(selectActiveDogs);
  const addAction = { label: 'Add a dog', onPress: () => navigation.navigate('DogEditor') };
  if (dogs.length === 0) {
    return (
      <EmptyState
        title="Who lives here?"
        message="Add a dog, and everyone at home can let it out and bring it in."
        action={{ ...addAction, icon: Plus }}
      />
    );
  }
  const isFull = dogs.length >= MAX_DOGS_PER_HOUSEHOLD;
  return (
    <>
      <SectionHeader title="Dogs">{!isFull && <TextLink {...addAction} />}</SectionHeader>
      {isFull && (
        <Footnote>
          A household can have up to {MAX_DOGS_PER_HOUSEHOLD} dogs. Archive one to add another.
        </Footnote>
      )}
      <ListCard>
        {dogs.map(dog => (
          <DogRow key={dog.id} dog={dog} />
        ))}
      </ListCard>
    </>
  );
}

function DogRow({ dog }: { dog: Dog }) {
  const navigation = useNavigation();
  const { label, tone } = REACTIVITY_LEVELS[dog.reactivity];
  return (
    <Row
      leading={<DogAvatar dog={dog} size={52} />}
      title={dog.name}
      subtitle={dog.notes}
      badge={<Badge label={`${label} reactivity`} tone={tone} />}
      accessibilityLabel={`${dog.name}, ${dog.reactivity} reactivity. ${dog.notes}`.trim()}
      onPress={() => navigation.navigate('DogEditor', { dogId: dog.id })}
    />
  );
}
