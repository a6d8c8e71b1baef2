import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  createDog,
  createHousehold,
  createNeighbor,
  createPlan,
  createUser,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { selectNeighborPlanDetails, selectOwnPlanDetails } from './plans';

const plans = [createPlan(), createPlan({ id: 'plan-2', dogId: 'rex', householdId: 'okafors' })];

async function createState(overrides) {
  const { store } = await createTestRuntime({ snapshot: createSnapshot({ plans, ...overrides }) });
  return store.getState();
}

test("gives an own plan the household's time zone while the user is in another", async () => {
  const state = await createState({
    user: createUser({ timeZone: 'UTC' }),
    household: createHousehold({ timeZone: 'Europe/Berlin' }),
  });

  expect(selectOwnPlanDetails(state)).toMatchObject([
    { id: 'plan-1', timeZone: 'Europe/Berlin', dog: { name: 'Biscuit' } },
  ]);
});

test('leaves out the plans of an archived dog', async () => {
  const state = await createState({ dogs: [createDog({ archived: true })] });

  expect(selectOwnPlanDetails(state)).toEqual([]);
});

test("joins a neighbor's plan with its dog and its household's time zone", async () => {
  const state = await createState({ neighbors: [createNeighbor({ timeZone: 'Europe/Lisbon' })] });

  expect(selectNeighborPlanDetails(state)).toMatchObject([
    {
      id: 'plan-2',
      timeZone: 'Europe/Lisbon',
      dog: { name: 'Rex', conflictingDogIds: ['biscuit'] },
    },
  ]);
});

test('leaves out the plans of a household that is no longer a neighbor', async () => {
  expect(selectNeighborPlanDetails(await createState({ neighbors: [] }))).toEqual([]);
});
