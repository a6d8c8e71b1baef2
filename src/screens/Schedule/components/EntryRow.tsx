import Zap from 'lucide-react-native/icons/zap';
import { Badge } from '../../../components/Badge/Badge';
import { ConflictBadge } from '../../../components/ConflictBadge/ConflictBadge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Row } from '../../../components/Row/Row';
import { isNeighborEntry, type TimelineEntry } from '../../../utils/timelineLayout';
import { useTimelineFormat } from '../useTimelineFormat';

interface EntryRowProps {
  entry: TimelineEntry;
  onPress(): void;
}

export function EntryRow({ entry, onPress }: EntryRowProps) {
  const timeRange = useTimelineFormat().formatInterval(entry);
  const neighborDog = isNeighborEntry(entry) ? entry.plan.dog : undefined;
  return (
    <Row
      leading={<DogAvatar dog={entry.plan.dog} size={40} />}
      title={entry.plan.dog.name}
      subtitle={neighborDog ? `${timeRange}\n${neighborDog.householdName}` : timeRange}
      badge={
        entry.conflictLevel === 'overlap' ? (
          <Badge tone="warning" icon={Zap} label="Overlaps" />
        ) : (
          neighborDog &&
          neighborDog.conflictingDogIds.length > 0 && (
            <ConflictBadge neighborDogId={neighborDog.id} />
          )
        )
      }
      onPress={onPress}
    />
  );
}
