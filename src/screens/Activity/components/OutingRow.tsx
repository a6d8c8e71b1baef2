import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Row } from '../../../components/Row/Row';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectDog,
  selectHouseholdTimeZone,
  selectMembers,
} from '../../../redux/selectors/household';
import type { Outing } from '../../../types/api';
import { formatOutingDuration } from '../../../utils/activity';
import { convertInstantToWallClock } from '../../../utils/timeZone';

/** Below this window width, at the default text size, the badge wraps with the title. */
const MIN_TRAILING_BADGE_WIDTH = 360;

export function OutingRow({ outing }: { outing: Outing }) {
  const isNarrow = useIsNarrow(MIN_TRAILING_BADGE_WIDTH);
  const { formatWallClockTime } = useFormatTime();
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const dog = useAppSelector(state => selectDog(state, outing.dogId));
  const member = useAppSelector(selectMembers).find(({ userId }) => userId === outing.startedBy);
  if (!dog) {
    return null;
  }
  const formatTime = (instant: string) =>
    formatWallClockTime(convertInstantToWallClock(Date.parse(instant), timeZone).time);
  const startTime = formatTime(outing.startedAt);
  const timeRange = outing.endedAt
    ? `${startTime}–${formatTime(outing.endedAt)}`
    : `Since ${startTime}`;
  const detail = outing.endReason === 'auto' ? 'auto-return' : member?.displayName;
  const badge = <OutcomeBadge outing={outing} />;
  return (
    <View accessible>
      <Row
        leading={<DogAvatar dog={dog} size={44} />}
        title={`${dog.name} · ${formatOutingDuration(outing)}`}
        subtitle={detail ? `${timeRange} · ${detail}` : timeRange}
        badge={isNarrow && badge}
        trailing={!isNarrow && badge}
      />
    </View>
  );
}

/** An open outing can still overlap, so it is not labeled calm. */
function OutcomeBadge({ outing }: { outing: Outing }) {
  if (outing.overlapped) {
    return <Badge tone="warning" icon={Zap} label="Overlap" />;
  }
  return outing.endedAt ? <Badge tone="primary" label="Calm" /> : null;
}
