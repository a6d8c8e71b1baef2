import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/fakes/fakeServer';
import { createUser } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pressTexts } from '../../../test/userActions';
import { Button } from '../../components/Button/Button';
import { selectAppearance } from '../../redux/selectors/preferences';
import { selectIsSignedOut } from '../../redux/selectors/session';
import { letDogsOut } from '../../redux/thunks/stateChanges';
import { SettingsScreen } from './SettingsScreen';

const QUIET_HOURS_SNAPSHOT = createSnapshot({
  user: createUser({ quietStart: '22:00', quietEnd: '07:00' }),
});

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function pressSwitchTitle(title) {
  fireEvent.press(screen.getByText(title, { includeHiddenElements: true }));
}

function createTimePicker(time) {
  return ({ onConfirm }) => <Button label="Confirm time" onPress={() => onConfirm(time)} />;
}

describe('notification toggles', () => {
  test.each([
    ['Dogs out nearby', 'notifyNearby'],
    ['Messages', 'notifyMessages'],
    ['Plan reminders', 'notifyPlans'],
  ])('"%s" sends %s', async (title, field) => {
    const { server, advanceClock } = await renderScreen(SettingsScreen);

    pressSwitchTitle(title);
    await advanceClock();

    expect(server.getRequests('PATCH /me')[0].body).toEqual({ [field]: false });
  });

  test('send the value of the switch itself', async () => {
    const { server, advanceClock } = await renderScreen(SettingsScreen);

    fireEvent(getSwitch('Messages'), 'valueChange', false);
    await advanceClock();

    expect(server.getWrites()).toMatchObject([{ body: { notifyMessages: false } }]);
  });

  test('change before the server responds', async () => {
    await renderScreen(SettingsScreen, { responses: { 'PATCH /me': createDeferred().promise } });

    pressSwitchTitle('Messages');

    expect(getSwitch('Messages')).not.toBeChecked();
  });

  test('roll back with a message after a failure', async () => {
    const { advanceClock } = await renderScreen(SettingsScreen, { isOffline: true });

    pressSwitchTitle('Messages');
    await advanceClock();

    expect(getSwitch('Messages')).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
  });

  test('send one request at a time', async () => {
    const { server, advanceClock } = await renderScreen(SettingsScreen, {
      responses: { 'PATCH /me': createDeferred().promise },
    });

    pressSwitchTitle('Messages');
    pressSwitchTitle('Messages');
    await advanceClock();

    expect(server.getWrites()).toHaveLength(1);
  });
});

describe('quiet hours', () => {
  test('are saved with the picked start time', async () => {
    const { server, advanceClock } = await renderScreen(SettingsScreen, {
      platform: { TimePicker: createTimePicker('21:30') },
    });

    pressTexts('Quiet hours');
    pressSwitchTitle('Use quiet hours');
    pressTexts('Start', 'Confirm time', 'Save');
    await advanceClock();

    expect(server.getWrites()[0].body).toEqual({ quietStart: '21:30', quietEnd: '07:00' });
  });

  test('are turned off with empty times', async () => {
    const { server, advanceClock } = await renderScreen(SettingsScreen, {
      snapshot: QUIET_HOURS_SNAPSHOT,
    });

    pressTexts('22:00–7:00');
    pressSwitchTitle('Use quiet hours');
    pressTexts('Save');
    await advanceClock();

    expect(server.getWrites()[0].body).toEqual({ quietStart: '', quietEnd: '' });
  });

  test('cannot be saved with equal start and end times', async () => {
    await renderScreen(SettingsScreen, {
      snapshot: QUIET_HOURS_SNAPSHOT,
      platform: { TimePicker: createTimePicker('22:00') },
    });

    pressTexts('Quiet hours', 'End', 'Confirm time');

    expect(screen.getByText('Choose different start and end times.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('do not open the time picker during a save', async () => {
    await renderScreen(SettingsScreen, {
      snapshot: QUIET_HOURS_SNAPSHOT,
      responses: { 'PATCH /me': createDeferred().promise },
      platform: { TimePicker: createTimePicker('21:30') },
    });

    pressTexts('Quiet hours', 'Save', 'Start');

    expect(screen.queryByText('Confirm time')).toBeNull();
  });
});

describe('auto-return', () => {
  test('saves the slider’s value', async () => {
    const { server, advanceClock } = await renderScreen(SettingsScreen);

    pressTexts('Auto-return');
    fireEvent(screen.getByLabelText('Auto-return time'), 'valueChange', 45);
    pressTexts('Save');
    await advanceClock();

    expect(server.getWrites()[0].body).toEqual({ autoReturnMin: 45 });
  });

  test.each([
    ['Shorter', 10],
    ['Longer', 60],
  ])('disables "%s" at %i minutes', async (label, autoReturnMin) => {
    await renderScreen(SettingsScreen, {
      snapshot: createSnapshot({ user: createUser({ autoReturnMin }) }),
    });

    pressTexts('Auto-return');

    expect(screen.getByLabelText(label)).toBeDisabled();
  });

  test('keeps the chosen value after a failed save', async () => {
    const { advanceClock } = await renderScreen(SettingsScreen, { isOffline: true });

    pressTexts('Auto-return');
    fireEvent.press(screen.getByLabelText('Longer'));
    pressTexts('Save');
    await advanceClock();

    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByText('35 min')).toBeOnTheScreen();
  });
});

test('stores the chosen appearance', async () => {
  const { store } = await renderScreen(SettingsScreen);

  pressTexts('Appearance');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'dark', 2);

  expect(selectAppearance(store.getState())).toBe('dark');
});

test.each([
  ['shows', 'ios', 1],
  ['omits', 'android', 0],
])('%s the background alert limitation on %s', async (_verb, os, expectedCount) => {
  await renderScreen(SettingsScreen, { platform: { os } });

  expect(screen.queryAllByText(/can’t arrive while Yardlight is closed/)).toHaveLength(
    expectedCount,
  );
});

describe('account', () => {
  test('signs out at once with an empty queue', async () => {
    const { store, advanceClock } = await renderScreen(SettingsScreen);

    pressTexts('Sign out');
    await advanceClock();

    expect(selectIsSignedOut(store.getState())).toBe(true);
  });

  test('asks before a sign-out discards queue entries', async () => {
    const { store } = await renderScreen(SettingsScreen, { isOffline: true });
    await act(async () => store.dispatch(letDogsOut(['biscuit'])));

    pressTexts('Sign out');

    expect(screen.getByText(/discards 1 tap/)).toBeOnTheScreen();
    expect(selectIsSignedOut(store.getState())).toBe(false);
  });

  test('signs out after the account is deleted', async () => {
    const { store, advanceClock } = await renderScreen(SettingsScreen, {
      responses: { 'DELETE /me': {} },
    });

    pressTexts('Delete account', 'Delete my account');
    await advanceClock();

    expect(selectIsSignedOut(store.getState())).toBe(true);
  });

  test('shows the error when the deletion fails', async () => {
    const { advanceClock } = await renderScreen(SettingsScreen, { isOffline: true });

    pressTexts('Delete account', 'Delete my account');
    await advanceClock();

    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  });
});
