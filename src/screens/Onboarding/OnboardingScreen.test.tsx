import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createUser } from '../../../test/fixtures/records';
import { createNewUserSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { OnboardingScreen } from './OnboardingScreen';

function renderOnboarding({ displayName = 'Maya', accuracyM = 8 } = {}) {
  const coordinates = { latitude: 45.5231, longitude: -122.6412 };
  return renderScreen(OnboardingScreen, {
    snapshot: createNewUserSnapshot({ user: createUser({ displayName }) }),
    platform: {
      location: { getCurrentLocation: async () => ({ status: 'found', coordinates, accuracyM }) },
    },
  });
}

async function renderPinPage(accuracyM?: number) {
  const fixture = await renderOnboarding({ accuracyM });
  await fillField('Household name', ' Blue House ');
  await pressControl('Continue');
  return fixture;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('rejects a display name of one character', async () => {
  await renderOnboarding({ displayName: '' });
  await fillField('Display name', 'M');

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 2 characters');
});

test('goes back from step 2 to the saved display name', async () => {
  await renderOnboarding();

  await pressControl('Back');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya');
});

test('returns from the pin to the filled form on Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderPinPage();
  const pressHardwareBack = addListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => pressHardwareBack());

  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('Blue House');
});

test('cannot confirm a pin that was never placed', async () => {
  await renderPinPage();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('cannot confirm an approximate location', async () => {
  await renderPinPage(2000);

  await pressControl('Use my location');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('creates the household at the pin, in the device’s time zone', async () => {
  const { server } = await renderPinPage();
  await pressControl('Use my location');

  await pressControl('Continue');

  expect(server.getRequests('POST /households')).toMatchObject([
    { body: { name: 'Blue House', homeLat: 45.5231, homeLng: -122.6412, timeZone: 'UTC' } },
  ]);
});

test('retries a failed creation with the same id', async () => {
  const { server } = await renderPinPage();
  await pressControl('Use my location');
  await pressControl('Continue');

  await pressControl('Continue');

  const [firstRequest, secondRequest] = server.getRequests('POST /households');
  expect(firstRequest.body).toHaveProperty('id');
  expect(secondRequest.body).toEqual(firstRequest.body);
});
