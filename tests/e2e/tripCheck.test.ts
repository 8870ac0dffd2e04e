import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { DEMO_POINTS } from '../../dev/demo/demoPoints';
import { DAY_MS } from '../../src/utils/formatTime';
import { expect } from './support/fixtures';
import { test } from './support/groupFixtures';
import type { Phone } from './support/Phone';

const CAMP = { ...DEMO_POINTS[0]!, ...DEMO_CENTER, name: 'Base camp' };
const TEXAS_STAND = { ...CAMP, name: 'Texas stand', lat: 31, lon: -99 };

function getRow(phone: Phone, check: string) {
  return phone.page.getByTestId(`check-${check}`);
}

async function reopenApp(phone: Phone) {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

test('the trip check finds what would fail offline, and its buttons fix it', async ({
  phones: { ann, ben },
}) => {
  const { page } = ann;
  await page.evaluate(
    ({ points, renewalDelayMs }) => {
      const { services, stores } = window.preview;
      points.forEach(point => stores.points.getState().savePoint(point));
      services.billing.grantSubscription('monthly', services.clock.getTimeMs() + renewalDelayMs);
      stores.sharing.getState().setHidden(true);
    },
    { points: [CAMP, TEXAS_STAND], renewalDelayMs: 2 * DAY_MS },
  );
  await ann.openTab('Settings');
  await ann.pressButton(/^Trip check/);

  await test.step('a renewal inside the trip', async () => {
    await page.getByRole('radio', { name: '7 days' }).click();
    await expect(getRow(ann, 'subscription')).toContainText(/due to renew .* topo charts.* lock /);
    await ann.pressButton('Remind me to find signal');
    await expect
      .poll(() =>
        page.evaluate(() => window.preview.services.notifications.getScheduledNotifications()),
      )
      .toMatchObject([{ title: 'Open Ridgetine with signal' }]);
    await expect(getRow(ann, 'subscription')).toContainText('reminder set for');
    await page.getByRole('radio', { name: '3 days' }).click();
    await expect(getRow(ann, 'subscription')).toContainText('works with no signal until');
  });

  await test.step('hidden from the group', async () => {
    await expect(ben.page.getByText('0 of 1 visible')).toBeVisible();
    await ann.pressButton('Show my location');
    await expect(ben.page.getByText('1 of 1 visible')).toBeVisible();
  });

  await test.step('no chart at the destination', async () => {
    await expect(getRow(ann, 'charts')).toContainText('Base camp, Texas stand');
    await ann.pressButton(/^Where are you going/);
    await page.getByRole('radio', { name: /^Around Base camp/ }).click();
    await expect(getRow(ann, 'charts')).not.toContainText('Texas stand');
    await ann.pressButton('Download a chart');
    // A mile around the one point.
    await expect(page.getByText(/^2\.\d × 2\.\d mi$/)).toBeVisible();
    await ann.pressButton(/^Download$/);
    await expect(page.getByText(/^Ready offline/)).toBeVisible({ timeout: 120_000 });
    await ann.pressButton('Back');
    await expect(page.getByText('You’re ready to go')).toBeVisible();
  });

  await test.step('a chart that has lost files', async () => {
    await page.evaluate(() => window.preview.services.fileSystem.deletePath('charts/topo/14'));
    await reopenApp(ann);
    await expect(getRow(ann, 'charts')).toContainText(/Only \d+% of “Base camp”/);
    await ann.pressButton('Finish the download');
    await expect(page.getByText('You’re ready to go')).toBeVisible({ timeout: 60_000 });
  });
});
