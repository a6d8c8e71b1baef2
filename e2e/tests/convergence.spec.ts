import { test } from '../support/simulation/fixture';
import {
  expectClientsToMatchServer,
  expectEveryPressToReachServer,
  expectNoErrors,
  expectOutingsToMatchAcceptedChanges,
} from '../support/simulation/invariants';
import { runRandomSteps } from '../support/simulation/steps';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 6);
const ROUND_COUNT = 10;
const STEPS_PER_ROUND = 100;

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`clients converge after network faults and restarts, seed ${seed}`, async ({
    simulation,
  }) => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      await runRandomSteps(simulation, seed * ROUND_COUNT + round, STEPS_PER_ROUND);
      await expectClientsToMatchServer(simulation);
    }

    expectEveryPressToReachServer(simulation);
    await expectOutingsToMatchAcceptedChanges(simulation);
    expectNoErrors(simulation);
  });
}
