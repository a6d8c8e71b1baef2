import type { Page } from '@playwright/test';
import type { CreatePlanRequest } from '../../src/types/api';
import type { TestHousehold } from './accounts';

/** Daily at 08:00 for 15 minutes by default. */
export function createTestPlan(
  { api, dogs }: TestHousehold,
  dogName: string,
  overrides: Partial<CreatePlanRequest> = {},
) {
  return api.createPlan({
    dogId: dogs[dogName].id,
    startTime: '08:00',
    durationMin: 15,
    repeat: 'daily',
    ...overrides,
  });
}

export async function setStartTime(page: Page, time: string) {
  await page.getByRole('button', { name: /^Start \d/ }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('button', { name: 'Done' }).click();
}
