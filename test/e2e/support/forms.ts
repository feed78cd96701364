import { expect, type Page } from '@playwright/test';

import { getButton } from './test';

/** Fills the text input of the screen on top. */
export function fillInput(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a form's save button, and waits until the form has closed. */
export async function saveForm(page: Page, buttonName = 'Save') {
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
}
