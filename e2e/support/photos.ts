import type { Page } from '@playwright/test';

/** Picks files named .jpg from the library, through the screen's photo button. */
export async function pickPhotos(page: Page, contents: Buffer[]): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByText('Choose from library').click(),
  ]);
  await fileChooser.setFiles(
    contents.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
  );
  // The sheet closes once the photos are in the draft.
  await page.getByText('Choose from library').waitFor({ state: 'hidden' });
}
