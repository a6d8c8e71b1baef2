import { useNavigationState, useRoute } from '@react-navigation/native';
import { DayView } from './components/DayView';

/**
 * Mounts DayView for each visit to the tab, so that it opens at the current time. Unlike focus,
 * the selected tab stays the same under the plan editor, which keeps the date and scroll offset.
 */
export function ScheduleScreen() {
  const { key } = useRoute();
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index].key === key);
  return isSelectedTab ? <DayView /> : null;
}
