import { act, screen } from '@testing-library/react-native';
import { createDeferred, createProblemResponse } from '../../test/fakes/fakeServer';
import { createCircle, createHousehold, createUser } from '../../test/fixtures/records';
import { createNewUserSnapshot, createSnapshot } from '../../test/fixtures/snapshot';
import { renderApp } from '../../test/renderApp';
import { fillField, pressControl } from '../../test/userActions';
import { sessionExpired, signedIn } from '../redux/slices/sessionSlice';

const SNAPSHOT_WITHOUT_HOUSEHOLD = createNewUserSnapshot({ user: createUser() });
const SNAPSHOT_WITHOUT_CIRCLE = createSnapshot({ circles: [], neighbors: [], triggerLinks: [] });
const FAILING_SYNC = { 'GET /sync': createProblemResponse(500, 'internal') };

async function renderCircleStep() {
  const app = await renderApp({ snapshot: SNAPSHOT_WITHOUT_HOUSEHOLD });
  await app.publishSnapshot(SNAPSHOT_WITHOUT_CIRCLE);
  return app;
}

describe('session', () => {
  test('opens SignIn without a session', async () => {
    const app = await renderApp({ isSignedIn: false });

    expect(app.getRouteName()).toBe('SignIn');
  });

  test('opens SignIn when the session expires', async () => {
    const app = await renderApp();

    await act(async () => app.store.dispatch(sessionExpired()));

    expect(app.getRouteName()).toBe('SignIn');
  });

  test('opens NewPassword while a password prompt is pending', async () => {
    const app = await renderApp();

    await act(async () =>
      app.store.dispatch(signedIn({ userId: 'maya', passwordPrompt: 'reset' })),
    );

    expect(app.getRouteName()).toBe('NewPassword');
  });
});

describe('first snapshot', () => {
  test('shows a skeleton while it loads', async () => {
    await renderApp({ responses: { 'GET /sync': createDeferred().promise } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('opens Home when a retry succeeds', async () => {
    const app = await renderApp({ responses: FAILING_SYNC });
    app.server.setResponse('GET /sync', { body: { ...createSnapshot(), cursor: 'cursor-1' } });

    await pressControl('Try again');

    expect(app.getRouteName()).toBe('Home');
  });

  test('allows a sign-out after a failure', async () => {
    const app = await renderApp({ responses: FAILING_SYNC });

    await pressControl('Sign out');

    expect(app.getRouteName()).toBe('SignIn');
  });
});

describe('onboarding', () => {
  test('starts at step 1 for a new user', async () => {
    await renderApp({ snapshot: createNewUserSnapshot() });

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('signs out after a confirmation', async () => {
    const app = await renderApp({ snapshot: createNewUserSnapshot() });
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(app.getRouteName()).toBe('SignIn');
  });

  test('resumes step 3 after a restart', async () => {
    const app = await renderCircleStep();

    await app.restartApp();

    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  });

  test('does not resume a skipped step 3', async () => {
    const app = await renderCircleStep();
    await pressControl('Skip for now');

    await app.restartApp();

    expect(app.getRouteName()).toBe('Home');
  });

  test('does not resume step 3 for another user', async () => {
    const app = await renderCircleStep();
    await act(async () => app.store.dispatch(signedIn({ userId: 'sam', passwordPrompt: null })));

    await app.restartApp();

    expect(app.getRouteName()).toBe('Home');
  });

  test('omits step 3 after joining a household that has a circle', async () => {
    const app = await renderApp({ snapshot: SNAPSHOT_WITHOUT_HOUSEHOLD });
    app.acceptWrite('POST /households/join', createHousehold(), createSnapshot());
    await pressControl(/Join a household/, 'radio');
    await fillField('Household code', 'R4T9WB');

    await pressControl('Join household');

    expect(app.getRouteName()).toBe('Home');
  });

  test('opens TriggerSetup after step 3 joins a circle with dogs in range', async () => {
    const app = await renderCircleStep();
    app.acceptWrite('POST /circles/join', createCircle(), createSnapshot());
    await pressControl(/Join a circle/, 'radio');
    await fillField('Circle code', 'K7MQ4XPD');

    await pressControl('Join circle');

    expect(app.getRouteName()).toBe('TriggerSetup');
  });

  test('does not start on a new phone for a household without a circle', async () => {
    const app = await renderApp({
      isSignedIn: false,
      snapshot: SNAPSHOT_WITHOUT_CIRCLE,
      responses: { 'POST /auth/login': { body: { token: 'token', userId: 'maya' } } },
    });
    await fillField('E-mail', 'maya@example.com');
    await fillField('Password', 'yardlight');

    await pressControl('Sign in');

    expect(app.getRouteName()).toBe('Home');
  });

  test('does not start when the first snapshot precedes the first render', async () => {
    const app = await renderApp({ snapshot: SNAPSHOT_WITHOUT_CIRCLE });

    expect(app.getRouteName()).toBe('Home');
  });

  test('does not start when the last circle is lost', async () => {
    const app = await renderApp();

    await app.publishSnapshot(SNAPSHOT_WITHOUT_CIRCLE);

    expect(app.getRouteName()).toBe('Home');
  });

  test('does not start at the launch after the last circle was lost', async () => {
    const app = await renderApp();
    await app.publishSnapshot(SNAPSHOT_WITHOUT_CIRCLE);

    await app.restartApp();

    expect(app.getRouteName()).toBe('Home');
  });

  test.each([
    ['removed', /The admin removed you/],
    ['householdDeleted', /The admin deleted your household/],
  ] as const)('explains membershipEndReason %s', async (membershipEndReason, expectedText) => {
    const app = await renderApp();

    await app.publishSnapshot(createNewUserSnapshot({ user: createUser({ membershipEndReason }) }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
