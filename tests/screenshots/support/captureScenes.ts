import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { findSeriousViolations, findSmallTargets } from '../../e2e/support/accessibility';
import type { Phone } from '../../e2e/support/Phone';
import type { Step } from './steps';
import { applyVariant, BASE_VARIANT, formatFileName, VARIANT_SETS } from './variants';

export interface Scene {
  /** `<screen>-<state>`. */
  name: `${string}-${string}`;
  /** They start from the previous scene. */
  steps: Step[];
  /** The default is `themes`. */
  variants?: keyof typeof VARIANT_SETS;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../artifacts/screenshots');
const SCENE_PATTERN = new RegExp(process.env.SCENES ?? '');
/** Covers the layout passes, and the 300 ms fade of tiles and labels. */
const SETTLE_DELAY_MS = 320;

/** Overlays reload with each fix, so under load a map is never idle: each source is awaited alone. */
async function waitUntilSettled({ page }: Phone): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(async () => {
    const waitUntil = async (isDone: () => unknown) => {
      while (!isDone()) {
        await new Promise(resolve => setTimeout(resolve, 20));
      }
    };
    for (const map of window.mountedMaps) {
      if (!map.getContainer().closest('[aria-hidden=true]')) {
        await waitUntil(() => !window.mountedMaps.includes(map) || map.getStyle());
        // A change of theme loads other sprites.
        await waitUntil(() => !map.style || map.style.imageManager.isLoaded());
        await Promise.all(
          Object.keys(map.getStyle()?.sources ?? {}).map(id =>
            waitUntil(() => !map.style?.getSource(id) || map.isSourceLoaded(id)),
          ),
        );
      }
    }
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Scrolls as a phone does when the keyboard opens, and returns the field's bottom edge. */
function revealFocusedField({ page }: Phone): Promise<number> {
  return page.locator('input:focus, textarea:focus').evaluate(field => {
    field.scrollIntoView({ block: 'nearest' });
    return Math.floor(field.getBoundingClientRect().bottom);
  });
}

async function captureScene(phone: Phone, { name, variants = 'themes' }: Scene): Promise<void> {
  const { page } = phone;
  for (const variant of VARIANT_SETS[variants]) {
    const fileName = formatFileName(name, variant);
    await applyVariant(phone, variant);
    await waitUntilSettled(phone);
    if (variant.keyboardHeightPx) {
      const keyboardTop = variant.frame.height - variant.keyboardHeightPx;
      expect.soft(await revealFocusedField(phone), fileName).toBeLessThanOrEqual(keyboardTop);
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    // The error boundary keeps a render error out of `phone.errors`.
    expect(await page.getByText('Something went wrong').count(), fileName).toBe(0);
    expect.soft(await findSmallTargets(page), fileName).toEqual([]);
    if (variant === BASE_VARIANT) {
      expect.soft(await findSeriousViolations(page), fileName).toEqual([]);
      // The roles and names, in the order that a screen reader follows.
      await writeFile(
        path.join(OUTPUT_DIRECTORY, `${name}.yml`),
        await page.locator('body').ariaSnapshot(),
      );
    }
  }
  await applyVariant(phone, BASE_VARIANT);
  await waitUntilSettled(phone);
}

/** Enters every scene in order, and captures and audits those whose name matches `SCENES`. */
export async function captureScenes(phone: Phone, scenes: Scene[]): Promise<void> {
  for (const scene of scenes) {
    for (const runStep of scene.steps) {
      await runStep(phone);
    }
    if (SCENE_PATTERN.test(scene.name)) {
      await captureScene(phone, scene);
    }
  }
}
