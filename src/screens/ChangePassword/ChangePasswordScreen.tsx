import { Screen } from '../../components/Screen/Screen';

export function ChangePasswordScreen() {
  return <Screen>{null}</Screen>;
}
