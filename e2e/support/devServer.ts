import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import axios from 'axios';
import { createApi } from '../../src/services/api';
import { createHttpClient } from '../../src/services/httpClient';
import type { PushPayload } from '../../src/types/api';
import { DEV_SERVER_BINARY } from './buildDevServer';

export const TIME_ZONE = 'America/Los_Angeles';
export const PASSWORD = 'yardlight';

export interface ServerOptions {
  seed?: 'none' | 'street' | 'full';
  /** socket is the production sender; fake only records payloads. */
  push?: 'socket' | 'fake';
  /** The server's clock runs on from this instant. */
  startTime?: string;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the real server on a free loopback port and a temporary database. */
export async function startDevServer({
  seed = 'none',
  push = 'socket',
  startTime = '2027-01-08T07:42:00-08:00',
}: ServerOptions) {
  const flags = {
    listen: '127.0.0.1:0',
    seed,
    push,
    'start-time': startTime,
    'time-zone': TIME_ZONE,
  };
  const child = spawn(
    DEV_SERVER_BINARY,
    Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exit.then(([code]) => reject(new Error(`dev server exited with code ${code}`)));
    createInterface(child.stdout).on('line', line => {
      const match = /^Listening on (\S+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
  });
  const devClient = axios.create({ baseURL: `${url}/dev` });

  async function advanceClock(seconds: number) {
    return new Date((await devClient.post('/clock/advance', { seconds })).data.now);
  }

  return {
    url,
    advanceClock,
    getTime: () => advanceClock(0),
    listEmails: async () => (await devClient.get<{ to: string; subject: string }[]>('/mail')).data,
    listPushes: async () =>
      (await devClient.get<{ token: string; payload: PushPayload }[]>('/pushes')).data,
    createClient: (token: string | null = null) =>
      createApi(
        createHttpClient({
          baseUrl: url,
          getToken: async () => token,
          onClockSample() {},
          onSnapshotOutdated() {},
          onUnauthenticated() {},
          onCircleForbidden() {},
        }),
      ),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
