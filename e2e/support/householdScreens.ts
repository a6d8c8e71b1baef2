import type { Page } from '@playwright/test';

/** Presses the buttons in order. A string must match the whole accessible name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Opens the Household tab, then presses buttonNames. */
export async function openHousehold(page: Page, ...buttonNames: (string | RegExp)[]) {
  await page.getByRole('tab', { name: 'Household' }).click();
  await pressButtons(page, ...buttonNames);
}
