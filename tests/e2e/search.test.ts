import { expect, test } from './support/fixtures';

test('a misspelled name is found on the server and marked on the map', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Search the map');

  await phone.page.getByRole('searchbox').fill('shultz pass, az');
  await phone.page.getByRole('button', { name: /Schultz Pass/ }).click();

  await expect(phone.page.getByRole('button', { name: 'Save point' })).toBeVisible();
  await expect.poll(() => phone.map.getRenderedFeatures('place')).not.toHaveLength(0);
});

test('a downloaded region’s names are found with the network off', async ({ openPhone }) => {
  const phone = await openPhone();
  const namesResponse = phone.page.waitForResponse(/places\/region/);
  await phone.page.evaluate(() =>
    window.preview.stores.charts.getState().startDownload('Pass', {
      layer: 'topo',
      bbox: [-111.66, 35.26, -111.6, 35.31],
      minZoom: 10,
      maxZoom: 11,
    }),
  );
  await (await namesResponse).finished();
  await phone.pressButton('Search the map');
  await phone.setOnline(false);

  await phone.page.getByRole('searchbox').fill('schultz');

  await expect(phone.page.getByText(/You’re offline/)).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Schultz Pass/ })).toBeVisible();
});
