import { expect, type Page } from '@playwright/test';
import { pressButtons } from './controls';

export function getDogCard(page: Page, dogName: string) {
  return page.getByRole('group', { name: dogName, exact: true });
}

export function getStatusCard(page: Page) {
  return page.getByRole('status');
}

export async function startWaiting(page: Page, dogName: string) {
  await pressButtons(page, `Let out ${dogName}`);
  const acknowledgement = page.waitForResponse('**/wait-request');
  await pressButtons(page, 'Wait and remind me');
  await acknowledgement;
}

export function expectHome(page: Page, displayName: string) {
  return expect(page.getByRole('heading', { name: displayName, exact: true })).toBeVisible();
}
