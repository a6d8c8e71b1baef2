import { createLinkedNeighbors } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openSchedule } from '../support/navigation';
import { createTestPlan, setStartTime } from '../support/plans';

test('acceptance 7: a plan that overlaps a trigger dog warns, and saves after a confirmation', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(ada, 'Rex', { startTime: '08:00', durationMin: 15 });
  const page = await openSchedule(await openDevice(maya));

  await page.getByRole('button', { name: 'Add a plan' }).click();
  await setStartTime(page, '08:10');
  await expect(page.getByText('Overlaps with Rex')).toBeVisible();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await page.getByRole('button', { name: 'Save anyway' }).click();

  await expect(page.getByRole('button', { name: 'Biscuit, 8:10–8:25, overlaps' })).toBeInViewport();
  await expect(page.getByText('Biscuit and Rex overlap')).toBeVisible();
});

test('a plan for two dogs reaches the neighbor as one plan each', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
  const page = await openSchedule(await openDevice(maya));
  const neighborPage = await openSchedule(await openDevice(ada));

  await page.getByRole('button', { name: 'Plan an outing' }).click();
  await page.getByRole('checkbox', { name: 'Olive' }).click();
  await page.getByLabel('Duration').selectOption({ label: '30 min' });
  await page.getByLabel('Repeat').selectOption({ label: 'Weekdays' });
  await page.getByRole('button', { name: 'Save plan' }).click();

  await neighborPage.getByRole('button', { name: 'Biscuit and Olive, 8:00–8:30' }).click();
  await neighborPage.getByRole('dialog').getByRole('button', { name: 'Olive' }).click();
  await expect(neighborPage.getByRole('dialog')).toContainText('Weekdays');
});

test('saving again after a lost response creates no duplicate', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
  const page = await openSchedule(await openDevice(maya));
  await page.route(
    '**/plans',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Add a plan' }).click();
  await page.getByRole('checkbox', { name: 'Olive' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('alert')).toContainText('No connection, try again');

  await setStartTime(page, '08:30');
  await page.getByRole('button', { name: 'Save plan' }).click();

  const blocks = page.getByTestId('timeline').getByRole('button');
  await expect(blocks).toHaveAccessibleName('Biscuit and Olive, 8:30–8:45');
  await blocks.click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('2 plans, 8:30–8:45');
});

test('the neighbor sees an edited plan', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(maya, 'Biscuit');
  const page = await openSchedule(await openDevice(maya));
  const neighborPage = await openSchedule(await openDevice(ada));

  await page.getByRole('button', { name: 'Biscuit, 8:00–8:15' }).click();
  await setStartTime(page, '08:40');
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(neighborPage.getByTestId('timeline').getByRole('button')).toHaveText([
    /Biscuit\s*8:40–8:55/,
  ]);
});

test('a deleted plan leaves both schedules', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(maya, 'Biscuit');
  const page = await openSchedule(await openDevice(maya));
  const neighborPage = await openSchedule(await openDevice(ada));
  await expect(neighborPage.getByRole('button', { name: 'Biscuit, 8:00–8:15' })).toBeVisible();

  await page.getByRole('button', { name: 'Biscuit, 8:00–8:15' }).click();
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await expect(neighborPage.getByText('Nothing planned today')).toBeVisible();
});

test('a daily plan warns about a one-time plan months ahead', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(ada, 'Rex', { repeat: 'none', date: '2027-06-01' });
  await createTestPlan(maya, 'Biscuit');
  const page = await openSchedule(await openDevice(maya));

  await page.getByRole('button', { name: 'Biscuit, 8:00–8:15' }).click();

  await expect(page.getByText('Planned 8:00–8:15 on Tue, Jun 1.')).toBeVisible();
});

test('the editor finds a clear time', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(ada, 'Rex');
  const page = await openSchedule(await openDevice(maya));

  await page.getByRole('button', { name: 'Add a plan' }).click();
  await page.getByRole('button', { name: 'Start at 8:20' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByRole('button', { name: 'Biscuit, 8:20–8:35', exact: true })).toBeVisible();
});

test('the overlap banner moves the plan to a clear time', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(maya, 'Biscuit', { durationMin: 20 });
  await createTestPlan(ada, 'Rex', { startTime: '08:10' });
  const page = await openSchedule(await openDevice(maya));

  await page.getByRole('button', { name: 'Find a time' }).click();
  await page.getByRole('button', { name: 'Start at 8:30' }).click();

  await expect(page.getByRole('button', { name: 'Biscuit, 8:30–8:50', exact: true })).toBeVisible();
  await expect(page.getByText('Biscuit and Rex overlap')).toBeHidden();
});

test('the timeline opens at the current time on each visit', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  await createTestPlan(maya, 'Biscuit', { startTime: '18:00' });
  const page = await openSchedule(await openDevice(maya));
  const block = page.getByRole('button', { name: 'Biscuit, 18:00–18:15' });
  await expect(page.getByText('Next at 18:00')).toBeVisible();
  await expect(block).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Home' }).click();

  await advanceClock(10 * 60);
  await openSchedule(page);

  await expect(block).toBeInViewport();
});

test('a plan for next week is in view after saving', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openSchedule(await openDevice(maya));
  await page
    .getByRole('radio', { name: 'Saturday' })
    .dragTo(page.getByRole('radio', { name: 'Tuesday' }), { steps: 10 });

  await page.getByRole('button', { name: 'Add a plan' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByRole('radio', { name: 'Friday, January 15' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Biscuit, 8:00–8:15' })).toBeInViewport();
});
