import type { Point, Polygon } from 'geojson';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { getBearingDeg, getDistanceM, projectCoordinate } from '../../src/utils/geodesy';
import { fromLonLat } from '../../src/utils/geoJson';
import { expect, test as baseTest } from './support/fixtures';
import {
  advanceToHour,
  expectText,
  fillField,
  openTool,
  runStep,
  selectOption,
} from './support/huntSteps';
import type { Phone } from './support/Phone';

/** East of true north, at the demo's center. */
const DECLINATION_DEG = 10;

/** A subscriber's phone with the network off. */
const test = baseTest.extend<{ phone: Phone }>({
  async phone({ openPhone }, provide) {
    const phone = await openPhone();
    await phone.map.waitUntilIdle();
    await phone.setOnline(false);
    await provide(phone);
  },
});

function pointPhone({ page }: Phone, magneticHeadingDeg: number) {
  return page.evaluate(
    value => window.preview.services.compass.emitHeading(value),
    magneticHeadingDeg,
  );
}

function getMapBearingDeg({ page }: Phone) {
  return page.evaluate(() => window.mountedMaps.at(-1)!.getBearing());
}

async function getConeBearingDeg({ map }: Phone) {
  const vertices = (await map.getRenderedFeatures('scent-cone'))
    .filter(({ geometry }) => geometry.type === 'Polygon')
    .flatMap(({ geometry }) => (geometry as Polygon).coordinates.flat());
  const getMean = (axis: number) =>
    vertices.reduce((sum, vertex) => sum + vertex[axis]!, 0) / vertices.length;
  return getBearingDeg(DEMO_CENTER, fromLonLat([getMean(0), getMean(1)]));
}

test('offline, the map turns with the compass and back to north', async ({ phone }) => {
  await runStep('heading up', [phone], async () => {
    await pointPhone(phone, 80);
    await phone.pressButton('Turn the map with me');
    await expect.poll(() => getMapBearingDeg(phone)).toBeCloseTo(80 + DECLINATION_DEG, -0.5);
  });

  await phone.pressButton('Turn the map to north');

  await expect.poll(() => getMapBearingDeg(phone)).toBeCloseTo(0);
});

test('offline, a point is projected from the compass in magnetic bearings', async ({ phone }) => {
  await runStep('take the bearing', [phone], async () => {
    await phone.openTab('Settings');
    await selectOption(phone, 'Magnetic');
    await phone.openTab('Map');
    await openTool(phone, 'Project a point');
    await pointPhone(phone, 40);
    await phone.pressButton(/^Use compass: 40°\sM/);
    await fillField(phone, 'Range (yards)', '220');
  });

  await runStep('mark the spot', [phone], async () => {
    await phone.pressButton('Mark the spot');
    await phone.pressButton('Save');
    await expectText(phone, /220\syd · 40°\sM/);
  });

  const [pin] = await phone.map.getRenderedFeatures('points');
  const position = fromLonLat((pin!.geometry as Point).coordinates as [number, number]);
  const expected = projectCoordinate(DEMO_CENTER, 40 + DECLINATION_DEG, 201);
  expect(getDistanceM(position, expected)).toBeLessThan(6);
});

test('offline, range rings are drawn with their ranges', async ({ phone }) => {
  await runStep('range rings', [phone], async () => {
    await openTool(phone, 'Range rings');
    await expect
      .poll(async () =>
        (await phone.map.getRenderedFeatures('range-ring-labels')).map(
          ({ properties }) => properties.label,
        ),
      )
      .toContainEqual(expect.stringMatching(/^300\syd$/));
  });
});

test('offline, a north wind draws the cone south and marks the stand that suits it', async ({
  phone,
}) => {
  await phone.pressButton('Mark here');
  await selectOption(phone, 'Stand');
  await phone.page.getByRole('checkbox', { name: 'N', exact: true }).click();
  await phone.pressButton('Save');

  await runStep('set the wind', [phone], async () => {
    await openTool(phone, 'Wind');
    await selectOption(phone, 'north');
    await expect.poll(() => getConeBearingDeg(phone)).toBeCloseTo(180, -1.5);
  });

  await runStep('list the stands', [phone], async () => {
    await phone.openTab('Points');
    await expectText(phone, 'Stand · Good wind now');
  });
});

test('offline, the light chip counts down with the hunter’s offset', async ({ phone }) => {
  await advanceToHour(phone, 4);
  const chip = phone.page.getByRole('button', { name: /Your shooting light starts/ });
  const readStartMs = async () =>
    Date.parse(
      `2000-01-01 ${(await chip.getAttribute('aria-label'))!.split(' starts at ')[1]!.replace(/\s/, ' ')}`,
    );
  const sunriseMs = await readStartMs();

  await runStep('set the offset', [phone], async () => {
    await chip.click();
    await phone.pressButton('Starts: 5 minutes more');
    await expectText(phone, '5 min before sunrise');
  });
  await phone.pressButton('Back');

  await expect.poll(readStartMs).toBe(sunriseMs - 5 * 60_000);
});

test('offline, a recorded climb has an elevation profile', async ({ phone }) => {
  const fixes = Array.from({ length: 400 }, (_, index) => ({
    ...projectCoordinate(DEMO_CENTER, 30 + index / 20, index * 1.25),
    elevationM: 2400 + index / 4,
    offsetMs: index * 1000,
  }));
  await phone.pressButton('Record track');
  await phone.pressButton('Start recording');
  await phone.page.evaluate(value => window.preview.gps.playFixes(value), fixes);
  await phone.skipTime(fixes.length * 1000);
  await phone.pressButton('Stop and save');
  await phone.pressButton('Save');

  await runStep('open the track', [phone], async () => {
    await phone.openTab('Routes & Tracks');
    await selectOption(phone, 'Tracks');
    await phone.pressButton(/^Track \d/);
    await expect(
      phone.page.getByRole('img', { name: /^Elevation from 7,[89]\d\d\sft to 8,[12]\d\d\sft$/ }),
    ).toBeVisible();
  });
});
