import { Screen } from '../../components/Screen/Screen';

export function HouseholdEditorScreen() {
  return <Screen>{null}</Screen>;
}
