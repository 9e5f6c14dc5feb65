import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Saves the console's open form and waits for its confirmation. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}
