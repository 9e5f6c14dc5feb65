import { expect, type Page, type Request } from '@playwright/test';

function isCodeOrApiRequest(request: Request): boolean {
  return request.resourceType() === 'script' || new URL(request.url()).pathname.startsWith('/api/');
}

/** Starts the app once. The returned function opens a link without a reload, and waits for its content. */
export async function createScreenOpener(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => isCodeOrApiRequest(request) && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isLoading() {
    // A frame lets React commit the last response, which may start another request.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const indicatorCount = await page.locator('[role=progressbar][aria-label=Loading]:visible').count();
    return indicatorCount > 0 || pendingRequests.size > 0;
  }

  // Decoding video would cost more CPU than all the screens together.
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = () => Promise.resolve();
  });
  await page.goto('/policies');
  await page.getByRole('main').waitFor();

  return async function openScreen(link: string): Promise<void> {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, link);
    await expect.poll(isLoading, { message: `${link} finishes loading`, intervals: [25] }).toBe(false);
  };
}
