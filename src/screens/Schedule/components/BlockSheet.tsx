import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Divider } from '../../../components/Divider/Divider';
import { Sheet } from '../../../components/Sheet/Sheet';
import {
  getPlannedInterval,
  isNeighborEntry,
  type TimelineBlock,
  type TimelineEntry,
} from '../../../utils/timelineLayout';
import { useTimelineFormat } from '../useTimelineFormat';
import { EntryRow } from './EntryRow';
import { NeighborPlanRows } from './NeighborPlanRows';

const MAX_LIST_HEIGHT_RATIO = 0.6;

interface BlockSheetProps {
  block: TimelineBlock;
  onClose(): void;
}

/** Lists the plans of block, or shows the details of a neighbor's plan. It is open while mounted. */
export function BlockSheet({ block, onClose }: BlockSheetProps) {
  const { entries } = block;
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { formatInterval } = useTimelineFormat();
  const hasList = entries.length > 1;
  const [selectedEntry, setSelectedEntry] = useState(
    hasList ? undefined : entries.find(isNeighborEntry),
  );

  function openEntry(entry: TimelineEntry) {
    if (isNeighborEntry(entry)) {
      setSelectedEntry(entry);
    } else {
      onClose();
      navigation.navigate('PlanEditor', { planId: entry.plan.id });
    }
  }

  function openMessages(toHouseholdId: string) {
    onClose();
    navigation.navigate('Messages', { toHouseholdId });
  }

  if (selectedEntry) {
    const { dog } = selectedEntry.plan;
    const buttons = (
      <>
        <Button
          label="Message them"
          icon={MessageCircle}
          variant="tonal"
          onPress={() => openMessages(dog.householdId)}
        />
        {hasList && (
          <Button
            label="Back to the list"
            variant="outline"
            onPress={() => setSelectedEntry(undefined)}
          />
        )}
      </>
    );
    return (
      <Sheet title="Planned outing" onClose={onClose} footer={buttons}>
        <NeighborPlanRows entry={selectedEntry} />
      </Sheet>
    );
  }

  // The footer is outside the sheet's ScrollView, in which a list would not be virtualized.
  const list = (
    <FlatList
      data={entries}
      keyExtractor={({ plan, date }) => `${plan.id}/${date}`}
      renderItem={({ item }) => <EntryRow entry={item} onPress={() => openEntry(item)} />}
      ItemSeparatorComponent={Divider}
      style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
    />
  );
  return (
    <Sheet
      title={`${entries.length} plans, ${formatInterval(getPlannedInterval(block))}`}
      onClose={onClose}
      footer={list}
    />
  );
}
