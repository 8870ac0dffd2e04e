import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';

test('a point saved just before a reload is still there', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.map.moveCamera(DEMO_CENTER, 14);
  await phone.map.longPress(projectCoordinate(DEMO_CENTER, 0, 300));
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Saddle blind');
  await phone.pressButton('Save');
  await phone.page.reload();

  await phone.openTab('Points');
  await expect(phone.page.getByText('Saddle blind')).toBeVisible();
});

test('the panel resets the demo to a fresh install', async ({ page, stack }) => {
  await page.goto(stack.previewUrl);
  const app = page.frameLocator('iframe');
  await app.getByRole('tab', { name: 'Points' }).click();
  await expect(app.getByText('Lower feeder')).toBeVisible();

  await page.getByRole('button', { name: 'Fresh install' }).click();

  await expect
    .poll(() => page.evaluate(() => frames[0]?.preview?.stores.points.getState().points.length))
    .toBe(0);
});

test('at phone width the app is shown alone', async ({ page, stack }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(stack.previewUrl);

  await expect(page.getByRole('tab', { name: 'Points' })).toBeVisible();
  await expect(page.getByRole('complementary', { name: 'Dev panel' })).toHaveCount(0);
});
