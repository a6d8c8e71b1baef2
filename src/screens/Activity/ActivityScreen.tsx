import { Screen } from '../../components/Screen/Screen';

export function ActivityScreen() {
  return <Screen>{null}</Screen>;
}
