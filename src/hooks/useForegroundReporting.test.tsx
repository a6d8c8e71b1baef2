import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { selectIsForeground } from '../redux/selectors/connection';
import { useForegroundReporting } from './useForegroundReporting';

function Reporter() {
  useForegroundReporting();
  return null;
}

test.each([
  ['background', false],
  ['inactive', true],
])('reports app state %s as isForeground %s', async (status, expected) => {
  const { store } = await renderScreen(Reporter);
  const [, listener] = AppState.addEventListener.mock.lastCall;

  act(() => listener(status));

  expect(selectIsForeground(store.getState())).toBe(expected);
});
