import { expect, type Page } from '@playwright/test';

/** A tab paints its pressed state first, so the previous content is still there when the click returns. */
export async function selectTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}
