import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createHousehold } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { HouseholdEditorScreen } from './HouseholdEditorScreen';

const UPDATE_ROUTE = 'PATCH /households/lindqvists';

function renderEditor({ accuracyM = 8, household = createHousehold() } = {}) {
  const coordinates = { latitude: 52.52, longitude: 13.405 };
  return renderScreen(HouseholdEditorScreen, {
    snapshot: createSnapshot({ household }),
    responses: { [UPDATE_ROUTE]: { body: household } },
    platform: {
      locale: { getTimeZone: () => 'Europe/Berlin', uses24HourClock: () => true },
      location: { getCurrentLocation: async () => ({ status: 'found', coordinates, accuracyM }) },
    },
  });
}

test('omits a pin that was only zoomed', async () => {
  const { server } = await renderEditor();
  await fillField('Household name', 'Blue House');
  await pressControl('Zoom out');

  await pressControl('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Blue House' });
});

test('sends a moved pin with the device’s time zone', async () => {
  const { server } = await renderEditor();
  await pressControl('Use my location');

  await pressControl('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    homeLat: 52.52,
    homeLng: 13.405,
    timeZone: 'Europe/Berlin',
  });
});

test('closes after saving', async () => {
  const { getCurrentRoute } = await renderEditor();
  await fillField('Household name', 'Blue House');

  await pressControl('Save');

  expect(getCurrentRoute()?.name).toBe('Previous');
});

test('cannot save an approximate pin', async () => {
  await renderEditor({ accuracyM: 2000 });

  await pressControl('Use my location');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('names the pin limit when the server refuses the move', async () => {
  const { server } = await renderEditor();
  server.setResponse(UPDATE_ROUTE, createProblemResponse(429, 'home_pin_rate_limit'));
  await pressControl('Use my location');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/5 times in 30 days/);
});

test('shows no pin to a member who is not the admin', async () => {
  await renderEditor({
    household: createHousehold({ adminUserId: 'sam', homeLat: undefined, homeLng: undefined }),
  });

  expect(screen.queryByRole('button', { name: 'Use my location' })).not.toBeOnTheScreen();
  expect(screen.getByText(/Only your household’s admin/)).toBeOnTheScreen();
});
