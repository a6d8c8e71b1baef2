import { Screen } from '../../components/Screen/Screen';

export function NotificationPermissionScreen() {
  return <Screen>{null}</Screen>;
}
