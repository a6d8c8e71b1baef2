import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import type { ColorName, ThemeColors } from '../../constants/colors';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { formatLongDate, getMonthStart, listWeekDates } from '../../utils/calendarDate';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface WeekRowProps {
  /** Any date in the week. */
  weekDate: string;
  selectedDate: string;
  today: string;
  hasDayNames?: boolean;
  /** Dates outside this month are left blank. */
  monthStart?: string;
  /** Earlier dates are disabled. */
  minDate?: string;
  onSelect(date: string): void;
}

/** On a 320-point screen, seven touch targets extend into the screen padding. */
export const WEEK_ROW_STYLE = {
  flexDirection: 'row',
  alignSelf: 'center',
  width: '100%',
  minWidth: 7 * MIN_TOUCH_TARGET,
} as const;

export function WeekRow({
  weekDate,
  selectedDate,
  today,
  hasDayNames = false,
  monthStart,
  minDate,
  onSelect,
}: WeekRowProps) {
  const styles = useStyles(createStyles);

  function getHighlightColor(date: string): ColorName | undefined {
    if (date === selectedDate) {
      return 'onPrimary';
    }
    return date === today ? 'onPrimaryContainer' : undefined;
  }

  return (
    <View style={WEEK_ROW_STYLE}>
      {listWeekDates(weekDate).map(date => {
        if (monthStart && getMonthStart(date) !== monthStart) {
          return <View key={date} style={styles.day} />;
        }
        const isDisabled = minDate !== undefined && date < minDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={date === today ? `Today, ${formatLongDate(date)}` : formatLongDate(date)}
            aria-checked={date === selectedDate}
            disabled={isDisabled}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <View
              style={[
                styles.pill,
                date === today && styles.today,
                date === selectedDate && styles.selected,
                isDisabled && styles.disabled,
              ]}
            >
              {hasDayNames && (
                <Text
                  variant="tabLabel"
                  color={getHighlightColor(date) ?? 'textMuted'}
                  maxFontSizeMultiplier={1.4}
                >
                  {dayjs(date).format('ddd')}
                </Text>
              )}
              <Text variant="rowTitle" color={getHighlightColor(date)} maxFontSizeMultiplier={1.6}>
                {dayjs(date).date()}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    day: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 1 },
    pill: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: 9,
      borderRadius: 18,
    },
    today: { backgroundColor: colors.primaryContainer },
    selected: { backgroundColor: colors.primary },
    disabled: { opacity: 0.35 },
  });
