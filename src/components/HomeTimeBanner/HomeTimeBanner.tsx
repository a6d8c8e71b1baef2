import Globe from 'lucide-react-native/icons/globe';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppSelector } from '../../redux/hooks';
import { selectHouseholdTimeZone } from '../../redux/selectors/household';
import { HOUR_MS } from '../../utils/duration';
import { formatTimeZone } from '../../utils/planText';
import { getOffsetMs } from '../../utils/timeZone';
import { Banner } from '../Banner/Banner';

/** Names the time zone of the plans while the phone's clock differs from the household's. */
export function HomeTimeBanner() {
  const homeTimeZone = useAppSelector(selectHouseholdTimeZone);
  const deviceTimeZone = usePlatform().locale.getTimeZone();
  const nowMs = useNow(HOUR_MS);
  if (getOffsetMs(nowMs, homeTimeZone) === getOffsetMs(nowMs, deviceTimeZone)) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={Globe}
      message={`Shown in ${formatTimeZone(homeTimeZone)}, as at home`}
    />
  );
}
