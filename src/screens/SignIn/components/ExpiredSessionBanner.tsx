import Clock from 'lucide-react-native/icons/clock';
import { Banner } from '../../../components/Banner/Banner';
import { useAppSelector } from '../../../redux/hooks';
import { selectQueueEntries } from '../../../redux/selectors/queue';
import { selectSessionStatus } from '../../../redux/selectors/session';
import { formatCount } from '../../../utils/text';

export function ExpiredSessionBanner() {
  const status = useAppSelector(selectSessionStatus);
  const queueLength = useAppSelector(selectQueueEntries).length;
  if (status !== 'expired') {
    return null;
  }
  const instruction =
    queueLength > 0
      ? `Sign in to the same account, and we’ll send your ${formatCount(queueLength, 'saved tap')}.`
      : 'Sign in again to see who’s out.';
  return <Banner tone="warning" icon={Clock} message={`You’ve been signed out. ${instruction}`} />;
}
