import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DatePickerSheet } from '../../../components/DatePicker/DatePickerSheet';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Select } from '../../../components/Select/Select';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { usePlatform } from '../../../hooks/usePlatform';
import { formatShortDate } from '../../../utils/calendarDate';
import { REPEAT_LABELS } from '../../../utils/planText';
import { listDurations, type PlanFormValues } from '../planForm';

const REPEAT_OPTIONS = (['none', 'daily', 'weekdays'] as const).map(value => ({
  value,
  label: REPEAT_LABELS[value],
}));

interface TimingRowsProps {
  control: Control<PlanFormValues>;
  today: string;
}

export function TimingRows({ control, today }: TimingRowsProps) {
  const { TimePicker } = usePlatform();
  const { formatWallClockTime } = useFormatTime();
  const { field: startField } = useController({ control, name: 'startTime' });
  const { field: durationField } = useController({ control, name: 'durationMin' });
  const { field: repeatField } = useController({ control, name: 'repeat' });
  const { field: dateField } = useController({ control, name: 'date' });
  const [openPicker, setOpenPicker] = useState<'time' | 'date'>();
  const [durationOptions] = useState(() =>
    listDurations(durationField.value).map(value => ({ value, label: `${value} min` })),
  );
  const closePicker = () => setOpenPicker(undefined);

  function confirmStartTime(startTime: string) {
    closePicker();
    startField.onChange(startTime);
  }

  return (
    <>
      <SectionHeader variant="overline" title="When" />
      <ListCard>
        <Row
          icon={Clock}
          title="Start"
          value={formatWallClockTime(startField.value)}
          onPress={() => setOpenPicker('time')}
        />
        <Select
          label="Duration"
          value={durationField.value}
          options={durationOptions}
          onChange={durationField.onChange}
        >
          <Row icon={Timer} title="Duration" value={`${durationField.value} min`} hasChevron />
        </Select>
        <Select
          label="Repeat"
          value={repeatField.value}
          options={REPEAT_OPTIONS}
          onChange={repeatField.onChange}
        >
          <Row icon={Repeat} title="Repeat" value={REPEAT_LABELS[repeatField.value]} hasChevron />
        </Select>
        {repeatField.value === 'none' && (
          <Row
            icon={Calendar}
            title="Date"
            value={dateField.value === today ? 'Today' : formatShortDate(dateField.value)}
            onPress={() => setOpenPicker('date')}
          />
        )}
      </ListCard>
      {openPicker === 'time' && (
        <TimePicker
          title="Start"
          value={startField.value}
          onConfirm={confirmStartTime}
          onCancel={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DatePickerSheet
          title="Date"
          value={dateField.value}
          minDate={today}
          onSelect={dateField.onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
