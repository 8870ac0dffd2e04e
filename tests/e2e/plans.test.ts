import { DEMO_POINTS } from '../../dev/demo/demoPoints';
import { expect } from './support/fixtures';
import { test } from './support/groupFixtures';
import type { Phone } from './support/Phone';

const POINTS = ['Cañón stand', 'Creek blind', 'Secret wallow'].map((name, index) => ({
  ...DEMO_POINTS[index]!,
  name,
}));

function listPointNames(phone: Phone) {
  return phone.page.evaluate(() =>
    window.preview.stores.points
      .getState()
      .points.map(({ name }) => name)
      .sort(),
  );
}

async function toggleItem(phone: Phone, name: RegExp) {
  await phone.page.getByRole('checkbox', { name }).click();
}

async function openPlans(phone: Phone) {
  await phone.openTab('Buddies');
  await phone.pressButton(/^Shared plans/);
}

test('a plan is shared, added, updated, used offline and deleted', async ({
  phones: { ann, ben },
}) => {
  await ann.page.evaluate(
    points => points.forEach(point => window.preview.stores.points.getState().savePoint(point)),
    POINTS,
  );

  await test.step('Ann shares two of her three points', async () => {
    await openPlans(ann);
    await expect(ann.page.getByText('No plans yet')).toBeVisible();
    await ann.pressButton('Share a plan');
    await expect(ann.page.getByRole('button', { name: 'Pick what to share' })).toBeDisabled();
    await ann.page.getByLabel('Plan name').fill('Ann’s opener');
    await toggleItem(ann, /Cañón stand/);
    await toggleItem(ann, /Creek blind/);
    await ben.setForeground(false);
    await ann.pressButton('Share 2 items');
    await expect
      .poll(() => ben.getNotifications())
      .toContainEqual(
        expect.objectContaining({ title: 'Ann Lee shared “Ann’s opener”', priority: 'silent' }),
      );
    await ben.setForeground(true);
  });

  await test.step('Ben previews and adds it, and cannot delete it', async () => {
    await ben.openTab('Buddies');
    await expect(ben.page.getByText('1 new')).toBeVisible();
    await ben.pressButton(/^Shared plans/);
    await ben.pressButton(/^Ann’s opener/);
    await expect(ben.page.getByText('Cañón stand')).toBeVisible();
    await expect(ben.page.getByRole('button', { name: 'Delete plan' })).toHaveCount(0);
    await ben.pressButton('Preview on the map');
    await expect.poll(() => ben.map.getRenderedFeatures('point-labels')).not.toEqual([]);
    await ben.map.waitUntilIdle();
    await ben.pressButton('Add to my map');
    expect(await listPointNames(ben)).toEqual(['Cañón stand', 'Creek blind']);
  });

  await test.step('version 2 renames one point and drops the other', async () => {
    await ann.page.evaluate(() => {
      const { points, savePoint } = window.preview.stores.points.getState();
      savePoint({ ...points[0]!, name: 'High stand' }, points[0]!.id);
    });
    await ann.pressButton(/^Ann’s opener/);
    await ann.pressButton('Share a new version');
    await ann.pressButton('Pick the same items as before');
    await toggleItem(ann, /Creek blind/);
    await ann.pressButton('Share 1 item');
    await openPlans(ben);
    await ben.pressButton(/^Ann’s opener.*Version 2/);
    await expect(ben.page.getByText(/Dropped from the plan/)).toBeVisible();
    await ben.pressButton('Update my map');
  });

  await test.step('it works offline', async () => {
    await ben.setOnline(false);
    await ben.restartApp();
    expect(await listPointNames(ben)).toEqual(['High stand']);
    await openPlans(ben);
    await expect(ben.page.getByRole('button', { name: /^Ann’s opener.*Added/ })).toBeVisible();
  });

  await test.step('Ann deletes it, and Ben keeps its point', async () => {
    await ann.pressButton('Delete plan');
    await ann.pressButton(/^Delete$/);
    await expect(ann.page.getByText('No plans yet')).toBeVisible();
    await ben.setOnline(true);
    await expect(ben.page.getByText('No plans yet')).toBeVisible();
    expect(await listPointNames(ben)).toEqual(['High stand']);
  });
});
