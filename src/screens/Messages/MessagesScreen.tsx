import { Screen } from '../../components/Screen/Screen';

export function MessagesScreen() {
  return <Screen>{null}</Screen>;
}
