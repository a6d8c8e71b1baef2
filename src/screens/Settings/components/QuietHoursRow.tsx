import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { User } from '../../../types/api';
import { SettingSheet } from './SettingSheet';
import { SwitchRow } from './SwitchRow';
import { TimeRow } from './TimeRow';

const DEFAULT_TIMES = { quietStart: '22:00', quietEnd: '07:00' };
const DISABLED_TIMES = { quietStart: '', quietEnd: '' };

export function QuietHoursRow({ user }: { user: User }) {
  const { formatWallClockTime } = useFormatTime();
  const [isOpen, setIsOpen] = useState(false);
  const { quietStart, quietEnd } = user;
  const timeRange =
    quietStart && quietEnd
      ? `${formatWallClockTime(quietStart)}–${formatWallClockTime(quietEnd)}`
      : undefined;
  return (
    <>
      <Row
        icon={Moon}
        title="Quiet hours"
        subtitle={timeRange}
        value={timeRange ? 'On' : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <QuietHoursSheet user={user} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function QuietHoursSheet({ user, onClose }: { user: User; onClose(): void }) {
  const [isEnabled, setIsEnabled] = useState(user.quietStart !== undefined);
  const [quietStart, setQuietStart] = useState(user.quietStart ?? DEFAULT_TIMES.quietStart);
  const [quietEnd, setQuietEnd] = useState(user.quietEnd ?? DEFAULT_TIMES.quietEnd);
  const isRangeEmpty = isEnabled && quietStart === quietEnd;
  return (
    <SettingSheet
      title="Quiet hours"
      message="No alerts about nearby dogs or messages during these hours. Updates about your own dogs and your reminders still arrive."
      changes={isEnabled ? { quietStart, quietEnd } : DISABLED_TIMES}
      validationMessage={isRangeEmpty ? 'Choose different start and end times.' : undefined}
      onClose={onClose}
    >
      <ListCard isInset>
        <SwitchRow title="Use quiet hours" isOn={isEnabled} onChange={setIsEnabled} />
        {isEnabled && <TimeRow title="Start" time={quietStart} onChange={setQuietStart} />}
        {isEnabled && <TimeRow title="End" time={quietEnd} onChange={setQuietEnd} />}
      </ListCard>
    </SettingSheet>
  );
}
