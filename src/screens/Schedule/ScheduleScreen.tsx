import { Screen } from '../../components/Screen/Screen';

export function ScheduleScreen() {
  return <Screen>{null}</Screen>;
}
