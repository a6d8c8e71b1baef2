import dayjs from 'dayjs';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import type { ThemeColors } from '../../../constants/colors';
import { GAP } from '../../../constants/layout';
import { useStyles } from '../../../hooks/useTheme';
import type { ActivityDay } from '../../../types/api';
import { countOutings } from '../../../utils/activity';

const MAX_BAR_HEIGHT = 124;
/** Fits the icon that tells an overlapped segment from a calm one without color. */
const MIN_SEGMENT_HEIGHT = 16;

export function WeekChart({ days }: { days: ActivityDay[] }) {
  const styles = useStyles(createStyles);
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
  const styles = useStyles(createStyles);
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
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.segment, styles[kind], { height }]}>
      {kind === 'overlapped' && <Icon icon={Zap} color="onWarning" size={11} />}
    </View>
  );
}

function LegendItem({ kind, label }: { kind: SegmentKind; label: string }) {
  const styles = useStyles(createStyles);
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

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, gap: 4 },
    bar: { alignSelf: 'center', width: '70%', gap: 3 },
    segment: {
      minHeight: MIN_SEGMENT_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
    },
    calm: { backgroundColor: colors.accent },
    overlapped: { backgroundColor: colors.warning },
    baseline: { height: 4, borderRadius: 2, backgroundColor: colors.border },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 4 },
    legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    legendLabel: { flexShrink: 1 },
    swatch: { width: MIN_SEGMENT_HEIGHT },
  });
