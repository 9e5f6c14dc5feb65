import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** `runOnly` lists axe's tags or rule ids. */
export async function findViolations(page: Page, runOnly = WCAG_AA_TAGS) {
  // Compiling axe costs more than running it, so each document gets it once, as the global `axe`.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ runOnly, resultTypes: ['violations'], preload: false })).violations,
    runOnly,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
}

/** Fails on each WCAG 2.2 AA violation that axe finds. It does not wait, so first wait for the screen's content. */
export async function expectAccessible(page: Page): Promise<void> {
  expect(await findViolations(page), `Accessibility violations on ${page.url()}`).toEqual([]);
}
