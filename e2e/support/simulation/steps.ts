import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { selectOwnDogStates } from '../../../src/redux/selectors/dogStates';
import {
  bringDogsIn,
  extendOutings,
  letDogsOut,
  overrideConflicts,
  stopWaiting,
  waitForConflicts,
} from '../../../src/redux/thunks/stateChanges';
import { drainQueue } from '../../../src/redux/thunks/sync';
import type { FaultyNetwork } from './faultyNetwork';
import type { SimulatedClient } from './simulatedClient';

export interface Simulation {
  network: FaultyNetwork;
  clients: SimulatedClient[];
  /** Moves the clocks of the server and of the clients. */
  advanceClock(seconds: number): Promise<void>;
}

interface StepInput extends Simulation {
  client: SimulatedClient;
  /** A random non-negative integer, by which a step selects a dog, an exchange or a duration. */
  choice: number;
}

const WEIGHTED_STEPS: [weight: number, runStep: (input: StepInput) => unknown][] = [
  [70, ({ network, choice }) => network.applyEvent('deliver', choice)],
  [4, ({ network, choice }) => network.applyEvent('drop', choice)],
  [4, ({ network, choice }) => network.applyEvent('duplicate', choice)],
  [4, ({ network, choice }) => network.applyEvent('timeOut', choice)],
  [8, pressMainButton],
  [1, pressSecondaryButton],
  [6, retryQueue],
  [2, ({ client }) => client.restartApp()],
  [1, ({ client }) => client.dropSocket()],
  [3, ({ client, choice }) => client.setConnected(choice % 2 === 0)],
  [2, ({ advanceClock, choice }) => advanceClock(choice % 40)],
];

function chooseDogState({ client, choice }: StepInput) {
  const dogStates = Object.values(selectOwnDogStates(client.getStore().getState()));
  return dogStates[choice % dogStates.length]!;
}

/** Presses "Go anyway", "Bring in" or "Let out". */
async function pressMainButton(input: StepInput) {
  // The app ignores a second press within 600 ms.
  await input.advanceClock(1);
  const { dispatch, getState } = input.client.getStore();
  const { dogId, state } = chooseDogState(input);
  if (getState().stateChangeQueue.conflictPrompt) {
    dispatch(overrideConflicts());
  } else {
    dispatch(state === 'out' ? bringDogsIn([dogId]) : letDogsOut([dogId]));
  }
}

/** Presses "Wait and remind me", "Still out" or "Stop waiting". */
function pressSecondaryButton(input: StepInput) {
  const { dispatch, getState } = input.client.getStore();
  const { dogId, outingId } = chooseDogState(input);
  if (getState().stateChangeQueue.conflictPrompt) {
    dispatch(waitForConflicts());
  } else {
    dispatch(outingId ? extendOutings([{ dogId, outingId }]) : stopWaiting([dogId]));
  }
}

/** Ends the queue's backoff. It does not wait for the result, which needs later network steps. */
function retryQueue({ client }: StepInput) {
  client.getStore().dispatch(drainQueue());
}

/**
 * Runs stepCount steps on the faulty network, then makes it reliable. seed fixes the steps, but
 * the timing of socket frames and of the app's timers still varies.
 */
export async function runRandomSteps(simulation: Simulation, seed: number, stepCount: number) {
  const stepArbitrary = fc.record({
    runStep: fc.oneof(
      ...WEIGHTED_STEPS.map(([weight, runStep]) => ({ weight, arbitrary: fc.constant(runStep) })),
    ),
    client: fc.constantFrom(...simulation.clients),
    choice: fc.nat(),
  });
  const steps = fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
  simulation.network.startFaults();
  for (const { runStep, client, choice } of steps) {
    await runStep({ ...simulation, client, choice });
    // Runs the promise callbacks by which the app reacts to the step.
    await setImmediate();
  }
  simulation.clients.forEach(client => client.setConnected(true));
  await simulation.network.stopFaults();
}
