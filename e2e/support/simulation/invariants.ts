import { expect } from '@playwright/test';
import { selectQueueEntries } from '../../../src/redux/selectors/queue';
import { drainQueue, refreshSnapshot } from '../../../src/redux/thunks/sync';
import type { Api } from '../../../src/services/api';
import type { Outing } from '../../../src/types/api';
import type { Simulation } from './steps';

/** Does what each client's next retry and poll would do, without waiting for their timers. */
export async function expectClientsToMatchServer({ clients }: Simulation) {
  // A scheduled job can change the snapshot between a client's sync and the comparison.
  await expect(async () => {
    await Promise.all(clients.map(client => client.getStore().dispatch(drainQueue())));
    for (const client of clients) {
      await client.getStore().dispatch(refreshSnapshot());
      const state = client.getStore().getState();
      expect(selectQueueEntries(state)).toEqual([]);
      expect(state.snapshot).toEqual(await client.account.api.getSnapshot());
    }
  }).toPass({ timeout: 30_000 });
}

export function expectEveryPressToReachServer(simulation: Simulation) {
  const changes = listReceivedChanges(simulation);
  const lostEntries = simulation.clients
    .flatMap(client => client.listEnqueuedEntries())
    .filter(
      entry =>
        (entry.kind === 'letOut' || entry.kind === 'bringIn') &&
        // The app withdraws the queued bring-in of a let-out that was refused for an overlap.
        !changes.some(
          ({ kind, outingId, result }) =>
            outingId === entry.outingId && (kind === entry.kind || result === 'overlap'),
        ),
    );
  expect(lostEntries).toEqual([]);
}

export async function expectOutingsToMatchAcceptedChanges(simulation: Simulation) {
  const startedIds = new Set<string>();
  const endedIds = new Set<string>();
  for (const { kind, outingId, result } of listReceivedChanges(simulation)) {
    if (kind === 'letOut' && startedIds.has(outingId)) {
      expect(result, `result of repeating the let-out of outing ${outingId}`).toBe('accepted');
    } else if (kind === 'letOut' && result === 'accepted') {
      startedIds.add(outingId);
    } else if (startedIds.has(outingId) && result === 'accepted') {
      endedIds.add(outingId);
    }
  }
  const outings = (
    await Promise.all(simulation.clients.map(({ account }) => listAllOutings(account.api)))
  ).flat();

  expect(endedIds.size).toBeGreaterThan(0);
  expect(new Set(outings.map(outing => outing.id))).toEqual(startedIds);
  expect(outings.filter(({ id, endReason }) => endedIds.has(id) && endReason !== 'manual')).toEqual(
    [],
  );
}

export function expectNoErrors({ clients, network }: Simulation) {
  const failures = network.serverResponses.filter(({ status }) => status >= 400 && status !== 409);
  expect(failures.map(response => response.data)).toEqual([]);
  expect(clients.flatMap(client => client.listErrors())).toEqual([]);
}

/** Returns the state changes that reached the server, in order. result is accepted or a problem code. */
function listReceivedChanges({ network }: Simulation) {
  return network.serverResponses
    .filter(({ config }) => config.url?.endsWith('/state'))
    .map(({ config, data }) => {
      const { target, outingId } = JSON.parse(config.data);
      const result = data.code ?? 'accepted';
      return { kind: target === 'out' ? 'letOut' : 'bringIn', outingId, result };
    });
}

async function listAllOutings(api: Api, cursor?: string): Promise<Outing[]> {
  const { items, nextCursor } = await api.listOutings(cursor);
  return nextCursor ? [...items, ...(await listAllOutings(api, nextCursor))] : items;
}
