import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { MIN_TOUCH_TARGET } from '../../../constants/layout';
import { useTheme } from '../../../hooks/useTheme';
import { formatCount } from '../../../utils/text';
import { isNeighborEntry, type TimelineBlock } from '../../../utils/timelineLayout';
import type { Interval } from '../../../utils/timeZone';
import { getBlockFrame, MAX_TIMELINE_FONT_SCALE } from '../timelineScale';
import { useTimelineFormat } from '../useTimelineFormat';
import { NEIGHBOR_COLORS, type BlockColors } from './blockColors';

const OWN_COLORS: BlockColors = {
  fill: 'primaryContainer',
  border: 'primary',
  content: 'onPrimaryContainer',
};

interface OverflowBlockProps {
  block: TimelineBlock;
  day: Interval;
  onPress(): void;
}

/** The count of the plans that have no block of their own, or the dog of a single one. */
export function OverflowBlock({ block, day, onPress }: OverflowBlockProps) {
  const { colors } = useTheme();
  const { formatTime } = useTimelineFormat();
  const [entry] = block.entries;
  const { fill, border, content } = isNeighborEntry(entry)
    ? NEIGHBOR_COLORS[entry.conflictLevel]
    : OWN_COLORS;
  return (
    <Touchable
      aria-label={`${formatCount(block.entries.length, 'more plan')} around ${formatTime(block.startMs)}, ${isNeighborEntry(entry) ? 'neighbors' : 'our dogs'}`}
      onPress={() => onPress()}
      style={[
        styles.block,
        getBlockFrame(block, day),
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {block.entries.length === 1 ? (
        <DogAvatar dog={entry.plan.dog} size={28} />
      ) : (
        <Text variant="badge" color={content} maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>
          +{block.entries.length}
        </Text>
      )}
      {entry.conflictLevel !== 'none' && <Icon icon={Zap} color={content} size={11} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: 14,
  },
});
