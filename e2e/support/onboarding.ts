import type { Page } from '@playwright/test';
import { getField, pressButtons, submitField } from './controls';
import { PASSWORD, type DevServer } from './devServer';

export function selectMode(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export async function readEmailCode(server: DevServer) {
  const emails = await server.listEmails();
  return emails.at(-1)!.subject.match(/\d{6}/)![0];
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButtons(page, 'Sign in');
}

export async function requestCode(page: Page, email: string, buttonName = 'E-mail me a code') {
  await getField(page, 'E-mail').fill(email);
  await pressButtons(page, buttonName);
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}

export async function signUp(page: Page, email: string) {
  await pressButtons(page, 'Create an account');
  await page.getByRole('heading', { name: 'Create an account' }).waitFor();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await pressButtons(page, 'Create account');
}

/** Signs up and completes steps 1 and 2. Without coordinates, the pin is the device's location. */
export async function signUpWithHousehold(
  page: Page,
  { displayName = 'Maya', name = 'The Lindqvists', coordinates = '' } = {},
) {
  await signUp(page, `${displayName.toLowerCase()}@example.com`);
  await submitField(page, 'Display name', displayName);
  await submitField(page, 'Household name', name);
  if (coordinates) {
    await pressButtons(page, 'Paste coordinates');
    await submitField(page, 'Coordinates or Plus Code', coordinates);
  } else {
    await pressButtons(page, 'Use my location');
  }
  await pressButtons(page, 'Continue');
  await page.getByLabel('Step 3 of 3').waitFor();
}

export function panMap(page: Page) {
  const map = page.getByTestId('map');
  return map.dragTo(map, {
    sourcePosition: { x: 100, y: 100 },
    targetPosition: { x: 108, y: 156 },
  });
}
