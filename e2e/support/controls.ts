import type { Page } from '@playwright/test';

/** Presses the buttons in order. A string must match the whole accessible name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Matches by role, which leaves out the fields of screens lower in the stack. */
export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function submitField(page: Page, name: string, value: string) {
  await getField(page, name).fill(value);
  await getField(page, name).press('Enter');
}
