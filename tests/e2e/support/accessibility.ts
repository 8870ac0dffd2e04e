import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { TOUCH_TARGET_SIZE } from '../../../src/styles/theme';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(role => `[role=${role}]`),
].join();

/** A phone detaches a closed tab; the browser build leaves it in the page, under the open one. */
const COVERED_SCREEN_SELECTOR = '[aria-hidden=true]:has(h1, canvas)';

/** Describes each axe violation of serious or critical impact. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const { violations } = await page.evaluate(
    exclude => window.axe!.run({ exclude }, { resultTypes: ['violations'] }),
    COVERED_SCREEN_SELECTOR,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Describes each visible control that is narrower or shorter than `TOUCH_TARGET_SIZE`. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .flatMap(element => {
          const { width, height } = element.getBoundingClientRect();
          const name = element.ariaLabel ?? element.textContent;
          return Math.round(Math.min(width, height)) < minSize
            ? [`${name}: ${width} × ${height}`]
            : [];
        }),
    TOUCH_TARGET_SIZE,
  );
}
