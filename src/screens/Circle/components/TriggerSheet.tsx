import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge/Badge';
import { Button } from '../../../components/Button/Button';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { TriggerLinkRow } from '../../../components/TriggerLink/TriggerLinkRow';
import { TriggerPrivacyNote } from '../../../components/TriggerLink/TriggerPrivacyNote';
import { useAppSelector } from '../../../redux/hooks';
import type { NeighborDogDetails } from '../../../redux/selectors/circles';
import { selectActiveDogs } from '../../../redux/selectors/household';
import { DISTANCE_BAND_LABELS, isInRange, RANGE_LABEL } from '../../../utils/distanceBand';

const TITLE = 'My dog reacts to this dog';

interface TriggerSheetProps {
  dog: NeighborDogDetails;
  onClose(): void;
}

export function TriggerSheet({ dog, onClose }: TriggerSheetProps) {
  const navigation = useNavigation();
  const ownDogs = useAppSelector(selectActiveDogs);

  function openDogEditor() {
    onClose();
    navigation.navigate('DogEditor');
  }

  if (ownDogs.length === 0) {
    return (
      <Sheet
        title={TITLE}
        message={`Add your dog first. Then we can warn you when ${dog.name} is out.`}
        onClose={onClose}
        footer={<Button label="Add a dog" onPress={openDogEditor} />}
      />
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Row
        leading={<DogAvatar dog={dog} size={56} />}
        title={dog.name}
        badge={<Badge tone="neutral" label={DISTANCE_BAND_LABELS[dog.distanceBand]} />}
        subtitle={dog.householdName}
      />
      <Text color="textMuted">
        {isInRange(dog.distanceBand)
          ? `Choose who reacts, and we’ll warn you when ${dog.name} is out.`
          : `Warnings reach ${RANGE_LABEL}, so you won’t get any about ${dog.name}.`}
      </Text>
      <ListCard isInset>
        {ownDogs.map(ownDog => (
          <TriggerLinkRow
            key={ownDog.id}
            fromDog={ownDog}
            toDog={dog}
            title={ownDog.name}
            leading={<DogAvatar dog={ownDog} size={38} />}
          />
        ))}
      </ListCard>
      <TriggerPrivacyNote />
    </Sheet>
  );
}
