import { memo } from 'react';
import { View } from 'react-native';
import type { Interval } from '../../../utils/intervals';
import type { TimelineBlock } from '../../../utils/timelineLayout';
import { timelineColumnStyles as styles } from '../ScheduleScreen.styles';
import { PlanBlock } from './PlanBlock';

interface TimelineColumnProps {
  blocks: TimelineBlock[];
  day: Interval;
  onOpenBlock(block: TimelineBlock): void;
}

export const TimelineColumn = memo(({ blocks, day, onOpenBlock }: TimelineColumnProps) => (
  <View style={styles.column}>
    {blocks.map(block => (
      <PlanBlock key={block.startMs} block={block} day={day} onPress={() => onOpenBlock(block)} />
    ))}
  </View>
));
