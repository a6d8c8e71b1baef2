import { Screen } from '../../components/Screen/Screen';

export function HouseholdScreen() {
  return <Screen>{null}</Screen>;
}
