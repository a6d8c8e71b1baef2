import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import type { PlanOverlaps } from '../../hooks/usePlanOverlaps';
import { usePlatform } from '../../hooks/usePlatform';
import { useStyles } from '../../hooks/useTheme';
import type { PlanDraft } from '../../utils/planOverlaps';
import {
  describeDays,
  describeTiming,
  formatTimeZone,
  summarizeDogNames,
} from '../../utils/planText';
import { formatWallClockTime } from '../../utils/timeFormat';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { Card } from '../Card/Card';
import { DogAvatar } from '../DogAvatar/DogAvatar';
import { Text } from '../Text/Text';

const MAX_LISTED_PLANS = 3;

interface PlanOverlapCardProps extends PlanOverlaps {
  draft: PlanDraft;
  /** The clear time that is being saved. */
  busyTime?: string;
  onSelectTime(startTime: string): void;
}

/** Names the plans that draft overlaps, and offers clear start times. Renders nothing without one. */
export function PlanOverlapCard({
  draft,
  overlappingPlans,
  clearTimes,
  busyTime,
  onSelectTime,
}: PlanOverlapCardProps) {
  const styles = useStyles(createStyles);
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  if (overlappingPlans.length === 0) {
    return null;
  }
  const days = draft.repeat === 'weekdays' ? 'on every weekday' : describeDays(draft);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <DogAvatar dog={overlappingPlans[0].dog} />
        <View style={styles.text}>
          <Text aria-live="polite" variant="rowTitle" color="onWarningContainer">
            Overlaps with {summarizeDogNames(overlappingPlans)}
          </Text>
          {overlappingPlans.slice(0, MAX_LISTED_PLANS).map(plan => (
            <Text key={plan.id} variant="detail" color="onWarningContainer">
              {overlappingPlans.length > 1 ? `${plan.dog.name}:` : 'Planned'}{' '}
              {describeTiming(plan, uses24HourClock)}
              {plan.timeZone !== draft.timeZone && `, ${formatTimeZone(plan.timeZone)}`}.
            </Text>
          ))}
        </View>
      </View>
      <Text variant="label" color="onWarningContainer">
        {clearTimes.length > 0
          ? `Clear ${days}`
          : `No time is clear ${days}. A shorter outing may fit.`}
      </Text>
      {clearTimes.length > 0 && (
        <ButtonRow>
          {clearTimes.map(time => (
            <Button
              key={time}
              variant="surface"
              size="compact"
              label={formatWallClockTime(time, uses24HourClock)}
              accessibilityLabel={`Start at ${formatWallClockTime(time, uses24HourClock)}`}
              isBusy={time === busyTime}
              disabled={busyTime !== undefined && time !== busyTime}
              onPress={() => onSelectTime(time)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.warningContainer, boxShadow: 'none' },
    summary: { flexDirection: 'row', gap: GAP },
    text: { flex: 1, gap: 2, justifyContent: 'center' },
  });
