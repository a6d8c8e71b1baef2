import { Screen } from '../../components/Screen/Screen';

export function AddCircleScreen() {
  return <Screen>{null}</Screen>;
}
