import dayjs from 'dayjs';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../../../hooks/useTheme';
import type { ActivityDay } from '../../../types/api';
import { countOutings } from '../../../utils/activity';
import { createWeekChartStyles, MIN_SEGMENT_HEIGHT } from '../ActivityScreen.styles';

const MAX_BAR_HEIGHT = 124;

export function WeekChart({ days }: { days: ActivityDay[] }) {
  const styles = useStyles(createWeekChartStyles);
  const heightPerOuting = MAX_BAR_HEIGHT / Math.max(...days.map(countOutings));
  return (
    <>
      <View style={styles.chart}>
        {days.map(day => (
          <DayColumn key={day.date} day={day} heightPerOuting={heightPerOuting} />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendItem kind="calm" label="Calm" />
        <LegendItem kind="overlapped" label="Overlapped a trigger dog" />
      </View>
    </>
  );
}

function DayColumn({ day, heightPerOuting }: { day: ActivityDay; heightPerOuting: number }) {
  const styles = useStyles(createWeekChartStyles);
  const { calmCount, overlappedCount } = day;
  const date = dayjs(day.date);
  return (
    <View
      accessible
      role="img"
      aria-label={`${date.format('dddd')}: ${calmCount} calm, ${overlappedCount} overlapped`}
      style={styles.column}
    >
      <Text variant="badge" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {countOutings(day)}
      </Text>
      <View style={styles.bar}>
        {overlappedCount > 0 && (
          <Segment kind="overlapped" height={overlappedCount * heightPerOuting} />
        )}
        {calmCount > 0 && <Segment kind="calm" height={calmCount * heightPerOuting} />}
        {countOutings(day) === 0 && <View style={styles.baseline} />}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {date.format('ddd')}
      </Text>
    </View>
  );
}

type SegmentKind = 'calm' | 'overlapped';

function Segment({ kind, height }: { kind: SegmentKind; height: number }) {
  const styles = useStyles(createWeekChartStyles);
  return (
    <View style={[styles.segment, styles[kind], { height }]}>
      {kind === 'overlapped' && <Icon icon={Zap} color="onWarning" size={11} />}
    </View>
  );
}

function LegendItem({ kind, label }: { kind: SegmentKind; label: string }) {
  const styles = useStyles(createWeekChartStyles);
  return (
    <View style={styles.legendItem}>
      <View style={styles.swatch}>
        <Segment kind={kind} height={MIN_SEGMENT_HEIGHT} />
      </View>
      <Text variant="caption" color="textMuted" style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}
