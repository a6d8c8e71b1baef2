import { useState } from 'react';
import { Row } from '../../../components/Row/Row';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { usePlatform } from '../../../hooks/usePlatform';

interface TimeRowProps {
  title: string;
  /** HH:mm. */
  time: string;
  onChange(time: string): void;
}

/** Mounts the picker inside the enclosing Sheet: iOS presents a second Modal only as a descendant of the first. */
export function TimeRow({ title, time, onChange }: TimeRowProps) {
  const { TimePicker } = usePlatform();
  const { formatWallClockTime } = useFormatTime();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(selectedTime: string) {
    setIsOpen(false);
    onChange(selectedTime);
  }

  return (
    <>
      <Row title={title} value={formatWallClockTime(time)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker
          title={title}
          value={time}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
