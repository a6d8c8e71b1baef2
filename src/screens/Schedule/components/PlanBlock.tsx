import Zap from 'lucide-react-native/icons/zap';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { ColorName } from '../../../constants/colors';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useTheme } from '../../../hooks/useTheme';
import type { Interval } from '../../../utils/intervals';
import { listPlannedDogs, summarizeDogNames } from '../../../utils/planText';
import {
  getPlannedInterval,
  isNeighborEntry,
  type ConflictLevel,
  type TimelineBlock,
} from '../../../utils/timelineLayout';
import { planBlockStyles as styles } from '../ScheduleScreen.styles';
import { getBlockFrame, MAX_TIMELINE_FONT_SCALE } from '../timelineScale';
import { useTimelineFormat } from '../useTimelineFormat';
import { BlockAvatars } from './BlockAvatars';

type BlockColors = Record<'fill' | 'border' | 'content', ColorName>;

/** The height of the name, the other dogs and the times at 100% text. */
const THREE_LINE_HEIGHT = 46;
const OWN_COLORS: BlockColors = { fill: 'primary', border: 'primary', content: 'onPrimary' };
const NEIGHBOR_COLORS: Record<ConflictLevel, BlockColors> = {
  overlap: { fill: 'warningContainer', border: 'warning', content: 'onWarningContainer' },
  conflict: { fill: 'background', border: 'warning', content: 'text' },
  none: { fill: 'background', border: 'border', content: 'text' },
};
const LABEL_SUFFIXES: Record<ConflictLevel, string> = {
  overlap: ', overlaps',
  conflict: ', may set off barking',
  none: '',
};

interface PlanBlockProps {
  block: TimelineBlock;
  day: Interval;
  onPress(): void;
}

/** Names the dog with the highest conflict level, and counts the others. */
export function PlanBlock({ block, day, onPress }: PlanBlockProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasRoomForAvatars = !useIsNarrow();
  const { formatShortTime, formatInterval } = useTimelineFormat();
  const [entry] = block.entries;
  const plans = block.entries.map(({ plan }) => plan);
  const dogs = listPlannedDogs(plans);
  const interval = getPlannedInterval(block);
  const frame = getBlockFrame(block, day);
  const { fill, border, content } = isNeighborEntry(entry)
    ? NEIGHBOR_COLORS[entry.conflictLevel]
    : OWN_COLORS;
  const textScale = Math.min(fontScale, MAX_TIMELINE_FONT_SCALE);
  const hasRoomForTimes = dogs.length === 1 || frame.height >= THREE_LINE_HEIGHT * textScale;
  const lineProps = {
    color: content,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_TIMELINE_FONT_SCALE,
  };

  return (
    <Touchable
      aria-label={`${summarizeDogNames(plans)}, ${formatInterval(interval)}${LABEL_SUFFIXES[entry.conflictLevel]}`}
      onPress={() => onPress()}
      style={[
        styles.block,
        frame,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        interval.startMs < block.startMs && styles.clippedStart,
        interval.endMs > block.endMs && styles.clippedEnd,
      ]}
    >
      {hasRoomForAvatars && <BlockAvatars dogs={dogs} />}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Text {...lineProps} variant="badge" style={styles.name}>
            {dogs[0].name}
          </Text>
          {entry.conflictLevel !== 'none' && <Icon icon={Zap} color={content} size={11} />}
        </View>
        {dogs.length > 1 && (
          <Text {...lineProps} variant="tabLabel">
            and {dogs.length === 2 ? dogs[1].name : `${dogs.length - 1} more`}
          </Text>
        )}
        {hasRoomForTimes && (
          <Text {...lineProps} variant="tabLabel" adjustsFontSizeToFit style={styles.times}>
            {formatShortTime(interval.startMs)}–{formatShortTime(interval.endMs)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
