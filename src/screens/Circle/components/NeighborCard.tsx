import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { Icon } from '../../../components/Icon/Icon';
import { ListCard } from '../../../components/ListCard/ListCard';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectNeighborDogState } from '../../../redux/selectors/dogStates';
import { selectLinkedDogNames } from '../../../redux/selectors/triggerLinks';
import type { Neighbor, NeighborDog } from '../../../types/api';
import { DISTANCE_BAND_LABELS } from '../../../utils/distanceBand';
import { joinNames } from '../../../utils/text';
import { createStyles } from '../CircleScreen.styles';
import { DogRow } from './DogRow';
import { HouseholdHeader } from './HouseholdHeader';

interface NeighborCardProps {
  neighbor: Neighbor;
  isOrganizer: boolean;
  onOptionsPress(householdId: string): void;
  onDogPress(dogId: string): void;
}

export const NeighborCard = memo(
  ({ neighbor, isOrganizer, onOptionsPress, onDogPress }: NeighborCardProps) => (
    <ListCard>
      <HouseholdHeader
        name={neighbor.name}
        isOrganizer={isOrganizer}
        hasDogs={neighbor.dogs.length > 0}
        badge={<Badge tone="neutral" label={DISTANCE_BAND_LABELS[neighbor.distanceBand]} />}
        onOptionsPress={() => onOptionsPress(neighbor.id)}
      />
      {neighbor.dogs.map(dog => (
        <NeighborDogRow key={dog.id} dog={dog} onPress={() => onDogPress(dog.id)} />
      ))}
    </ListCard>
  ),
);

function describeConflict(dog: NeighborDog, linkedDogNames: string[]): string | undefined {
  if (linkedDogNames.length > 0) {
    const verb = linkedDogNames.length === 1 ? 'reacts' : 'react';
    return `${joinNames(linkedDogNames)} ${verb} to ${dog.name}`;
  }
  return dog.conflictingDogIds.length > 0 ? 'May bark' : undefined;
}

function NeighborDogRow({ dog, onPress }: { dog: NeighborDog; onPress(): void }) {
  const styles = useStyles(createStyles);
  const dogState = useAppSelector(state => selectNeighborDogState(state, dog.id));
  const linkedDogNames = useAppSelector(state => selectLinkedDogNames(state, dog.id));
  const isLinked = linkedDogNames.length > 0;
  return (
    <DogRow
      dog={dog}
      dogState={dogState}
      detail={describeConflict(dog, linkedDogNames)}
      onPress={onPress}
      trailing={
        <View style={[styles.triggerMark, isLinked && styles.activeTriggerMark]}>
          <Icon icon={Zap} color={isLinked ? 'onWarning' : 'textMuted'} />
        </View>
      }
    />
  );
}
