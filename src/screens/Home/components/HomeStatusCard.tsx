import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ear from 'lucide-react-native/icons/ear';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PawPrint from 'lucide-react-native/icons/paw-print';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StatusCard } from '../../../components/StatusCard/StatusCard';
import type { Tone } from '../../../constants/colors';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { Status } from '../status/deriveStatus';
import { describeStatus } from '../status/describeStatus';
import { selectStatus, selectWaits } from '../status/selectors';
import { useTimedSelector } from '../useTimedSelector';
import { GroupButtons } from './GroupButtons';
import { WaitButtons } from './WaitButtons';

const APPEARANCES: Record<Status['kind'], { tone: Tone; icon: LucideIcon }> = {
  updating: { tone: 'neutral', icon: RefreshCw },
  offline: { tone: 'neutral', icon: CloudOff },
  overlap: { tone: 'warning', icon: Volume2 },
  neighborWaiting: { tone: 'warning', icon: Hand },
  ownTurn: { tone: 'primary', icon: Check },
  waiting: { tone: 'warning', icon: BellRing },
  conflict: { tone: 'warning', icon: Hourglass },
  neighborTurn: { tone: 'warning', icon: Hourglass },
  reverseOverlap: { tone: 'warning', icon: Ear },
  noNeighborInRange: { tone: 'neutral', icon: UsersRound },
  planSoon: { tone: 'warning', icon: CalendarClock },
  calmOuting: { tone: 'primary', icon: PawPrint },
  clear: { tone: 'primary', icon: Check },
};

/** Only the household's own state adds or removes the button row, never a neighbor's change. */
export function HomeStatusCard() {
  const { formatInstant } = useFormatTime();
  const status = useTimedSelector(selectStatus);
  const waits = useTimedSelector(selectWaits);
  return (
    <StatusCard {...APPEARANCES[status.kind]} {...describeStatus(status, formatInstant)}>
      {waits.length > 0 ? <WaitButtons waits={waits} /> : <GroupButtons />}
    </StatusCard>
  );
}
