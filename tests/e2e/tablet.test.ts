import type { Page } from '@playwright/test';
import { createGroup } from '../../dev/demo/apiUsers';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { expect, test } from './support/fixtures';

const getMapControl = (page: Page) => page.getByRole('button', { name: 'Map layers' });

test('search results stay beside the map, which shows the chosen one', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.pressButton('Search the map');
  await tablet.page.getByRole('searchbox').fill('schultz pass');
  const result = tablet.page.getByRole('button', { name: /^Schultz Pass/ }).first();

  await result.click();

  await expect(tablet.page.getByRole('button', { name: 'Save point' })).toBeVisible();
  await expect(result).toBeVisible();
});

test('a screen opened from the map replaces the open one', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.pressButton('Search the map');
  await tablet.pressButton('Tools');
  await tablet.pressButton('Trip check');
  await expect(tablet.page.getByRole('heading', { name: 'Trip check' })).toBeVisible();

  await tablet.pressButton('Back');

  await expect(tablet.page.getByRole('tablist')).toBeVisible();
});

test('saving a point keeps the search open', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.pressButton('Search the map');
  await tablet.page.getByRole('searchbox').fill('schultz pass');
  await tablet.page
    .getByRole('button', { name: /^Schultz Pass/ })
    .first()
    .click();
  await tablet.pressButton('Save point');

  await tablet.pressButton('Save');

  await expect(getMapControl(tablet.page)).toBeVisible();
  await expect(tablet.page.getByRole('searchbox')).toHaveValue('schultz pass');
});

test('the map takes no input beside a form, until the form closes', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.map.waitUntilIdle();
  await tablet.map.longPress(DEMO_CENTER);
  await expect(tablet.page.getByRole('heading', { name: /point/ })).toBeVisible();
  await expect(getMapControl(tablet.page)).toHaveCount(0);

  await tablet.pressButton('Close');

  await expect(getMapControl(tablet.page)).toBeVisible();
});

test('a screen with a map of its own covers the main map', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.pressButton('Tools');
  await tablet.pressButton('Draw an area');

  await expect(tablet.page.getByRole('button', { name: 'Search the map' })).toHaveCount(0);
  await getMapControl(tablet.page).click();

  await expect(tablet.page.getByRole('radio', { name: /^Hybrid/ })).toBeVisible();
});

test('a map chip leads from an open list back to the one tab bar', async ({
  createAccount,
  openPhone,
}) => {
  const hunter = await createAccount('Ann');
  await createGroup('Elk camp', hunter, [await createAccount('Ben')]);
  const tablet = await openPhone({ frame: 'tablet', email: hunter.email });
  await tablet.pressButton('Search the map');

  await tablet.pressButton(/0 of 1 visible/);

  await expect(tablet.page.getByRole('heading', { name: 'Elk camp' })).toBeVisible();
  await expect(tablet.page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('“Open the map” in an empty list gives the map the whole width', async ({ openPhone }) => {
  const tablet = await openPhone({ frame: 'tablet' });
  await tablet.openTab('Points');

  await tablet.pressButton('Open the map');

  await expect(tablet.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a rotation keeps the SOS confirmation open', async ({ createAccount, openPhone }) => {
  const hunter = await createAccount('Ann');
  await createGroup('Elk camp', hunter, []);
  const phone = await openPhone({ email: hunter.email });
  await phone.openTab('Buddies');
  await phone.pressButton('Hold for SOS');

  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.map.waitUntilIdle();

  await expect(phone.page.getByRole('dialog', { name: 'Send an SOS?' })).toBeVisible();
});

test('a rotation into the wide layout keeps the name typed for a track', async ({ openPhone }) => {
  const phone = await openPhone({ scenario: 'demo' });
  await phone.page.evaluate(() => window.preview.stores.recording.getState().startRecording());
  await phone.pressButton('Open the recording');
  await phone.pressButton('Stop and save');
  await phone.page.getByLabel('Name').fill('Walk to the saddle');

  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.map.waitUntilIdle();

  await expect(phone.page.getByLabel('Name')).toHaveValue('Walk to the saddle');
});

test('on a phone in landscape, a point of the list opens on the whole map', async ({
  openPhone,
}) => {
  const phone = await openPhone({ scenario: 'demo' });
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.openTab('Points');

  await phone.pressButton(/^Truck/);

  await expect(phone.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
