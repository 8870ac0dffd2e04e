import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';

test('the pin being navigated to keeps its label', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.map.waitUntilIdle();
  await phone.map.longPress(projectCoordinate(DEMO_CENTER, 315, 600));
  await phone.page.getByLabel('Name', { exact: true }).fill('Scrape');

  await phone.pressButton('Navigate');

  await expect.poll(() => phone.map.getRenderedFeatures('navigation-waypoints')).not.toEqual([]);
  await phone.map.waitUntilIdle();
  expect(await phone.map.getRenderedFeatures('point-labels')).toMatchObject([
    { properties: { label: 'Scrape' } },
  ]);
});
