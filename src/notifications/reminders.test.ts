import {
  createDog,
  createHousehold,
  createInsideState,
  createOwnOutState,
  createPlan,
  createUser,
  createWaitRequest,
  getInstant,
  NOW,
} from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { rootReducer } from '../redux/rootReducer';
import { stateRestored } from '../redux/storedState';
import { MINUTE_MS } from '../utils/duration';
import { getButtons } from './categories';
import { deriveReminders } from './reminders';

function listReminders(type, overrides, { now = NOW, clockOffsetMs = 0 } = {}) {
  const state = rootReducer(
    undefined,
    stateRestored({ ...createSnapshot(overrides), clockOffsetMs }),
  );
  return deriveReminders(state, { now, uses24HourClock: true }).filter(
    reminder => reminder.type === type,
  );
}

function getDisplayInstants(reminders) {
  return reminders.map(({ displayAt }) => new Date(displayAt).toISOString());
}

describe('outings', () => {
  const dogStates = [createOwnOutState({ autoReturnAt: getInstant(22) })];

  test('"Still out?" is 5 minutes before the auto-return', () => {
    expect(getDisplayInstants(listReminders('stillOut', { dogStates }))).toEqual([getInstant(17)]);
  });

  test('a device clock that is 3 minutes slow moves a reminder 3 minutes earlier', () => {
    const reminders = listReminders('stillOut', { dogStates }, { clockOffsetMs: 3 * MINUTE_MS });

    expect(getDisplayInstants(reminders)).toEqual([getInstant(14)]);
  });

  test.each(['stillOut', 'outingStatus'])(
    'no %s follows a deadline that passed during downtime',
    type => {
      expect(listReminders(type, { dogStates }, { now: NOW + 37 * MINUTE_MS })).toEqual([]);
    },
  );

  test.each([
    [['Biscuit'], 'Biscuit is outside', 'Bring in'],
    [['Biscuit', 'Olive'], 'Biscuit and Olive are outside', 'Bring both in'],
    [['Biscuit', 'Olive', 'Pip'], 'Biscuit, Olive and Pip are outside', 'Bring all in'],
  ])('%j share one silent status with one button', (names, title, label) => {
    const [status] = listReminders('outingStatus', {
      dogs: names.map(name => createDog({ id: name, name })),
      dogStates: names.map(name => createOwnOutState({ dogId: name, outingId: name })),
    });

    expect(status).toMatchObject({ title, isSilent: true });
    expect(getButtons(status.category)).toMatchObject([{ label }]);
  });
});

describe('wait requests', () => {
  const turn = { blockingDogIds: [], turnEndsAt: getInstant(2) };

  test('a blocked request reminds after 10 minutes', () => {
    const reminders = listReminders('waitExpired', { waitRequests: [createWaitRequest()] });

    expect(getDisplayInstants(reminders)).toEqual([getInstant(10)]);
  });

  test('a request behind another dog is not all clear', () => {
    const waitRequests = [createWaitRequest({ blockingDogIds: [], precedingDogIds: ['luna'] })];

    expect(listReminders('allClear', { waitRequests })).toEqual([]);
  });

  test('after an auto-return, the other dog is only probably inside', () => {
    const waitRequests = [createWaitRequest({ ...turn, clearedBy: 'auto' })];

    expect(listReminders('allClear', { waitRequests })[0].body).toContain('probably inside');
  });

  test('"All clear" stays, silently, after an unused turn', () => {
    const waitRequests = [createWaitRequest({ blockingDogIds: [], clearedBy: 'manual' })];

    expect(listReminders('allClear', { waitRequests })).toMatchObject([{ isSilent: true }]);
  });
});

describe('plans', () => {
  const plans = [createPlan({ startTime: '08:00', repeat: 'none', date: '2027-01-08' })];

  test('a reminder has the id of the push for its occurrence', () => {
    expect(listReminders('planReminder', { plans })).toMatchObject([
      { id: 'plan:plan-1:2027-01-08', title: 'Biscuit goes out at 8:00' },
    ]);
  });

  test('a daily plan keeps one reminder at 06:25 local across a clock change', () => {
    const reminders = listReminders(
      'planReminder',
      {
        household: createHousehold({ timeZone: 'Europe/Berlin' }),
        plans: [createPlan({ startTime: '06:30' })],
      },
      { now: Date.parse('2027-10-30T00:00:00Z') },
    );

    expect(getDisplayInstants(reminders).slice(0, 3)).toEqual([
      '2027-10-30T04:25:00.000Z',
      '2027-10-31T05:25:00.000Z',
      '2027-11-01T05:25:00.000Z',
    ]);
  });

  test('notifyPlans turns plan reminders off', () => {
    expect(
      listReminders('planReminder', { plans, user: createUser({ notifyPlans: false }) }),
    ).toEqual([]);
  });

  test('a due reminder ends once the dog has been out', () => {
    const dogStates = [createInsideState({ stateChangedAt: getInstant(15) })];

    expect(
      listReminders('planReminder', { plans, dogStates }, { now: NOW + 16 * MINUTE_MS }),
    ).toEqual([]);
  });

  test('a reminder is silent after the start of its occurrence', () => {
    expect(listReminders('planReminder', { plans }, { now: NOW + 19 * MINUTE_MS })).toMatchObject([
      { isSilent: true },
    ]);
  });
});
