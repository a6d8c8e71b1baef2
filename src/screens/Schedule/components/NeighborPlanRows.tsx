import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { ConflictBadge } from '../../../components/ConflictBadge/ConflictBadge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { DISTANCE_BAND_LABELS } from '../../../utils/distanceBand';
import { REPEAT_LABELS } from '../../../utils/planText';
import type { NeighborEntry } from '../../../utils/timelineLayout';
import { useTimelineFormat } from '../useTimelineFormat';

export function NeighborPlanRows({ entry }: { entry: NeighborEntry }) {
  const { formatInterval } = useTimelineFormat();
  const { dog, repeat } = entry.plan;
  return (
    <ListCard isInset>
      <Row
        leading={<DogAvatar dog={dog} />}
        title={dog.name}
        badge={dog.conflictingDogIds.length > 0 && <ConflictBadge neighborDogId={dog.id} />}
        subtitle={`${dog.householdName} · ${DISTANCE_BAND_LABELS[dog.distanceBand]}`}
      />
      <Row icon={Clock} title="Time" value={formatInterval(entry)} />
      <Row icon={Repeat} title="Repeat" value={REPEAT_LABELS[repeat]} />
    </ListCard>
  );
}
