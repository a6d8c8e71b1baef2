import { Screen } from '../../components/Screen/Screen';

export function CircleScreen() {
  return <Screen>{null}</Screen>;
}
