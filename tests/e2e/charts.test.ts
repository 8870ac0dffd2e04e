import sharp from 'sharp';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const PLACEHOLDER_RGB = [0xc9, 0xce, 0xd0];
/** A part of the map that no control covers. */
const CLEAR_AREA = { x: 0, y: 280, width: 300, height: 380 };
const INSIDE = projectCoordinate(DEMO_CENTER, 225, 1200);
const OUTSIDE = projectCoordinate(DEMO_CENTER, 0, 12_000);

async function downloadChart(phone: Phone) {
  await phone.map.moveCamera(DEMO_CENTER, 13);
  await phone.pressButton('Map layers');
  await phone.pressButton(/^Offline charts/);
  await phone.pressButton('Download a chart');
  const slider = phone.page.getByTestId('zoom-range');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.66, y: height / 2 } });
  await phone.pressButton('Download');
  await expect(phone.page.getByText(/^Ready offline/)).toBeVisible({ timeout: 120_000 });
  await expect(phone.page.getByText(/Zoom\s10–14/)).toBeVisible();
  await phone.pressButton('Back');
}

async function measurePixels(phone: Phone) {
  const screenshot = await phone.page.screenshot({ clip: CLEAR_AREA });
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const colors = new Set<number>();
  let placeholderCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    colors.add(pixels.readUIntBE(offset, 3));
    placeholderCount += Number(
      PLACEHOLDER_RGB.every((value, channel) => pixels[offset + channel] === value),
    );
  }
  return { colorCount: colors.size, placeholderShare: placeholderCount / (pixels.length / 3) };
}

async function expectChartPixels(phone: Phone) {
  await expect(async () => {
    const { colorCount, placeholderShare } = await measurePixels(phone);
    expect(placeholderShare).toBeLessThan(0.005);
    expect(colorCount).toBeGreaterThan(1000);
  }).toPass({ timeout: 30_000 });
}

async function expectPinAndLabel(phone: Phone) {
  await phone.map.waitUntilIdle();
  for (const overlayId of ['points', 'point-labels']) {
    await expect
      .poll(() => phone.map.getRenderedFeatures(overlayId))
      .toMatchObject([{ properties: { label: 'Bob’s stand' } }]);
  }
}

test('acceptance 6: after a cold start offline, a region is drawn and its surroundings are grey', async ({
  openPhone,
  getTileRequests,
}) => {
  const phone = await openPhone();
  await downloadChart(phone);
  await phone.setOnline(false);
  await phone.map.waitUntilIdle();
  const requestCount = getTileRequests().length;
  await phone.restartApp();
  await phone.map.waitUntilIdle();

  // The region's zooms 13 and 14, and 14 enlarged.
  for (const [center, zoom] of [
    [DEMO_CENTER, 12.4],
    [INSIDE, 13],
    [INSIDE, 17],
  ] as const) {
    await phone.map.moveCamera(center, zoom);
    await expectChartPixels(phone);
  }
  await phone.map.moveCamera(OUTSIDE, 13);

  await expect.poll(async () => (await measurePixels(phone)).placeholderShare).toBeGreaterThan(0.9);
  expect(getTileRequests()).toHaveLength(requestCount);
});

test('online, tiles are requested outside a region and not inside it', async ({
  openPhone,
  getTileRequests,
}) => {
  const phone = await openPhone();
  await downloadChart(phone);
  await phone.map.waitUntilIdle();
  const requestCount = getTileRequests().length;
  await phone.restartApp();
  await phone.map.waitUntilIdle();

  await phone.map.moveCamera(INSIDE, 14);
  await expectChartPixels(phone);
  expect(getTileRequests()).toHaveLength(requestCount);

  await phone.map.moveCamera(OUTSIDE, 14);
  await expect.poll(() => getTileRequests().length).toBeGreaterThan(requestCount);
});

test('a point added offline keeps its pin and label through changes of layer', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const localGlyphWarnings: string[] = [];
  phone.page.on(
    'console',
    message => /glyph/i.test(message.text()) && localGlyphWarnings.push(message.text()),
  );
  await phone.setOnline(false);
  await phone.map.moveCamera(DEMO_CENTER, 14);
  await phone.map.longPress(projectCoordinate(DEMO_CENTER, 0, 300));
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Bob’s stand');
  await phone.pressButton('Save');
  await expectPinAndLabel(phone);

  await phone.setOnline(true);
  for (const layer of [/^Satellite/, /^Topo/]) {
    await phone.pressButton('Map layers');
    await phone.page.getByRole('radio', { name: layer }).click();
    await expectPinAndLabel(phone);
  }
  // Unlike the phone, maplibre-gl falls back to local fonts, with a warning.
  expect(localGlyphWarnings).toEqual([]);
});
