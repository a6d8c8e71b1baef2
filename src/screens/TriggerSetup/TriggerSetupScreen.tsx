import { Screen } from '../../components/Screen/Screen';

export function TriggerSetupScreen() {
  return <Screen>{null}</Screen>;
}
