import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../../components/Footnote/Footnote';
import { ListCard } from '../../../components/ListCard/ListCard';
import { NotificationBanner } from '../../../components/NotificationBanner/NotificationBanner';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { usePlatform } from '../../../hooks/usePlatform';
import type { User } from '../../../types/api';
import { useNotificationToggles, type NotificationToggle } from '../useNotificationToggles';
import { QuietHoursRow } from './QuietHoursRow';
import { SwitchRow } from './SwitchRow';

const TOGGLE_ROWS: { toggle: NotificationToggle; title: string; icon: LucideIcon }[] = [
  { toggle: 'notifyNearby', title: 'Dogs out nearby', icon: PawPrint },
  { toggle: 'notifyMessages', title: 'Messages', icon: MessageCircle },
  { toggle: 'notifyPlans', title: 'Plan reminders', icon: CalendarClock },
];

export function NotificationSection({ user }: { user: User }) {
  const { os } = usePlatform();
  const { isToggleEnabled, setToggle, errorMessage } = useNotificationToggles(user);
  return (
    <>
      <SectionHeader title="Notifications" variant="overline" />
      <NotificationBanner />
      <ListCard>
        {TOGGLE_ROWS.map(({ toggle, title, icon }) => (
          <SwitchRow
            key={toggle}
            icon={icon}
            title={title}
            isOn={isToggleEnabled(toggle)}
            onChange={isOn => setToggle(toggle, isOn)}
          />
        ))}
        <QuietHoursRow user={user} />
      </ListCard>
      <ErrorBanner message={errorMessage} />
      {os === 'ios' && (
        <Footnote>
          On iPhone, alerts from neighbors and from your household can’t arrive while Yardlight is
          closed. Your reminders still do.
        </Footnote>
      )}
    </>
  );
}
