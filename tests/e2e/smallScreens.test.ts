import { expect } from '@playwright/test';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { test } from './support/fixtures';
import { openTool } from './support/huntSteps';
import type { Phone } from './support/Phone';

const LANDSCAPE_VIEWPORT = { width: 640, height: 360 };

function isPositionUncovered({ page }: Phone) {
  return page.evaluate(({ lat, lon }) => {
    const map = window.mountedMaps[0]!;
    const { x, y } = map.project([lon, lat]);
    const { left, top } = map.getCanvas().getBoundingClientRect();
    return document.elementFromPoint(left + x, top + y) === map.getCanvas();
  }, DEMO_CENTER);
}

test('at 130% text on a small phone, the wind card leaves the position uncovered', async ({
  openPhone,
}) => {
  const phone = await openPhone({ frame: 'smallPhone', fontScale: 1.3 });

  await openTool(phone, 'Wind');

  await expect.poll(() => isPositionUncovered(phone)).toBe(true);
});

test('in landscape, the whole wind dial shows without scrolling', async ({ openPhone }) => {
  const phone = await openPhone({ frame: 'smallPhone' });
  await openTool(phone, 'Wind');

  await phone.page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect(phone.page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('a rotation leaves the Tools sheet open', async ({ openPhone }) => {
  const phone = await openPhone({ frame: 'smallPhone' });
  await phone.pressButton('Tools');

  await phone.page.setViewportSize(LANDSCAPE_VIEWPORT);
  await phone.map.waitUntilIdle();

  await expect(phone.page.getByRole('button', { name: 'Ruler' })).toBeVisible();
});
