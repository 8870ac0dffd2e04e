import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function getCameraCenterX(phone: Phone) {
  const center = await phone.page.evaluate(
    () => window.preview.stores.map.getState().camera.center,
  );
  return (await phone.map.projectToPage(center)).x;
}

/** In landscape the card is a side panel, so the camera's center is right of the map's middle. */
async function openAndCloseCard(phone: Phone) {
  await phone.page.setViewportSize({ width: 640, height: 360 });
  await phone.page.evaluate(coordinate => {
    const { centerOn, setSelection } = window.preview.stores.map.getState();
    setSelection({ kind: 'place', coordinate });
    centerOn(coordinate);
  }, DEMO_CENTER);
  await expect.poll(() => getCameraCenterX(phone)).toBeGreaterThan(450);
  await phone.map.waitUntilIdle();
  await phone.pressButton('Close');
}

test('a pan drops the padding of a closed card without moving the ground', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openAndCloseCard(phone);
  const { mouse } = phone.page;
  await mouse.move(250, 150);
  await mouse.down();
  await mouse.move(200, 150, { steps: 4 });
  // The pause prevents a fling.
  await phone.page.waitForTimeout(500);
  const { x, y } = await phone.map.projectToPage(DEMO_CENTER);

  await mouse.up();

  await expect.poll(() => getCameraCenterX(phone)).toBeCloseTo(320, -1);
  expect(await phone.map.projectToPage(DEMO_CENTER)).toEqual({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
  });
});

test('a rotation drops the padding of a closed card', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAndCloseCard(phone);

  await phone.page.setViewportSize({ width: 360, height: 640 });

  await expect
    .poll(async () => (await phone.map.projectToPage(DEMO_CENTER)).x)
    .toBeCloseTo(180, -1);
});
