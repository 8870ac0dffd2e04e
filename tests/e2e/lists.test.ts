import { expect, test } from './support/fixtures';

test('points that arrive while their list is covered mount only a screenful of rows', async ({
  openPhone,
}) => {
  const phone = await openPhone({ scenario: 'demo' });
  await phone.openTab('Points');
  await phone.openTab('Map');
  await phone.pressButton('Search the map');
  await expect(phone.page.getByRole('tab', { name: 'Map' })).toBeHidden();

  await phone.page.evaluate(() => {
    const { points } = window.preview.stores;
    const [point] = points.getState().points;
    points.setState({
      points: Array.from({ length: 300 }, (_, index) => ({
        ...point!,
        id: String(index),
        name: `Scrape ${index}`,
      })),
    });
  });
  await phone.pressButton('Back');
  await phone.openTab('Points');

  await expect(phone.page.getByRole('radio', { name: 'All 300' })).toBeVisible();
  const rowCount = await phone.page.locator('[aria-label^="Delete Scrape"]').count();
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(60);
});
