import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { DatePickerSheet } from '../../../components/DatePicker/DatePickerSheet';
import { TabHeader } from '../../../components/Header/TabHeader';
import { HomeTimeBanner } from '../../../components/HomeTimeBanner/HomeTimeBanner';
import { IconButton } from '../../../components/IconButton/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../../components/Screen/Screen';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl/SyncRefreshControl';
import { useHouseholdDate } from '../../../hooks/useHouseholdDate';
import { useAppSelector } from '../../../redux/hooks';
import { selectActiveDogs } from '../../../redux/selectors/household';
import { formatLongDate } from '../../../utils/calendarDate';
import { listBlocks } from '../../../utils/daySchedule';
import { isNeighborEntry, type TimelineBlock } from '../../../utils/timelineLayout';
import { useDaySchedule } from '../useDaySchedule';
import { BlockSheet } from './BlockSheet';
import { EmptyDay } from './EmptyDay';
import { OverlapBanner } from './OverlapBanner';
import { Timeline } from './Timeline';
import { WeekStrip } from './WeekStrip';

export function DayView() {
  const navigation = useNavigation();
  const hasDogs = useAppSelector(state => selectActiveDogs(state).length > 0);
  const today = useHouseholdDate();
  // Undefined follows today across midnight.
  const [otherDate, setOtherDate] = useState<string>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [openedBlock, setOpenedBlock] = useState<TimelineBlock>();
  const date = otherDate ?? today;
  const schedule = useDaySchedule(date);

  const openBlock = useCallback(
    (block: TimelineBlock) => {
      const [entry] = block.entries;
      if (block.entries.length === 1 && !isNeighborEntry(entry)) {
        navigation.navigate('PlanEditor', { planId: entry.plan.id });
      } else {
        setOpenedBlock(block);
      }
    },
    [navigation],
  );
  const selectDate = (nextDate: string) => setOtherDate(nextDate === today ? undefined : nextDate);
  const showToday = date === today ? undefined : () => selectDate(today);
  const addPlan = () => navigation.navigate('PlanEditor', { date });

  const header = (
    <TabHeader caption={formatLongDate(date)} title="Schedule">
      <IconButton
        icon={CalendarSearch}
        accessibilityLabel="Go to a date"
        onPress={() => setIsPickingDate(true)}
      />
      <IconButton icon={Plus} variant="primary" accessibilityLabel="Add a plan" onPress={addPlan} />
    </TabHeader>
  );
  return (
    <>
      <Screen header={header} refreshControl={<SyncRefreshControl />}>
        <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
        <OfflineBanner />
        <HomeTimeBanner />
        <OverlapBanner overlaps={schedule.overlaps} />
        {listBlocks(schedule).length > 0 ? (
          <Timeline
            key={date}
            schedule={schedule}
            onOpenBlock={openBlock}
            onShowToday={showToday}
          />
        ) : (
          <EmptyDay hasDogs={hasDogs} onAddPlan={addPlan} onShowToday={showToday} />
        )}
      </Screen>
      {isPickingDate && (
        <DatePickerSheet
          title="Go to a date"
          value={date}
          onSelect={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
      {openedBlock && <BlockSheet block={openedBlock} onClose={() => setOpenedBlock(undefined)} />}
    </>
  );
}
