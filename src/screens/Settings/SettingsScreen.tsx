import { Screen } from '../../components/Screen/Screen';

export function SettingsScreen() {
  return <Screen>{null}</Screen>;
}
