import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { useFormatTime } from './useFormatTime';
import { useNow } from './useNow';

function Clock() {
  return <Text>{useFormatTime().formatInstant(useNow(1_000))}</Text>;
}

const now = new Date(2027, 0, 8, 7, 42).getTime();

test('re-renders its caller and not the parent', async () => {
  const Parent = jest.fn(() => <Clock />);
  const { advanceClock } = await renderScreen(() => <Parent />, { now });
  Parent.mockClear();

  await advanceClock(60_000);

  expect(screen.getByText('7:43')).toBeOnTheScreen();
  expect(Parent).not.toHaveBeenCalled();
});

test('follows the Date header when the device clock is wrong', async () => {
  const { server, advanceClock } = await renderScreen(Clock, { now });
  server.setResponse('GET /sync', () => ({
    headers: { date: new Date(Date.now() + 3_600_000).toUTCString() },
  }));

  await advanceClock(5_000);

  expect(screen.getByText('8:42')).toBeOnTheScreen();
});
