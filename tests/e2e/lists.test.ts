import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

function replacePoints({ page }: Phone, pointCount: number) {
  return page.evaluate(length => {
    const { points } = window.preview.stores;
    const [point] = points.getState().points;
    points.setState({
      points: Array.from({ length }, (_, index) => ({
        ...point!,
        id: String(index),
        name: `Scrape ${index}`,
      })),
    });
  }, pointCount);
}

test('points that arrive while their list is covered mount only a screenful of rows', async ({
  openPhone,
}) => {
  const phone = await openPhone({ scenario: 'demo' });
  await phone.openTab('Points');
  await phone.openTab('Map');
  await phone.pressButton('Search the map');
  await expect(phone.page.getByRole('tab', { name: 'Map' })).toBeHidden();

  await replacePoints(phone, 300);
  await phone.pressButton('Back');
  await phone.openTab('Points');

  await expect(phone.page.getByRole('radio', { name: 'All 300' })).toBeVisible();
  const rowCount = await phone.page.locator('[aria-label^="Delete Scrape"]').count();
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(60);
});

test('a long list keeps its scroll position while another tab is open', async ({ openPhone }) => {
  const phone = await openPhone({ scenario: 'demo' });
  await replacePoints(phone, 300);
  await phone.openTab('Points');
  await phone.page.getByText('Scrape 0', { exact: true }).hover();
  await phone.page.mouse.wheel(0, 100_000);
  const lastRow = phone.page.getByText('Scrape 299');
  await expect(lastRow).toBeInViewport();

  await phone.openTab('Map');
  await phone.openTab('Points');

  await expect(lastRow).toBeInViewport();
});
