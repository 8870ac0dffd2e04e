import { createGroup } from '../../dev/demo/apiUsers';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { getDistanceM, projectCoordinate } from '../../src/utils/geodesy';
import { expect, test as baseTest } from './support/fixtures';
import { holdSosButton } from './support/huntSteps';
import type { Phone } from './support/Phone';

const SOS_POSITION = projectCoordinate(DEMO_CENTER, 30, 3000);

/** Ann, the leader, and Ben: both visible, each on an API process of their own. */
const test = baseTest.extend<{ phones: { ann: Phone; ben: Phone } }>({
  async phones({ createAccount, openPhone }, provide) {
    const [annAccount, benAccount] = await Promise.all([
      createAccount('Ann Lee'),
      createAccount('Ben Ito'),
    ]);
    await createGroup('Elk camp', annAccount, [benAccount]);
    const ann = await openPhone({ email: annAccount.email });
    const ben = await openPhone({ email: benAccount.email });
    await expect.poll(() => getBuddyMarkerCount(ben)).toBeGreaterThan(0);
    await provide({ ann, ben });
  },
});

async function getBuddyMarkerCount(phone: Phone) {
  return (await phone.map.getRenderedFeatures('buddies')).length;
}

async function hideLocation(phone: Phone) {
  await phone.openTab('Buddies');
  await phone.page.getByRole('switch', { name: /Hide my location/ }).click();
}

test('acceptance 9: when A hides, the marker leaves B’s map within 5 s', async ({
  phones: { ann, ben },
}) => {
  await hideLocation(ann);

  await expect.poll(() => getBuddyMarkerCount(ben), { timeout: 5000, intervals: [100] }).toBe(0);
  await expect(ben.page.getByText('0 of 1 visible')).toBeVisible();
});

test('acceptance 10: hidden A sends an SOS, and B gets it with the map centered on it', async ({
  phones: { ann, ben },
}) => {
  await hideLocation(ann);
  await ann.moveTo(SOS_POSITION);

  await holdSosButton(ann);

  await expect(ben.page.getByText('Ann Lee needs help')).toBeVisible();
  await expect(ben.page.getByText(SOS_POSITION.lat.toFixed(5))).toBeVisible();
  expect(await ben.getNotifications()).toMatchObject([{ priority: 'alert' }]);
  await expect
    .poll(async () =>
      getDistanceM(
        await ben.page.evaluate(() => window.preview.stores.map.getState().camera.center),
        SOS_POSITION,
      ),
    )
    .toBeLessThan(5);
  await ben.pressButton('On my way');
  await expect(ann.page.getByText('Seen by Ben · Ben is on the way')).toBeVisible();
});

test('an SOS pressed offline arrives after a restart', async ({ phones: { ann, ben } }) => {
  await ann.setOnline(false);
  await ann.openTab('Buddies');
  await holdSosButton(ann);
  await ann.restartApp();
  await expect(ann.page.getByText('Not sent yet')).toBeVisible();

  await ann.setOnline(true);

  await expect(ben.page.getByText('Ann Lee needs help')).toBeVisible();
});

test('a removed member loses the group at once', async ({ phones: { ann, ben } }) => {
  await ann.openTab('Buddies');
  await ann.pressButton(/Manage groups/);

  await ann.pressButton('Remove Ben Ito');
  await ann.pressButton('Remove');

  await expect.poll(() => getBuddyMarkerCount(ben)).toBe(0);
  await ben.openTab('Buddies');
  await expect(ben.page.getByText('No group yet')).toBeVisible();
});
