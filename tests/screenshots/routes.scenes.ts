import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  centerMap,
  fillField,
  LONG_NAME,
  offsetFromCenter,
  openTab,
  openTool,
  press,
  pressMap,
  setOnline,
  showText,
} from './support/steps';

test('routes', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScenes(phone, [
    {
      name: 'routeBuilder-empty',
      steps: [openTool('Build a route'), showText(/^Tap the map where/)],
    },
    {
      name: 'routeBuilder-content',
      variants: 'all',
      steps: [centerMap(13.5), pressMap(0, 0), pressMap(290, 600), pressMap(340, 1000)],
    },
    { name: 'routeBuilder-waypoint', variants: 'all', steps: [press('Waypoint 2')] },
    { name: 'routeBuilder-addWaypoint', steps: [press('Close'), press('Add a waypoint')] },
    {
      name: 'routeBuilder-offline',
      variants: 'all',
      steps: [
        press('Close'),
        setOnline(false),
        centerMap(13.5),
        pressMap(30, 800),
        showText(/offline/),
      ],
    },
    { name: 'navigation-route', variants: 'all', steps: [setOnline(true), press('Start')] },
    {
      name: 'navigation-offRoute',
      steps: [() => phone.walk([offsetFromCenter(150, 200)], 1.3), showText(/^Off route/)],
    },
    {
      name: 'navigation-noGps',
      steps: [
        ({ page }) => page.evaluate(() => window.preview.gps.configure({ signal: 'searching' })),
        () => phone.skipTime(120_000),
      ],
    },
    {
      name: 'routes-content',
      variants: 'all',
      steps: [
        ({ page }) => page.evaluate(() => window.preview.gps.configure({ signal: 'fix' })),
        press('End'),
        openTab('Routes & Tracks'),
      ],
    },
    { name: 'routes-rename', steps: [press(/^Rename/), fillField('Name', LONG_NAME)] },
    { name: 'routes-longName', steps: [press('Save')] },
    { name: 'map-route', variants: 'all', steps: [press(/^Grandpa/)] },
  ]);
});
