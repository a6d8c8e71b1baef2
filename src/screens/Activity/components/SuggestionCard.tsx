import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Button } from '../../../components/Button/Button';
import { StatusCard } from '../../../components/StatusCard/StatusCard';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { Activity } from '../../../types/api';
import { formatOverlapShare } from '../../../utils/activity';

export function SuggestionCard({ activity: { suggestion, week } }: { activity: Activity }) {
  const navigation = useNavigation();
  const { formatWallClockTime } = useFormatTime();
  if (!suggestion) {
    return null;
  }
  const { dogId, startTime, durationMin, overlapTime, overlapCount } = suggestion;
  const overlaps = formatOverlapShare(overlapCount, week.overlappedCount);
  return (
    <StatusCard
      tone="primary"
      icon={Lightbulb}
      title={`Try ${formatWallClockTime(startTime)} instead`}
      message={`${overlaps} began around ${formatWallClockTime(overlapTime)}.`}
    >
      <Button
        label="Plan an outing"
        variant="surface"
        size="compact"
        onPress={() => navigation.navigate('PlanEditor', { dogId, startTime, durationMin })}
      />
    </StatusCard>
  );
}
