import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNeighborPlan } from '../../../test/fixtures/planDetails';
import {
  createHousehold,
  createNeighbor,
  createNeighborDog,
  createPlan,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { ScheduleScreen } from './ScheduleScreen';

const HIDDEN = { includeHiddenElements: true };

async function renderSchedule(snapshotOverrides = {}, options = {}) {
  const snapshot = createSnapshot({
    plans: [createPlan(), createNeighborPlan()],
    ...snapshotOverrides,
  });
  return renderScreen(ScheduleScreen, { snapshot, ...options });
}

const getButton = name => screen.getByRole('button', { name });
const getSelectedDay = () => screen.getByRole('radio', { checked: true });

function layOutTimeline() {
  fireEvent(screen.getByTestId('timeline'), 'layout', { nativeEvent: { layout: { height: 400 } } });
}

describe('the timeline', () => {
  test('keeps its offset when a scroll event arrives while it is hidden', async () => {
    await renderSchedule();
    layOutTimeline();

    fireEvent.scroll(screen.getByTestId('timeline'), {
      nativeEvent: { contentOffset: { y: 0 }, layoutMeasurement: { height: 0 } },
    });

    expect(screen.queryByText('Next at 8:00')).not.toBeOnTheScreen();
  });

  test('opens the editor for an own plan', async () => {
    const { getCurrentRoute } = await renderSchedule();

    fireEvent.press(getButton('Biscuit, 8:00–8:20, overlaps'));

    expect(getCurrentRoute()).toMatchObject({ name: 'PlanEditor', params: { planId: 'plan-1' } });
  });

  test.each([
    ['Biscuit reacts', {}],
    ['May bark', { triggerLinks: [] }],
  ])(
    "shows the details of a neighbor's plan with the label %s",
    async (expectedLabel, overrides) => {
      await renderSchedule(overrides);

      fireEvent.press(getButton('Rex, 8:10–8:25, overlaps'));

      expect(screen.getByText('The Okafors · under 100 m')).toBeOnTheScreen();
      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test("addresses a message to the household of a neighbor's plan", async () => {
    const { getCurrentRoute } = await renderSchedule();
    fireEvent.press(getButton(/^Rex/));

    fireEvent.press(getButton('Message them'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Messages',
      params: { toHouseholdId: 'okafors' },
    });
  });

  test('hatches an overlap', async () => {
    await renderSchedule();

    layOutTimeline();

    expect(screen.getAllByTestId('overlap-band', HIDDEN)).toHaveLength(1);
  });

  test('gives a 5-minute plan a full touch target', async () => {
    await renderSchedule({ plans: [createPlan({ durationMin: 5 })] });

    expect(getButton('Biscuit, 8:00–8:05')).toHaveStyle({ height: 52 });
  });

  test('names both of two dogs that go out together', async () => {
    await renderSchedule({ plans: [createPlan(), createPlan({ id: 'plan-2', dogId: 'olive' })] });

    expect(getButton('Biscuit and Olive, 8:00–8:20')).toHaveTextContent(/^Biscuit.*and Olive/);
  });

  test('omits AM and PM inside a block', async () => {
    const locale = { uses24HourClock: () => false, getTimeZone: () => 'UTC' };

    await renderSchedule({}, { platform: { locale } });

    expect(screen.getByText('8:00–8:20')).toBeOnTheScreen();
  });

  test('moves the now line with the clock', async () => {
    const { advanceClock } = await renderSchedule();

    await advanceClock(60_000);

    expect(screen.getByText('7:43')).toBeOnTheScreen();
  });

  test('offers to scroll to a plan that is out of view', async () => {
    await renderSchedule({ plans: [createPlan({ startTime: '17:30' })] });

    layOutTimeline();

    expect(screen.getByText('Next at 17:30')).toBeOnTheScreen();
  });

  test("shows Friday's late plan until 00:20 on Saturday", async () => {
    await renderSchedule({
      plans: [createNeighborPlan({ repeat: 'weekdays', startTime: '23:50', durationMin: 30 })],
    });

    fireEvent.press(screen.getByRole('radio', { name: 'Saturday, January 9' }));

    expect(getButton(/^Rex, 23:50–0:20/)).toHaveStyle({ top: 1, height: 70 });
  });

  test.each([
    ['2027-03-28', 0],
    ['2027-10-31', 2],
  ])('on %s in Berlin labels 2:30 %i times', async (date, expectedCount) => {
    await renderSchedule(
      { household: createHousehold({ timeZone: 'Europe/Berlin' }) },
      { now: Date.parse(`${date}T12:00Z`) },
    );

    expect(screen.queryAllByText('2:30', HIDDEN)).toHaveLength(expectedCount);
  });

  test("keeps the household's time on a phone in another time zone, and says so", async () => {
    await renderSchedule({ household: createHousehold({ timeZone: 'America/Los_Angeles' }) });

    expect(screen.getByText('Shown in Los Angeles time, as at home')).toBeOnTheScreen();
    expect(getSelectedDay()).toHaveAccessibleName('Today, Thursday, January 7');
    expect(getButton('Biscuit, 8:00–8:20')).toBeOnTheScreen();
  });

  test('collapses a crowd into a count that opens a virtualized list', async () => {
    const neighbors = Array.from({ length: 49 }, (_, index) =>
      createNeighbor({
        id: `household-${index}`,
        dogs: [
          createNeighborDog({ id: `dog-${index}`, name: `Dog ${index}`, conflictingDogIds: [] }),
        ],
      }),
    );
    const plans = neighbors.map(({ id, dogs }) =>
      createPlan({ id: `${id}-plan`, householdId: id, dogId: dogs[0].id }),
    );
    await renderSchedule({
      neighbors: [...neighbors, createNeighbor()],
      plans: [...plans, createNeighborPlan()],
    });

    fireEvent.press(getButton('Rex, Dog 0 and 48 more, 8:10–8:25, may set off barking'));

    expect(screen.getByText('50 plans, 8:10–8:25')).toBeOnTheScreen();
    expect(screen.getAllByText(/The Okafors$/)).toHaveLength(10);
  });
});

describe('the date', () => {
  test('moves a week ahead on a swipe to the left', async () => {
    await renderSchedule();

    act(() => fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: -100 }]));

    expect(getSelectedDay()).toHaveAccessibleName('Friday, January 15');
  });

  test('is chosen from the calendar', async () => {
    await renderSchedule();
    fireEvent.press(getButton('Go to a date'));

    fireEvent.press(screen.getByRole('radio', { name: 'Tuesday, January 26' }));

    expect(getSelectedDay()).toHaveAccessibleName('Tuesday, January 26');
  });

  test('returns to today', async () => {
    await renderSchedule();
    fireEvent.press(screen.getByRole('radio', { name: 'Monday, January 4' }));

    fireEvent.press(getButton('Back to today'));

    expect(getSelectedDay()).toHaveAccessibleName('Today, Friday, January 8');
  });

  test('follows today across midnight', async () => {
    const { advanceClock } = await renderSchedule({}, { now: Date.parse('2027-01-08T23:59:55Z') });

    await advanceClock(10_000);

    expect(getSelectedDay()).toHaveAccessibleName('Today, Saturday, January 9');
  });

  test('prefills a new plan', async () => {
    const { getCurrentRoute } = await renderSchedule();
    fireEvent.press(screen.getByRole('radio', { name: 'Sunday, January 10' }));

    fireEvent.press(getButton('Add a plan'));

    expect(getCurrentRoute()).toMatchObject({ name: 'PlanEditor', params: { date: '2027-01-10' } });
  });
});

describe('the overlap banner', () => {
  test('names the dogs', async () => {
    await renderSchedule();

    expect(screen.getByText('Biscuit and Rex overlap')).toBeOnTheScreen();
  });

  test('counts several plans with an overlap', async () => {
    await renderSchedule({
      plans: [createPlan(), createPlan({ id: 'plan-2', startTime: '08:20' }), createNeighborPlan()],
    });

    expect(screen.getByText('2 plans overlap')).toBeOnTheScreen();
  });

  test('is absent when the dogs have no conflict', async () => {
    await renderSchedule({ plans: [createPlan({ dogId: 'olive' }), createNeighborPlan()] });

    expect(screen.queryByText('Find a time')).toBeNull();
  });

  test('moves the plan to a clear time', async () => {
    const { server, advanceClock } = await renderSchedule(
      {},
      { responses: { 'PATCH /plans/plan-1': {} } },
    );
    fireEvent.press(getButton('Find a time'));

    fireEvent.press(getButton('Start at 8:30'));
    await advanceClock();

    expect(server.getRequests('PATCH /plans/plan-1')).toMatchObject([
      { body: { startTime: '08:30' } },
    ]);
    expect(screen.queryByText('Edit the plan')).toBeNull();
  });

  test('shows the error when the move fails', async () => {
    const { advanceClock } = await renderSchedule({}, { isOffline: true });
    fireEvent.press(getButton('Find a time'));

    fireEvent.press(getButton('Start at 8:30'));
    await advanceClock();

    expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again');
  });
});

test('shows the cached plans offline', async () => {
  await renderSchedule({}, { isOffline: true });

  expect(screen.getByText('Offline · Last updated 7:42')).toBeOnTheScreen();
  expect(getButton(/^Biscuit, 8:00/)).toBeOnTheScreen();
});

test.each([
  ['plans', {}, 'Plan an outing', 'PlanEditor'],
  ['dogs', { dogs: [] }, 'Add a dog', 'DogEditor'],
])(
  'the empty state without %s leads to its editor',
  async (_name, overrides, buttonName, expectedRoute) => {
    const { getCurrentRoute } = await renderSchedule({ plans: [], ...overrides });

    fireEvent.press(getButton(buttonName));

    expect(getCurrentRoute().name).toBe(expectedRoute);
  },
);
