import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';

const LANDSCAPE_SIZE = { width: 640, height: 360 };
const CORNERS = [0, 120, 240].map(bearingDeg => projectCoordinate(DEMO_CENTER, bearingDeg, 600));

test('after a rotation, every corner of a drawn area is beside the card', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Tools');
  await phone.pressButton('Draw an area');
  await expect(phone.page.getByText(/^Tap the map at/)).toBeVisible();
  await phone.map.waitUntilIdle();
  for (const corner of CORNERS) {
    await phone.map.press(corner);
  }

  await phone.page.setViewportSize(LANDSCAPE_SIZE);

  await expect(async () => {
    const button = phone.page.getByRole('button', { name: 'Remove the marked corner' });
    const buttonBox = (await button.boundingBox())!;
    for (const corner of CORNERS) {
      const { x, y } = await phone.map.projectToPage(corner);
      expect(x).toBeGreaterThan(buttonBox.x + buttonBox.width);
      expect(x).toBeLessThan(LANDSCAPE_SIZE.width);
      expect(y).toBeGreaterThan(0);
      expect(y).toBeLessThan(LANDSCAPE_SIZE.height);
    }
  }).toPass({ timeout: 30_000 });
});
