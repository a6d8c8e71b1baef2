import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

test.use({ serverOptions: { seed: 'street' }, viewport: { width: 1280, height: 900 } });

test.beforeEach(({ page, server }) => page.goto(`/?apiUrl=${server.url}`));

function getDevice(page: Page, deviceId: number) {
  return page.getByTitle(`Phone ${deviceId}`).contentFrame();
}

function selectLogin(page: Page, email: string, deviceId: number) {
  return page
    .getByRole('group', { name: email })
    .getByRole('button', { name: `Use on phone ${deviceId}` })
    .click();
}

test('test logins sign two users in side by side', async ({ page }) => {
  await selectLogin(page, 'maya@example.com', 1);
  await selectLogin(page, 'ada@example.com', 2);

  await expect(getDevice(page, 1).getByRole('heading', { name: 'Maya' })).toBeVisible();
  await expect(getDevice(page, 2).getByRole('heading', { name: 'Ada' })).toBeVisible();
});

test('a test login replaces the signed-in user', async ({ page }) => {
  await selectLogin(page, 'maya@example.com', 1);
  await getDevice(page, 1).getByRole('heading', { name: 'Maya' }).waitFor();

  await selectLogin(page, 'ada@example.com', 1);

  await expect(getDevice(page, 1).getByRole('heading', { name: 'Ada' })).toBeVisible();
});

test('an e-mail code appears beside the devices', async ({ page }) => {
  await getDevice(page, 1).getByRole('textbox', { name: 'E-mail' }).fill('new@example.com');

  await getDevice(page, 1).getByRole('button', { name: 'E-mail me a code' }).click();

  await expect(page.getByText(/\d{6} is your Yardlight code/)).toBeVisible();
});
