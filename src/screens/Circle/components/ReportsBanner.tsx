import { useIsFocused, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect } from 'react';
import { Banner } from '../../../components/Banner/Banner';
import { useReports } from '../../../hooks/useReports';
import { useAppSelector } from '../../../redux/hooks';
import { selectLastSyncedAt } from '../../../redux/selectors/connection';
import { formatCount } from '../../../utils/text';

interface ReportsBannerProps {
  circleId: string;
  /** Counts the pulls to refresh. A change reloads the reports. */
  refreshCount: number;
}

export function ReportsBanner({ circleId, refreshCount }: ReportsBannerProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const { items = [], hasMore, reload } = useReports(circleId);

  // Reports are not part of the snapshot. lastSyncedAt changes once a minute while online.
  useEffect(() => {
    if (isFocused) {
      reload();
    }
  }, [isFocused, lastSyncedAt, refreshCount, reload]);

  if (items.length === 0) {
    return null;
  }
  const countText = formatCount(items.length, 'reported message');
  return (
    <Banner
      tone="neutral"
      icon={Flag}
      message={hasMore ? `Over ${countText}` : countText}
      action={{ label: 'Review', onPress: () => navigation.navigate('Reports', { circleId }) }}
    />
  );
}
