import { test as baseTest, expect, type Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/preview/deviceSettings';
import type { Account } from './accounts';
import { startDevServer, TIME_ZONE, type DevServer, type ServerOptions } from './devServer';
import { createStorageItems } from './deviceStorage';

interface DeviceOptions {
  settings?: Partial<DeviceSettings>;
  /** The URL that launches the app. */
  link?: string;
  os?: 'ios' | 'android';
}

interface Fixtures {
  serverOptions: ServerOptions;
  /** Every test has a server of its own. */
  server: DevServer;
  /** Launches the app on a new simulated phone, signed in if account is given. */
  openDevice(account?: Account, options?: DeviceOptions): Promise<Page>;
  /** Moves the clocks of the server and of every open device, and runs the server's due jobs. */
  advanceClock(minutes: number): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  timezoneId: TIME_ZONE,
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startDevServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  async openDevice({ browser, baseURL, server }, provide) {
    const pageErrors: Error[] = [];
    await provide(async (account, { settings = {}, ...parameters } = {}) => {
      const origin = { origin: baseURL!, localStorage: createStorageItems(account, settings) };
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [origin] },
      });
      await context.clock.install({ time: await server.getTime() });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`/device.html?${new URLSearchParams({ apiUrl: server.url, ...parameters })}`);
      return page;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  async advanceClock({ browser, server }, provide) {
    await provide(async minutes => {
      await server.advanceClock(minutes * 60);
      await Promise.all(
        browser.contexts().map(context => context.clock.fastForward(minutes * 60_000)),
      );
    });
  },
});

export function updateDeviceSettings(page: Page, changes: Partial<DeviceSettings>) {
  return page.evaluate(`updateDeviceSettings(${JSON.stringify(changes)})`);
}

export { expect };
