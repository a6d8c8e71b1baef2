import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppSelector } from '../../redux/hooks';
import { selectNotificationPermission } from '../../redux/selectors/notifications';
import { Banner } from '../Banner/Banner';

/** Renders nothing while notifications are allowed. */
export function NotificationBanner() {
  const navigation = useNavigation();
  const { links } = usePlatform();
  const permission = useAppSelector(selectNotificationPermission);

  if (permission === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon={BellRing}
        message="Get an alert when a dog nearby goes out."
        action={{ label: 'Turn on', onPress: () => navigation.navigate('NotificationPermission') }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so nearby alerts will not arrive."
        action={{ label: 'Open settings', onPress: () => links.openAppSettings() }}
      />
    );
  }
  return null;
}
