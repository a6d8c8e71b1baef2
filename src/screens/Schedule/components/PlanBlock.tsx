import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { MIN_TOUCH_TARGET } from '../../../constants/layout';
import { useTheme } from '../../../hooks/useTheme';
import { joinNames } from '../../../utils/text';
import {
  isNeighborEntry,
  type ConflictLevel,
  type TimelineBlock,
} from '../../../utils/timelineLayout';
import type { Interval } from '../../../utils/timeZone';
import { BLOCK_GAP, getBlockFrame, MAX_TIMELINE_FONT_SCALE } from '../timelineScale';
import { useTimelineFormat } from '../useTimelineFormat';
import { NEIGHBOR_COLORS, type BlockColors } from './blockColors';

/** Below this window width at 100% text, an avatar leaves no room for the times. */
const MIN_AVATAR_WINDOW_WIDTH = 375;
const OWN_COLORS: BlockColors = { fill: 'primary', border: 'primary', content: 'onPrimary' };
const LABEL_SUFFIXES: Record<ConflictLevel, string> = {
  overlap: ', overlaps',
  conflict: ', may set off barking',
  none: '',
};

interface PlanBlockProps {
  block: TimelineBlock;
  day: Interval;
  isBesideOverflow: boolean;
  onPress(): void;
}

export function PlanBlock({ block, day, isBesideOverflow, onPress }: PlanBlockProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { formatShortTime, formatInterval } = useTimelineFormat();
  const [entry] = block.entries;
  const names = block.entries.map(({ plan }) => plan.dog.name);
  const { fill, border, content } = isNeighborEntry(entry)
    ? NEIGHBOR_COLORS[entry.conflictLevel]
    : OWN_COLORS;
  const isWindowWide = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const isNarrow = isBesideOverflow && !isWindowWide;
  const shownInstants = isNarrow ? [entry.startMs] : [entry.startMs, entry.endMs];
  const conflictIcon = entry.conflictLevel !== 'none' && (
    <Icon icon={Zap} color={content} size={11} />
  );

  return (
    <Touchable
      aria-label={`${joinNames(names)}, ${formatInterval(entry)}${LABEL_SUFFIXES[entry.conflictLevel]}`}
      onPress={() => onPress()}
      style={[
        styles.block,
        getBlockFrame(block, day),
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isBesideOverflow && styles.besideOverflow,
        isNarrow && styles.narrow,
        entry.startMs < day.startMs && styles.fromPreviousDay,
        entry.endMs > day.endMs && styles.intoNextDay,
      ]}
    >
      {isWindowWide && !isBesideOverflow && <DogAvatar dog={entry.plan.dog} size={28} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <Text
            variant="badge"
            color={content}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
            style={[styles.name, isNarrow && styles.narrowName]}
          >
            {names[0]}
          </Text>
          {names.length > 1 && (
            <Text variant="badge" color={content} maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>
              +{names.length - 1}
            </Text>
          )}
          {!isNarrow && conflictIcon}
        </View>
        <View style={styles.line}>
          <Text
            variant="tabLabel"
            color={content}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
            style={styles.times}
          >
            {shownInstants.map(formatShortTime).join('–')}
          </Text>
          {isNarrow && conflictIcon}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: 14,
  },
  besideOverflow: { right: MIN_TOUCH_TARGET + BLOCK_GAP, paddingRight: 3 },
  narrow: { paddingLeft: 4, paddingRight: 1 },
  fromPreviousDay: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  intoNextDay: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flexShrink: 1, fontSize: 13 },
  narrowName: { fontSize: 12 },
  times: { flexShrink: 1, fontWeight: '500' },
});
