import type { Page } from '@playwright/test';
import { getField, pressButtons, submitField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getDogCard, getStatusCard } from '../support/home';
import { selectMode, signUpWithHousehold } from '../support/onboarding';

async function addDog(page: Page, name: string, reactivity: 'low' | 'high') {
  await pressButtons(page, 'Add a dog');
  await getField(page, 'Name').fill(name);
  await page.getByLabel('Reactivity').selectOption(reactivity);
  await pressButtons(page, 'Save');
}

async function shareCircleInvitation(page: Page) {
  await page.getByRole('tab', { name: 'Circle' }).click();
  await pressButtons(page, 'Share code');
  await page.getByRole('tab', { name: 'Home' }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('two new households share a circle, and one is warned about the other’s dog', async ({
  openDevice,
}) => {
  const adaPage = await openDevice();
  await signUpWithHousehold(adaPage, { displayName: 'Ada', name: 'The Okafors' });
  await submitField(adaPage, 'Circle name', 'Alder Street');
  await addDog(adaPage, 'Rex', 'high');
  const invitation = await shareCircleInvitation(adaPage);

  const mayaPage = await openDevice();
  await signUpWithHousehold(mayaPage, { coordinates: '45.5231, -122.6412' });
  await selectMode(mayaPage, 'Join a circle');
  await submitField(mayaPage, 'Circle code', invitation);
  await addDog(mayaPage, 'Biscuit', 'low');
  await pressButtons(mayaPage, 'Skip');

  await pressButtons(adaPage, 'Let out Rex');
  await expect(getStatusCard(mayaPage)).toContainText('Rex');
  await pressButtons(mayaPage, 'Let out Biscuit');

  const conflictSheet = mayaPage.getByRole('dialog', { name: 'Rex is outside right now' });
  await expect(conflictSheet).toContainText('The Okafors · under 100 m');
  await expect(getDogCard(mayaPage, 'Biscuit')).toContainText('Inside');
});
