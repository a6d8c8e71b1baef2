import type { Page } from '@playwright/test';
import { pressButtons } from './controls';

/** Opens the Household tab, then presses buttonNames. */
export async function openHousehold(page: Page, ...buttonNames: (string | RegExp)[]) {
  await page.getByRole('tab', { name: 'Household' }).click();
  await pressButtons(page, ...buttonNames);
}

export async function openCircle(page: Page) {
  await page.getByRole('tab', { name: 'Circle' }).click();
  return page;
}

export async function openMessages(page: Page) {
  await pressButtons(page, /^Messages/);
  return page;
}

export async function openSchedule(page: Page): Promise<Page> {
  await page.getByRole('tab', { name: 'Schedule' }).click();
  return page;
}
