import { expect } from '@playwright/test';
import { createGroup } from '../../dev/demo/apiUsers';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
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

test('the wind card uncovers the position of a map that does not follow it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ frame: 'smallPhone' });
  await expect(phone.page.getByRole('button', { name: 'Mark here' })).toBeEnabled();
  await phone.map.moveCamera(projectCoordinate(DEMO_CENTER, 0, 700), 13.5);

  await openTool(phone, 'Wind');
  await phone.map.waitUntilIdle();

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

test('in landscape under an alert banner, every wind direction shows without scrolling', async ({
  createAccount,
  openPhone,
}) => {
  const hunter = await createAccount('Alex');
  await createGroup('Elk camp', hunter, []);
  const phone = await openPhone({ frame: 'smallPhone', email: hunter.email });
  await phone.page.getByRole('button', { name: 'SOS', exact: true }).waitFor();
  await openTool(phone, 'Wind');
  await phone.page.evaluate(() => window.preview.stores.sos.getState().sendSos());

  await phone.page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect(phone.page.getByText('Your SOS')).toBeVisible();
  await expect(phone.page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('a scrolled chip row keeps Hide in view, and returns to a poor accuracy', async ({
  createAccount,
  openPhone,
}) => {
  const hunter = await createAccount('Alex');
  await createGroup('Elk camp', hunter, [await createAccount('Jo')]);
  const phone = await openPhone({ frame: 'smallPhone', fontScale: 1.3, email: hunter.email });
  const { page } = phone;
  await phone.pressButton('Show more status');
  await expect(page.getByText(/of 1 visible/)).not.toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /Hide my location/ })).toBeInViewport({ ratio: 1 });

  await page.evaluate(() => window.preview.gps.configure({ accuracyM: 80 }));

  await expect(page.getByText('±262 ft')).toBeInViewport({ ratio: 1 });
});
