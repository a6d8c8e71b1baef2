import type { Page } from '@playwright/test';
import {
  createLinkedNeighbors,
  createTestCircle,
  createTestHousehold,
  logInAccount,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { openSchedule } from '../support/navigation';
import { createTestPlan, setStartTime } from '../support/plans';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Close' }).click();
}

test.describe('street', () => {
  test.use({ serverOptions: { seed: 'street' } });

  test('schedule', async ({ server, openDevice }) => {
    const page = await openSchedule(
      await openDevice(await logInAccount(server, 'maya@example.com')),
    );
    await captureScreen(page, 'schedule');
    await captureSheet(page, 'Find a time', 'schedule-find-time');
    await captureSheet(page, /^Rex, 8/, 'schedule-neighbor-plan');
    await captureSheet(page, 'Go to a date', 'schedule-calendar');

    await page.getByRole('button', { name: /^Biscuit, 8/ }).click();
    await captureScreen(page, 'plan-editor-overlap');
    await captureSheet(page, 'Save plan', 'plan-editor-confirm');
    await captureSheet(page, 'Delete plan', 'plan-editor-delete');
  });
});

test.describe('full', () => {
  test.use({ serverOptions: { seed: 'full' } });

  test('schedule', async ({ server, openDevice }) => {
    const account = await logInAccount(server, 'maya@example.com');
    const page = await openSchedule(
      await openDevice(account, { settings: { uses24HourClock: false } }),
    );
    await captureScreen(page, 'schedule-full');
    await captureSheet(page, /^Murphy.* more, 7:50/, 'schedule-crowd');
    await page.getByRole('button', { name: 'Add a plan' }).click();
    await captureScreen(page, 'plan-editor-full');
  });
});

test.describe('travelling', () => {
  test.use({ timezoneId: 'Europe/Stockholm' });

  test('schedule offline, with short plans and one from the day before', async ({
    server,
    openDevice,
  }) => {
    const { maya, ada } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
    await createTestPlan(ada, 'Rex', { startTime: '23:50', durationMin: 30, repeat: 'weekdays' });
    await createTestPlan(maya, 'Biscuit', { startTime: '00:10', durationMin: 5 });
    await createTestPlan(maya, 'Olive', { startTime: '00:10', durationMin: 5 });
    await createTestPlan(maya, 'Biscuit', { startTime: '00:40', durationMin: 5 });
    await createTestPlan(maya, 'Olive', { startTime: '00:45', durationMin: 5 });
    const page = await openSchedule(
      await openDevice(maya, { settings: { uses24HourClock: false } }),
    );
    await page.getByRole('radio', { name: 'Saturday, January 9' }).click();
    await updateDeviceSettings(page, { airplaneMode: true });
    await captureScreen(page, 'schedule-offline');
  });
});

test('empty schedule and plan editor errors', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server, { dogNames: [] });
  await createTestCircle(maya);
  const page = await openSchedule(await openDevice(maya));
  await captureScreen(page, 'schedule-no-dogs');

  maya.dogs.Biscuit = await maya.api.createDog({ name: 'Biscuit', reactivity: 'low' });
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await captureScreen(page, 'schedule-no-plans');

  const plan = await createTestPlan(maya, 'Biscuit', {
    startTime: '17:30',
    repeat: 'none',
    date: '2027-01-08',
  });
  await expect(page.getByText('Next at 17:30')).toBeVisible();
  await captureScreen(page, 'schedule-later-plan');

  await page.getByRole('button', { name: /^Biscuit, 17/ }).click();
  await setStartTime(page, '06:00');
  await maya.api.updateUser({ notifyPlans: false });
  await maya.api.deletePlan(plan.id);
  await expect(page.getByText('Someone at home removed this plan')).toBeVisible();
  await captureScreen(page, 'plan-editor-errors');
});
