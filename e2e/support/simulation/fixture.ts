import { createLinkedNeighbors, createTestMember } from '../accounts';
import { test as baseTest } from '../fixtures';
import { createFaultyNetwork } from './faultyNetwork';
import { createSimulatedClient } from './simulatedClient';
import type { Simulation } from './steps';

/** Provides two households with a trigger link, each with two members and a client for each. */
export const test = baseTest.extend<{ simulation: Simulation }>({
  async simulation({ server }, provide) {
    const getSystemTime = Date.now;
    async function advanceClock(seconds: number) {
      const offsetMs = (await server.advanceClock(seconds)).getTime() - getSystemTime();
      Date.now = () => getSystemTime() + offsetMs;
    }
    await advanceClock(0);

    const { maya, ada } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
    const accounts = [maya, await createTestMember(maya), ada, await createTestMember(ada, 'Ben')];
    const network = createFaultyNetwork();
    const clients = await Promise.all(
      accounts.map(account => createSimulatedClient(account, network)),
    );

    await provide({ network, clients, advanceClock });

    clients.forEach(client => client.dispose());
    Date.now = getSystemTime;
  },
});
