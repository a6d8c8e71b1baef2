import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../../test/fakes/fakeServer';
import { createDog, createOwnOutState, createWaitRequest } from '../../../../test/fixtures/records';
import { createSnapshot } from '../../../../test/fixtures/snapshot';
import { renderScreen } from '../../../../test/renderScreen';
import { ToastHost } from '../../../components/Toast/ToastHost';
import { DogCard } from './DogCard';

const biscuit = createDog();
const outSnapshot = createSnapshot({ dogStates: [createOwnOutState()] });

function BiscuitCard() {
  return (
    <>
      <DogCard dog={biscuit} />
      <ToastHost />
    </>
  );
}

async function pressLetOut(options = {}) {
  const responses = { 'POST /dogs/biscuit/state': createDeferred().promise };
  const fixture = await renderScreen(BiscuitCard, { responses, ...options });
  fireEvent.press(screen.getByRole('button', { name: 'Let out Biscuit' }));
  return fixture;
}

test.each([
  ['Inside · 9 h', {}],
  ['Inside · waiting', { waitRequests: [createWaitRequest()] }],
  ['Out · Sam, 7:34', { dogStates: [createOwnOutState()] }],
  ['Out · You, 7:34', { dogStates: [createOwnOutState({ stateChangedBy: 'maya' })] }],
  ['Out · since 7:34', { dogStates: [createOwnOutState({ stateChangedBy: 'former-member' })] }],
])('shows "%s"', async (expectedText, overrides) => {
  await renderScreen(BiscuitCard, { snapshot: createSnapshot(overrides) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('runs the timer from 0:00 before any response', async () => {
  const { advanceClock } = await pressLetOut();
  expect(screen.getByRole('timer')).toHaveTextContent('0:00');

  await advanceClock(3_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

test('gives one haptic for a double press', async () => {
  const triggerFeedback = jest.fn();
  await pressLetOut({ platform: { haptics: { triggerFeedback } } });

  fireEvent.press(screen.getByRole('button', { name: 'Bring in Biscuit' }));

  expect(triggerFeedback.mock.calls).toEqual([['success']]);
});

test('"Still out" confirms the new auto-return time', async () => {
  await renderScreen(BiscuitCard, { snapshot: outSnapshot });

  fireEvent.press(screen.getByRole('button', { name: 'Still out: Biscuit' }));

  expect(screen.getByText('Biscuit stays marked out until 8:12.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Marked inside automatically at 8:12')).toBeOnTheScreen();
});

describe('pending marker', () => {
  test('appears only after a second without a response', async () => {
    const { advanceClock } = await pressLetOut();
    await advanceClock(999);
    expect(screen.queryByText('Pending')).toBeNull();

    await advanceClock(1);

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('appears at once offline', async () => {
    await pressLetOut({ isOffline: true });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
