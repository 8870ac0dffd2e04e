import { createGroup, type ApiUser } from '../../dev/demo/apiUsers';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/Phone';

const STAND_POSITION = projectCoordinate(DEMO_CENTER, 320, 250);

const test = baseTest.extend<{ party: { ann: Phone; ben: Phone; benAccount: ApiUser } }>({
  async party({ createAccount, openPhone }, provide) {
    const annAccount = await createAccount('Ann Lee');
    const benAccount = await createAccount('Ben Ito');
    await createGroup('Elk camp', annAccount, [benAccount]);
    const ann = await openPhone({ email: annAccount.email });
    await ann.moveTo(STAND_POSITION);
    await ann.openTab('Buddies');
    const ben = await openPhone({ email: benAccount.email });
    await ben.openTab('Buddies');
    await expect(getAnnRow(ben)).toContainText('ago');
    await provide({ ann, ben, benAccount });
  },
});

function getAnnRow(phone: Phone) {
  return phone.page.getByRole('button', { name: /^Ann Lee(?! is)/ });
}

async function saveScreenshot({ page }: Phone, name: string) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

async function setBatteryLevel({ page }: Phone, level: number) {
  await page.evaluate(battery => window.preview.services.device.setBatteryState(battery), {
    level,
    isCharging: false,
  });
}

async function listMarkerLabels(phone: Phone) {
  return JSON.stringify(await phone.map.getRenderedFeatures('buddies'));
}

test('an offline check-in reaches the list and the marker, and Hide deletes it', async ({
  party: { ann, ben },
}) => {
  await ann.page.evaluate(position => {
    const details = { elevationM: null, notes: null, preferredWindDirections: [] };
    const { points } = window.preview.stores;
    points
      .getState()
      .savePoint({ ...position, ...details, name: 'North stand', category: 'stand' });
  }, STAND_POSITION);
  await ann.setOnline(false);
  await ann.pressButton(/Check in to a stand/);
  await saveScreenshot(ann, 'sheet');
  await ann.pressButton(/^North stand/);
  await expect(ann.page.getByText(/Not sent yet/)).toBeVisible();

  await ann.setOnline(true);

  await expect(getAnnRow(ben)).toContainText('On North stand');
  await saveScreenshot(ann, 'checked-in');
  await getAnnRow(ben).click();
  await expect.poll(() => listMarkerLabels(ben)).toContain('On North stand');
  await saveScreenshot(ben, 'marker');

  const hideSwitch = ann.page.getByRole('switch', { name: /Hide my location/ });
  await hideSwitch.click();
  await ben.openTab('Buddies');
  await expect(ben.page.getByText('Location hidden').last()).toBeVisible();
  await hideSwitch.click();
  await expect(getAnnRow(ben)).toContainText('ago');
  await expect(getAnnRow(ben)).not.toContainText('North stand');
});

test('a deadline that passes with the phone offline alerts the buddy, until the check-out', async ({
  party: { ann, ben, benAccount },
  getMail,
}) => {
  await ann.pressButton(/Set a return time/);
  await ann.pressButton('1 hour later');
  await saveScreenshot(ann, 'picker');
  await ann.pressButton('Set return time');
  await expect(ann.page.getByText(/The server has it/)).toBeVisible();
  await expect(getAnnRow(ben)).toContainText('Back by');
  await saveScreenshot(ann, 'deadline');
  await ben.setSubscribed(false);

  // The picker's earliest time is 15 minutes ahead, and the server runs on the real clock.
  await ann.page.evaluate(() =>
    window.preview.stores.ownReturn.getState().setDeadline(Date.now() + 15_000),
  );
  await ann.page.waitForFunction(() => !window.preview.stores.ownReturn.getState().queuedChange);
  await ann.setOnline(false);

  await ben.pressButton(/Ann Lee is overdue/);
  expect(await ben.getNotifications()).toMatchObject([{ priority: 'alert' }]);
  await expect(ben.page.getByText(STAND_POSITION.lat.toFixed(5))).toBeVisible();
  await expect
    .poll(() => getMail(benAccount.email).filter(({ subject }) => /overdue/.test(subject)))
    .toHaveLength(1);
  await saveScreenshot(ben, 'overdue');
  await ben.pressButton('Navigate to Ann');
  await expect(ben.page.getByRole('button', { name: /^End/ })).toBeVisible();

  await ann.setOnline(true);
  await expect(ann.page.getByText('You’re overdue')).toBeVisible();
  await saveScreenshot(ann, 'own-overdue');
  await ann.pressButton('I’m out');
  await ann.pressButton('Stop sharing');

  await expect(ben.page.getByText('Ann Lee is overdue')).toBeHidden();
  await ben.openTab('Buddies');
  await expect(ben.page.getByText('Out: Ann')).toBeVisible();
  await expect(ben.page.getByText(/Location hidden · Out since/)).toBeVisible();
  await saveScreenshot(ben, 'roll-call');
});

test('a low battery offers the saver and shows in the buddy’s list', async ({
  party: { ann, ben },
}) => {
  await setBatteryLevel(ann, 0.18);
  await expect(ann.page.getByText('Your battery is low')).toBeVisible();
  await saveScreenshot(ann, 'offer');

  await ann.pressButton('Turn on saver');
  await setBatteryLevel(ann, 0.05);

  await expect(getAnnRow(ben)).toContainText('5% battery');
  await saveScreenshot(ben, 'list');
  await ann.openTab('Settings');
  await expect(ann.page.getByRole('switch', { name: /^Battery saver/ })).toBeChecked();
  expect(await ann.page.evaluate(() => window.preview.services.location.getIntervalMs())).toBe(
    10_000,
  );
});
