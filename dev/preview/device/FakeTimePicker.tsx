import { useState } from 'react';
import { Button } from '../../../src/components/Button/Button';
import { Sheet } from '../../../src/components/Sheet/Sheet';
import { useTheme } from '../../../src/hooks/useTheme';
import type { TimePickerProps } from '../../../src/platform/types';

export function FakeTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps) {
  const { colors, isDark } = useTheme();
  const [time, setTime] = useState(value);
  const style = {
    color: colors.text,
    background: colors.background,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" disabled={time === ''} onPress={() => onConfirm(time)} />}
    >
      <input
        type="time"
        aria-label="Time"
        className="time-input"
        style={style}
        value={time}
        onChange={event => setTime(event.target.value)}
      />
    </Sheet>
  );
}
