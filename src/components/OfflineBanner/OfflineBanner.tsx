import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useLastUpdatedTime } from '../../hooks/useLastUpdatedTime';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOffline } from '../../redux/selectors/connection';
import { Banner } from '../Banner/Banner';

export function OfflineBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const lastUpdatedTime = useLastUpdatedTime();
  if (!isOffline || !lastUpdatedTime) {
    return null;
  }
  return (
    <Banner tone="neutral" icon={CloudOff} message={`Offline · Last updated ${lastUpdatedTime}`} />
  );
}
