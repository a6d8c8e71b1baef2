import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasIntersection } from '../../../utils/planOccurrences';
import type { ColumnLayout, TimelineBlock } from '../../../utils/timelineLayout';
import type { Interval } from '../../../utils/timeZone';
import { OverflowBlock } from './OverflowBlock';
import { PlanBlock } from './PlanBlock';

interface TimelineColumnProps {
  column: ColumnLayout;
  day: Interval;
  onOpenBlock(block: TimelineBlock): void;
}

export const TimelineColumn = memo(({ column, day, onOpenBlock }: TimelineColumnProps) => (
  <View style={styles.column}>
    {column.planBlocks.map(block => (
      <PlanBlock
        key={block.startMs}
        block={block}
        day={day}
        isBesideOverflow={column.overflowBlocks.some(other => hasIntersection(block, other))}
        onPress={() => onOpenBlock(block)}
      />
    ))}
    {column.overflowBlocks.map(block => (
      <OverflowBlock
        key={block.startMs}
        block={block}
        day={day}
        onPress={() => onOpenBlock(block)}
      />
    ))}
  </View>
));

const styles = StyleSheet.create({ column: { flex: 1 } });
