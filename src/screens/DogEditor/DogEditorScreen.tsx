import { Screen } from '../../components/Screen/Screen';

export function DogEditorScreen() {
  return <Screen>{null}</Screen>;
}
