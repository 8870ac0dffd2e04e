import type { Point } from 'geojson';
import { createGroup } from '../../dev/demo/apiUsers';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { type Coordinate, getDistanceM, projectCoordinate } from '../../src/utils/geodesy';
import { fromLonLat } from '../../src/utils/geoJson';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const STAND = projectCoordinate(DEMO_CENTER, 0, 600);
/** Two pixels at the zoom that the test uses. */
const TOLERANCE_M = 12;

async function getMarkerDistanceM(phone: Phone, overlayId: string, coordinate: Coordinate) {
  const [feature] = await phone.map.getRenderedFeatures(overlayId);
  const position = (feature?.geometry as Point | undefined)?.coordinates as [number, number];
  return position ? getDistanceM(fromLonLat(position), coordinate) : Infinity;
}

async function getShownDistanceYd({ page }: Phone) {
  return parseInt(
    await page
      .getByText(/^\d+\s+yd$/)
      .first()
      .innerText(),
    10,
  );
}

test('a hunter marks a stand on the topo, navigates to it, and sees a buddy move', async ({
  createAccount,
  getTileRequests,
  openPhone,
}) => {
  const [alex, jo] = await Promise.all([createAccount('Alex Carter'), createAccount('Jo Rivera')]);
  await createGroup('Elk camp', alex, [jo]);
  const phone = await openPhone({ email: alex.email });

  await test.step('mark the stand', async () => {
    await phone.map.moveCamera(DEMO_CENTER, 13.5);
    expect(getTileRequests()).toContainEqual({
      path: expect.stringContaining('/USGSTopo/MapServer/tile/15/12948/6223'),
      status: 200,
    });
    await phone.map.longPress(STAND);
    await phone.page.getByRole('textbox', { name: 'Name' }).fill('North stand');
    await phone.page.getByRole('radio', { name: 'Stand' }).click();
    await phone.pressButton('Save');
    await expect.poll(() => getMarkerDistanceM(phone, 'points', STAND)).toBeLessThan(TOLERANCE_M);
  });

  await test.step('navigate to it', async () => {
    await phone.pressButton('Navigate');
    await expect(phone.page.getByText('Navigating to')).toBeVisible();
    await expect(phone.page.getByRole('heading', { name: 'North stand' })).toBeVisible();
    await expect.poll(() => getShownDistanceYd(phone)).toBeCloseTo(656, -1.5);
    await phone.walk([projectCoordinate(DEMO_CENTER, 0, 300)]);
    await expect.poll(() => getShownDistanceYd(phone)).toBeCloseTo(328, -1.5);
    await phone.walk([STAND]);
    await expect(phone.page.getByText('Arrived', { exact: true })).toBeVisible();
  });

  await test.step('watch a buddy on the other API process', async () => {
    await phone.map.moveCamera(DEMO_CENTER, 13.5);
    const joPhone = await openPhone({ email: jo.email });
    await expect
      .poll(() => getMarkerDistanceM(phone, 'buddies', DEMO_CENTER))
      .toBeLessThan(TOLERANCE_M);
    const destination = projectCoordinate(DEMO_CENTER, 300, 200);
    await joPhone.startWalk([destination], 20);
    await expect
      .poll(() => getMarkerDistanceM(phone, 'buddies', destination), { timeout: 120_000 })
      .toBeLessThan(TOLERANCE_M);
  });
});
