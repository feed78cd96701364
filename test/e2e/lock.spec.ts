import { expect, type Page } from '@playwright/test';

import { LIFECYCLE_EVENT_NAME } from '@/dev/simulation';

import { getButton, test } from './support/test';

const PASSCODE = '1234';

async function enterPasscode(page: Page, heading: string) {
  await page.getByRole('heading', { name: heading }).waitFor();
  for (const digit of PASSCODE) await getButton(page, digit).click();
}

async function leaveAndReturn(page: Page) {
  await page.evaluate((eventName) => {
    for (const detail of ['background', 'active']) window.dispatchEvent(new CustomEvent(eventName, { detail }));
  }, LIFECYCLE_EVENT_NAME);
  await page.getByRole('heading', { name: 'Enter your passcode' }).waitFor();
}

/** Keeps a toast from expiring on a slow machine, by dropping every timeout of a second or more. */
function disableLongTimeouts(page: Page) {
  return page.evaluate(() => {
    const scheduleTimeout = window.setTimeout;
    const scheduleShortTimeout = (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
      delayMs < 1000 ? scheduleTimeout(handler, delayMs, ...handlerArguments) : 0;
    Object.assign(window, { setTimeout: scheduleShortTimeout });
  });
}

async function enableLock(page: Page) {
  await page.getByRole('switch', { name: 'App lock' }).click();
  await getButton(page, 'Set a passcode').click();
  await enterPasscode(page, 'Choose a new passcode');
  await enterPasscode(page, 'Enter it once more');
  await page.getByRole('switch', { name: 'App lock', checked: true, includeHidden: true }).waitFor();
  await expect(page).toHaveURL('/settings');
}

test.beforeEach(({ page }) => page.goto('/settings?sample=empty'));

test('the lock covers an open sheet and a toast', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('biometricsEnrolled', 'true'));
  await disableLongTimeouts(page);
  await enableLock(page);
  await expect(page.getByRole('dialog').or(page.getByRole('alert'))).toHaveCount(2);
  await leaveAndReturn(page);
  const screenshotOverSheetAndToast = await page.screenshot();
  await expect(page.getByText('Unlock with a fingerprint?')).toBeAttached();
  await expect(page.getByText('App lock is on')).toBeAttached();
  await expect(page.getByRole('dialog').or(page.getByRole('alert'))).toHaveCount(0);

  await page.reload();
  await page.getByRole('heading', { name: 'Enter your passcode' }).waitFor();
  await expect.poll(async () => screenshotOverSheetAndToast.equals(await page.screenshot())).toBe(true);
});

test('a hardware keyboard types the passcode', async ({ page }) => {
  await enableLock(page);
  await leaveAndReturn(page);
  await page.keyboard.type(PASSCODE);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an autofocused field takes no input under the lock', async ({ page }) => {
  await enableLock(page);
  await page.goto('/settings/report-name');
  const nameField = page.getByRole('textbox', { name: 'Shop or family name', includeHidden: true });
  await nameField.waitFor({ state: 'attached' });
  await page.keyboard.type('abc');
  await enterPasscode(page, 'Enter your passcode');
  await expect(page.getByRole('heading', { name: 'Name on reports' })).toBeVisible();
  await expect(nameField).toHaveValue('');
});
