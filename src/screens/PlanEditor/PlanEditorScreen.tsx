import { Screen } from '../../components/Screen/Screen';

export function PlanEditorScreen() {
  return <Screen>{null}</Screen>;
}
