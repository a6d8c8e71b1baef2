import type { Page } from '@playwright/test';

export function getDogCard(page: Page, dogName: string) {
  return page.getByRole('group', { name: dogName, exact: true });
}

export function getStatusCard(page: Page) {
  return page.getByRole('status');
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function startWaiting(page: Page, dogName: string) {
  await pressButton(page, `Let out ${dogName}`);
  const acknowledgement = page.waitForResponse('**/wait-request');
  await pressButton(page, 'Wait and remind me');
  await acknowledgement;
}
