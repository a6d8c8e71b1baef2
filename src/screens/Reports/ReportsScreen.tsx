import { Screen } from '../../components/Screen/Screen';

export function ReportsScreen() {
  return <Screen>{null}</Screen>;
}
