import { act, screen } from '@testing-library/react-native';
import type { TestRuntimeOptions } from '../../test/createTestRuntime';
import { createProblemResponse } from '../../test/fakes/fakeServer';
import { createCircle, createUser } from '../../test/fixtures/records';
import { createNewUserSnapshot, createSnapshot } from '../../test/fixtures/snapshot';
import { renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';
import { selectPendingInvitation } from '../redux/selectors/preferences';

const CIRCLE_LINK = 'yardlight://join/circle/BCDF2345';
const HOUSEHOLD_LINK = 'yardlight://join/household/GHJ678';
const SNAPSHOT_WITHOUT_HOUSEHOLD = createNewUserSnapshot({ user: createUser() });

async function launchWithLink(initialUrl: string | null, options: TestRuntimeOptions = {}) {
  const subscribe = jest.fn().mockReturnValue(() => {});
  const links = { getInitialUrl: async () => initialUrl, subscribe, openAppSettings: jest.fn() };
  const app = await renderApp({ ...options, platform: { links } });
  return { ...app, openLink: (url: string) => act(async () => subscribe.mock.lastCall[0](url)) };
}

async function launchInvitedCircleStep() {
  const app = await launchWithLink(CIRCLE_LINK, { snapshot: SNAPSHOT_WITHOUT_HOUSEHOLD });
  await app.publishSnapshot(createSnapshot({ circles: [], neighbors: [] }));
  return app;
}

test('mentions the invitation on SignIn', async () => {
  await launchWithLink(CIRCLE_LINK, { isSignedIn: false });

  expect(screen.getByText(/You’re invited to a circle/)).toBeOnTheScreen();
});

test('fills in a household code that arrives during step 2', async () => {
  const app = await launchWithLink(null, { snapshot: SNAPSHOT_WITHOUT_HOUSEHOLD });

  await app.openLink(HOUSEHOLD_LINK);

  expect(screen.getByLabelText('Household code')).toHaveDisplayValue('GHJ 678');
});

test('keeps a circle code for step 3', async () => {
  await launchInvitedCircleStep();

  expect(screen.getByLabelText('Circle code')).toHaveDisplayValue('BCDF 2345');
});

test('clears a circle invitation when step 3 is skipped', async () => {
  const app = await launchInvitedCircleStep();

  await pressControl('Skip for now');

  expect(selectPendingInvitation(app.store.getState())).toBeNull();
});

test('sends nothing when a user in the app declines', async () => {
  const app = await launchWithLink(CIRCLE_LINK);

  await pressControl('Not now');

  expect(app.server.getRequests('POST /circles/join')).toEqual([]);
  expect(screen.queryByText('Join this circle?')).not.toBeOnTheScreen();
});

test('opens TriggerSetup when a user in the app accepts', async () => {
  const app = await launchWithLink(null);
  app.acceptWrite('POST /circles/join', createCircle(), createSnapshot());
  await app.openLink(CIRCLE_LINK);

  await pressControl('Join circle');

  expect(app.getRouteName()).toBe('TriggerSetup');
});

test('shows a refused code in the sheet', async () => {
  const responses = { 'POST /circles/join': createProblemResponse(404, 'invite_code_not_found') };
  await launchWithLink(CIRCLE_LINK, { responses });

  await pressControl('Join circle');

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t find that code/);
});

test('explains a household invitation to a user who has a household', async () => {
  await launchWithLink(HOUSEHOLD_LINK);

  expect(screen.getByText('You already have a household')).toBeOnTheScreen();
});

test('recognizes the user’s own invitation', async () => {
  await launchWithLink('yardlight://join/circle/K7MQ4XPD');

  expect(screen.getByText('You’re already in Alder Street')).toBeOnTheScreen();
});
