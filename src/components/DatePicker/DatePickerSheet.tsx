import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouseholdDate } from '../../hooks/useHouseholdDate';
import { addDays, getMonthStart, listWeekDates } from '../../utils/calendarDate';
import { IconButton } from '../IconButton/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { WEEK_ROW_STYLE, WeekRow } from './WeekRow';

/** The most that a month spans. A constant height keeps the month buttons in place. */
const WEEK_COUNT = 6;

interface DatePickerSheetProps {
  title: string;
  value: string;
  minDate?: string;
  onSelect(date: string): void;
  onClose(): void;
}

/** A month calendar that closes on selection. It is open while mounted. */
export function DatePickerSheet({
  title,
  value,
  minDate,
  onSelect,
  onClose,
}: DatePickerSheetProps) {
  const today = useHouseholdDate();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));

  function selectDate(date: string) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.monthRow}>
        <Text aria-live="polite" variant="rowTitle" style={styles.fill}>
          {dayjs(monthStart).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="muted"
          accessibilityLabel="Previous month"
          disabled={minDate !== undefined && monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          variant="muted"
          accessibilityLabel="Next month"
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={WEEK_ROW_STYLE}>
        {listWeekDates(monthStart).map(date => (
          <Text
            key={date}
            variant="tabLabel"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {dayjs(date).format('ddd')}
          </Text>
        ))}
      </View>
      <View>
        {Array.from({ length: WEEK_COUNT }, (_, index) => (
          <WeekRow
            key={index}
            weekDate={addDays(monthStart, 7 * index)}
            monthStart={monthStart}
            selectedDate={value}
            today={today}
            minDate={minDate}
            onSelect={selectDate}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
