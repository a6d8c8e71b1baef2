import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { RestoringScreen } from './RestoringScreen';

test('is blank during a normal launch', async () => {
  await renderScreen(RestoringScreen);

  expect(screen.queryByRole('heading')).toBeNull();
});

test('explains a read that has not finished after 5 seconds', async () => {
  const { advanceClock } = await renderScreen(RestoringScreen);

  await advanceClock(5_000);

  expect(screen.getByRole('heading')).toHaveTextContent(/can’t open your saved data/);
});
