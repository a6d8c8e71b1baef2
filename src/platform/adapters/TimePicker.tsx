import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { useTheme } from '../../hooks/useTheme';
import type { TimePickerProps } from '../types';
import { locale } from './locale';

/** Unlike today, this date never has a daylight saving change that skips an hour. */
const REFERENCE_DATE = '2024-01-10';

function parseTime(time: string): Date {
  return dayjs(`${REFERENCE_DATE} ${time}`).toDate();
}

function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  // Opening again for a new callback would reset the time that the user is choosing.
  const confirmTime = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(value),
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, date) => confirmTime(formatTime(date)),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      // dismiss rejects when the activity is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('time').catch(() => {});
    };
  }, [value]);

  return null;
}

function IosTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps) {
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseTime(value));
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={selectedDate}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button label="Done" onPress={() => onConfirm(formatTime(selectedDate))} />
    </Sheet>
  );
}

export function TimePicker(props: TimePickerProps) {
  return Platform.OS === 'ios' ? <IosTimePicker {...props} /> : <AndroidTimePicker {...props} />;
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
