import type { Page } from '@playwright/test';
import { createTestAccount, createTestHousehold, createTestMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getField, pressButtons, submitField } from '../support/controls';
import { test, updateDeviceSettings } from '../support/fixtures';
import { expectHome } from '../support/home';
import { openHousehold } from '../support/navigation';
import {
  panMap,
  readEmailCode,
  requestCode,
  selectMode,
  signIn,
  signUp,
} from '../support/onboarding';

const CIRCLE_LINK = 'yardlight://join/circle/K7MQ4XPD';

async function captureOnText(page: Page, text: string, name: string) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

test('sign in and sign up', async ({ server, openDevice }) => {
  const { email } = await createTestAccount(server, 'Maya');
  const page = await openDevice();
  await captureOnText(page, 'New here?', 'sign-in');
  await pressButtons(page, 'Sign in');
  await captureOnText(page, 'Enter your password', 'sign-in-blank');
  await signIn(page, email, 'wrong password');
  await captureOnText(page, 'Incorrect e-mail', 'sign-in-error');
  await signUp(page, email);
  await captureOnText(page, 'Go to sign in', 'sign-up-taken');
});

test('expired session with an invitation', async ({ server, openDevice }) => {
  const maya = await createTestAccount(server, 'Maya');
  const page = await openDevice(maya, { link: 'yardlight://join/household/R4T9WB' });
  await captureOnText(page, 'We filled in the code', 'onboarding-invited');
  await maya.api.logOut(maya.token);
  await captureOnText(page, 'You’ve been signed out', 'sign-in-expired');
});

test('e-mail code and new password', async ({ server, openDevice }) => {
  const { email } = await createTestAccount(server, 'Maya');
  const page = await openDevice();
  await requestCode(page, email);
  await getField(page, '6-digit code').fill('481');
  await captureScreen(page, 'email-code');
  await getField(page, '6-digit code').fill('000000');
  await captureOnText(page, 'Incorrect code', 'email-code-incorrect');
  await getField(page, '6-digit code').fill(await readEmailCode(server));
  await captureOnText(page, 'Set a new password', 'new-password');
  await submitField(page, 'New password', 'short');
  await captureOnText(page, 'Use at least', 'new-password-invalid');
});

test('first snapshot', async ({ server, openDevice }) => {
  const { email } = await createTestAccount(server, 'Maya');
  const page = await openDevice();
  await page.route('**/sync*', () => {});
  await signIn(page, email);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'loading');
  await updateDeviceSettings(page, { airplaneMode: true });
  await captureOnText(page, 'No connection', 'loading-error');
});

test('onboarding steps', async ({ openDevice }) => {
  const page = await openDevice();
  await signUp(page, 'maya@example.com');
  await captureOnText(page, 'What’s your name?', 'onboarding-name');
  await submitField(page, 'Display name', 'Maya');
  await captureOnText(page, 'Create a household', 'onboarding-household');
  await submitField(page, 'Household name', 'The Lindqvists');
  await pressButtons(page, 'Use my location');
  await captureOnText(page, 'Pin at', 'onboarding-pin');
  await pressButtons(page, 'Continue');
  await selectMode(page, 'Join a circle');
  await submitField(page, 'Circle code', 'K7MQ 4XPD');
  await captureOnText(page, 'We couldn’t find that code', 'onboarding-circle');
  await updateDeviceSettings(page, { airplaneMode: true });
  await pressButtons(page, 'Join circle');
  await captureOnText(page, 'No connection', 'onboarding-offline');
  await pressButtons(page, 'Sign out');
  await captureOnText(page, 'Sign out?', 'onboarding-sign-out');
});

test('home pin states', async ({ server, openDevice }) => {
  const maya = await createTestAccount(server, 'Maya');
  const page = await openDevice(maya, { settings: { location: 'denied' } });
  await submitField(page, 'Household name', 'The Lindqvists');
  await captureOnText(page, 'To place the pin', 'pin-unplaced');
  await pressButtons(page, 'Use my location');
  await captureOnText(page, 'Location is off', 'pin-denied');
  await panMap(page);
  await captureOnText(page, 'Zoom in until', 'pin-coarse');
  await updateDeviceSettings(page, { location: 'approximate' });
  await pressButtons(page, 'Use my location');
  await captureOnText(page, 'only approximate', 'pin-approximate');
  await pressButtons(page, 'Paste coordinates');
  await submitField(page, 'Coordinates or Plus Code', 'G9F5+6G Portland');
  await captureOnText(page, 'short Plus Code', 'pin-paste');
});

test('invitation sheet and adding a circle', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server), { link: CIRCLE_LINK });
  await captureOnText(page, 'Join this circle?', 'invitation-circle');
  await pressButtons(page, 'Not now');
  await expectHome(page, 'Maya');
  await pressButtons(page, 'Enter a code');
  await captureOnText(page, 'Add a circle', 'add-circle');
  await submitField(page, 'Circle code', 'K7MQ 4XPD');
  await captureOnText(page, 'We couldn’t find that code', 'add-circle-error');
});

test('own invitation', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya, { link: maya.household.inviteUrl });
  await captureOnText(page, 'You’re already in', 'invitation-own');
});

test('household editor as admin', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server), {
    link: 'yardlight://join/household/R4T9WB',
  });
  await captureOnText(page, 'You already have a household', 'invitation-household');
  await pressButtons(page, 'Got it');
  await openHousehold(page, /Name and home pin/);
  await captureOnText(page, 'Pin at', 'household-editor-admin');
  await panMap(page);
  await pressButtons(page, 'Back');
  await captureOnText(page, 'Discard your changes?', 'household-editor-discard');
});

test('household editor as member, then removal', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const sam = await createTestMember(maya);
  const page = await openDevice(sam);
  await openHousehold(page, /Household name/);
  await captureOnText(page, 'Only your household’s admin', 'household-editor-member');
  await maya.api.removeMember(maya.household.id, sam.userId);
  await captureOnText(page, 'The admin removed you', 'onboarding-removed');
});

test('unreadable storage', async ({ openDevice }) => {
  const page = await openDevice();
  await page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      if (key.includes('/storage/')) {
        throw new Error(`getItem failed for key ${key}`);
      }
      return null;
    };
    window.reportError = () => {};
  });
  await page.reload();
  await page.getByText('We can’t open your saved data yet').waitFor();
  await captureScreen(page, 'restoring-error');
});
