import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../components/Header/StackHeader';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { ScreenIntro } from '../../components/ScreenIntro/ScreenIntro';
import { usePlatform } from '../../hooks/usePlatform';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch } from '../../redux/hooks';
import { requestNotificationPermission } from '../../redux/thunks/notifications';
import { AlertIllustration } from './components/AlertIllustration';

const NEARBY_ALERT_DETAILS = {
  android: 'These arrive even while Yardlight is closed.',
  ios: 'On iPhone these arrive only while Yardlight is open.',
};

export function NotificationPermissionScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform();
  const { runWrite, isBusy, errorMessage } = useWrite();

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Turn on notifications"
            icon={BellRing}
            isBusy={isBusy}
            onPress={() => runWrite(requestPermission)}
          />
          <Button label="Not now" variant="text" disabled={isBusy} onPress={navigation.goBack} />
        </>
      }
    >
      <AlertIllustration />
      <ScreenIntro
        title="Know when it’s clear"
        message="A short alert at the right moment keeps the barking from starting."
      />
      <ListCard>
        <Row icon={PawPrint} title="Alerts for dogs nearby" subtitle={NEARBY_ALERT_DETAILS[os]} />
        <Row
          icon={House}
          title="Reminders with buttons"
          subtitle="Bring your dog in without opening the app."
        />
        <Row
          icon={Moon}
          title="Quiet when you want"
          subtitle="Choose your alerts and quiet hours in Settings."
        />
      </ListCard>
    </Screen>
  );
}
