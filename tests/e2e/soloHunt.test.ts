import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { type Coordinate, projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';
import {
  advanceToHour,
  allowBackgroundUse,
  expectText,
  fillField,
  importFile,
  markParking,
  openTool,
  runStep,
  selectOption,
} from './support/huntSteps';
import type { Phone } from './support/Phone';

const TRAILHEAD = DEMO_CENTER;
const BEND = projectCoordinate(TRAILHEAD, 0, 300);
const CAMP = projectCoordinate(BEND, 90, 300);
const STAND = projectCoordinate(CAMP, 20, 400);
const WALLOW = projectCoordinate(CAMP, 130, 350);

function formatWaypoint({ lat, lon }: Coordinate, name: string, symbol: string) {
  return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name><sym>${symbol}</sym></wpt>`;
}

const GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  ${formatWaypoint(CAMP, 'Spike camp', 'Campground')}
  ${formatWaypoint(STAND, 'Saddle stand', 'Tree Stand')}
  ${formatWaypoint(WALLOW, 'Wallow', 'Water Source')}
</gpx>`;

async function navigateToPoint(phone: Phone, name: string) {
  await phone.openTab('Points');
  await phone.pressButton(new RegExp(`^${name}`));
  await phone.pressButton('Navigate');
}

async function saveTrack(phone: Phone, name: string) {
  await phone.pressButton('Open the recording');
  await phone.pressButton('Stop and save');
  await fillField(phone, 'Name', name);
  await phone.pressButton('Save');
}

async function startNextDay(phone: Phone) {
  await advanceToHour(phone, 23);
  await advanceToHour(phone, 5);
}

test('five days alone and offline, with imported pins, a chart and two kills', async ({
  getTileRequests,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone({ scenario: 'fresh' });
  const runHuntStep = (title: string, body: () => Promise<void>) => runStep(title, [phone], body);
  let onlineRequestCount = 0;

  await runHuntStep('at home, import the pins', async () => {
    await phone.pressButton('Allow location');
    await importFile(phone, 'onx-markups.gpx', Buffer.from(GPX));
    await expect.poll(() => phone.map.getRenderedFeatures('points')).toHaveLength(3);
  });

  await runHuntStep('at home, subscribe and download the chart', async () => {
    await phone.pressButton('Map layers');
    await phone.pressButton(/^Offline charts/);
    await phone.pressButton('Download a chart');
    await phone.pressButton('Subscribe');
    await phone.pressButton('Download');
    await expect(phone.page.getByText(/^Ready offline/)).toBeVisible({ timeout: 300_000 });
  });

  await runHuntStep('day 1, switch to the chart at the trailhead', async () => {
    await phone.pressButton('Back');
    await phone.setOnline(false);
    await startNextDay(phone);
    await phone.pressButton('Show Topo');
    await markParking(phone, 'Truck');
    onlineRequestCount = getTileRequests().length;
  });

  await runHuntStep('day 1, record the walk to camp', async () => {
    await phone.pressButton('Record track');
    await phone.pressButton('Start recording');
    await allowBackgroundUse(phone);
    await navigateToPoint(phone, 'Spike camp');
    await phone.walk([BEND, CAMP]);
    await expectText(phone, 'Arrived');
    await phone.pressButton('End');
    await saveTrack(phone, 'Walk in');
  });

  await runHuntStep('day 2, the app is killed on the way to the stand', async () => {
    await startNextDay(phone);
    await phone.pressButton('Record track');
    await navigateToPoint(phone, 'Saddle stand');
    await phone.walk([projectCoordinate(CAMP, 20, 200)]);
    await phone.restartApp();
    await expectText(phone, 'Recording paused');
    await expectText(phone, /^2[12]\d\s+yd$/);
  });

  await runHuntStep('day 2, resume and sit in the stand', async () => {
    await phone.pressButton('Resume');
    await phone.walk([STAND]);
    await expectText(phone, 'Arrived');
    await phone.skipTime(10 * 60_000);
    await phone.pressButton('Open the recording');
    await expectText(phone, /^4[0-4]\d\s+yd$/);
  });

  await runHuntStep('day 2, backtrack to camp', async () => {
    await phone.pressButton('Backtrack');
    await expectText(phone, 'Backtracking');
    await phone.walk([CAMP]);
    await expectText(phone, 'Arrived');
    await phone.pressButton('End');
    await saveTrack(phone, 'Saddle');
  });

  await runHuntStep('day 3, find a pin by search and set the wind', async () => {
    await startNextDay(phone);
    await openTool(phone, 'Wind');
    await selectOption(phone, 'northwest');
    await phone.pressButton('Search the map');
    await phone.page.getByRole('searchbox').fill('wallow');
    await phone.pressButton(/^Wallow/);
    await expectText(phone, /383\s+yd · 130°/);
  });

  await runHuntStep('day 4, the app is killed after marking a spot', async () => {
    await startNextDay(phone);
    await phone.walk([WALLOW]);
    await phone.pressButton('Mark here');
    await fillField(phone, 'Name', 'Bull down');
    await phone.pressButton('Save');
    await phone.restartApp();
    await phone.openTab('Points');
    await expectText(phone, 'Bull down');
    await expectText(phone, 'All 5');
  });

  await runHuntStep('day 5, backtrack the first day’s track', async () => {
    await startNextDay(phone);
    await phone.walk([CAMP]);
    await phone.openTab('Routes & Tracks');
    await selectOption(phone, 'Tracks');
    await phone.pressButton(/^Walk in/);
    await phone.pressButton('Backtrack');
    await expectText(phone, /^6[3-6]\d\s+yd$/);
  });

  await runHuntStep('day 5, arrive at the truck', async () => {
    await phone.walk([BEND, TRAILHEAD]);
    await expectText(phone, 'Arrived');
    expect(getTileRequests()).toHaveLength(onlineRequestCount);
  });
});
