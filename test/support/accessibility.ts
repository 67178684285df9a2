import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs axe with `rules`, or with all of them. */
export async function listSeriousViolations(page: Page, rules?: string[]) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axeSource);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], runOnly });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.slice(0, 2).map(({ html, failureSummary }) => `${id}: ${html.slice(-120)} ${failureSummary}`),
      );
  }, rules);
}

/** Lists the text that ends beyond the window, outside any container that scrolls or pans sideways. */
export function listOverflowingText(page: Page) {
  return page.evaluate(() => {
    function isInSidewaysScroller(element) {
      if (!element) return false;
      const isScroller =
        getComputedStyle(element).overflowX === 'auto' || element.matches('.leaflet-container');
      return isScroller || isInSidewaysScroller(element.parentElement);
    }
    return [...document.querySelectorAll('div[dir], h1, h2, input')]
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth + 1 && !isInSidewaysScroller(element),
      )
      .map((element) => element.textContent);
  });
}
