import { expect } from '@playwright/test';

import { getButton, getVisibleText, test } from './support/test';

test('downloads a backup, and restores it under another name into a reset app', async ({ page }, testInfo) => {
  const accountRow = page.getByRole('button', { name: /Shop till/ });
  await page.goto('/accounts?sample=shop');
  const expectedRowText = (await accountRow.textContent())!;

  await page.goto('/backup');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save to phone').click()]);
  expect(download.suggestedFilename()).toBe('Sarjam-2027-01-08.sarjam');
  const backupPath = testInfo.outputPath('backup.bin');
  await download.saveAs(backupPath);
  await expect(getVisibleText(page, 'Backup saved')).toBeVisible();

  await page.goto('/backup?sample=empty');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose backup file').click(),
  ]);
  await chooser.setFiles(backupPath);
  await getButton(page, 'Restore backup').click();
  await expect(getVisibleText(page, 'Your books are restored')).toBeVisible();

  await page.goto('/accounts');
  await expect(accountRow).toHaveText(expectedRowText);
});
