import type { Page } from '@playwright/test';
import type { Account } from './accounts';
import { test as baseTest, expect, updateDeviceSettings } from './fixtures';

interface Fixtures {
  /** Opens a phone that shows banners, and waits until the server can send to it. */
  openRegisteredDevice(account: Account): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async openRegisteredDevice({ openDevice }, provide) {
    await provide(async account => {
      const page = await openDevice(account, { settings: { doNotDisturb: false } });
      await expect.poll(() => isPushEnabled(account)).toBe(true);
      return page;
    });
  },

  // The clocks move one after the other. A connected phone would display a banner in between,
  // and the jump of its own clock would then time that banner out.
  async advanceClock({ advanceClock, browser }, provide) {
    async function setAirplaneMode(airplaneMode: boolean) {
      const pages = browser.contexts().flatMap(context => context.pages());
      await Promise.all(pages.map(page => updateDeviceSettings(page, { airplaneMode })));
    }
    await provide(async minutes => {
      await setAirplaneMode(true);
      await advanceClock(minutes);
      await setAirplaneMode(false);
    });
  },
});

export async function isPushEnabled({ api }: Account) {
  return (await api.getSnapshot())?.profiles?.user.pushEnabled;
}

/** Matches a banner, or an entry of the open tray. */
export function getNotification(page: Page, title: string) {
  return page.getByRole('article', { name: title });
}

export function pressNotificationButton(page: Page, title: string, label: string) {
  return getNotification(page, title).getByRole('button', { name: label, exact: true }).click();
}
