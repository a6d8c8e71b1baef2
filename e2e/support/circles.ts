import type { Page } from '@playwright/test';
import { createTestCircle, createTestHousehold } from './accounts';
import type { DevServer } from './devServer';
import { pressButtons } from './householdScreens';

/** Maya organizes Alder Street. Ada (Rex) joined it before Jo (Moose). There are no trigger links. */
export async function createThreeHouseholds(server: DevServer) {
  const maya = await createTestHousehold(server);
  const ada = await createTestHousehold(server, {
    displayName: 'Ada',
    name: 'The Okafors',
    dogNames: ['Rex'],
    distanceM: 50,
  });
  const jo = await createTestHousehold(server, {
    displayName: 'Jo',
    name: 'Corner House',
    dogNames: ['Moose'],
    distanceM: 400,
  });
  return { maya, ada, jo, circle: await createTestCircle(maya, ada, jo) };
}

export async function openCircleTab(page: Page) {
  await page.getByRole('tab', { name: 'Circle' }).click();
  return page;
}

export async function openThread(page: Page) {
  await pressButtons(page, /^Messages/);
  return page;
}
