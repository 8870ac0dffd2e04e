import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  centerMap,
  fillField,
  openTab,
  openTool,
  press,
  pressMap,
  showText,
} from './support/steps';

test('forms with the keyboard open', async ({ openPhone }) => {
  const scenes = [
    {
      name: 'search-keyboard',
      steps: [
        press('Search the map'),
        fillField('Place, point or coordinates', 'schultz'),
        showText('Schultz Pass'),
      ],
    },
    {
      name: 'pointForm-keyboard',
      steps: [press('Back'), openTool('Point at map center'), fillField('Notes', 'Fresh rubs')],
    },
    {
      name: 'points-keyboard',
      steps: [
        fillField('Name', 'Oak stand'),
        press('Save'),
        openTab('Points'),
        fillField('Search points', 'stand'),
      ],
    },
    {
      name: 'areaEditor-keyboard',
      steps: [
        openTab('Map'),
        openTool('Draw an area'),
        showText(/^Tap the map at/),
        centerMap(13.5),
        ...[0, 120, 240].map(bearingDeg => pressMap(bearingDeg, 400)),
        press('Name and save'),
        fillField('Name', 'Schultz lease'),
      ],
    },
    {
      name: 'routeBuilder-keyboard',
      steps: [
        press('Save'),
        openTool('Build a route'),
        press('Add a waypoint'),
        fillField('Search saved points', 'stand'),
      ],
    },
    {
      name: 'signIn-keyboard',
      steps: [
        press('Close'),
        press('Back'),
        openTab('Buddies'),
        press('Sign in'),
        fillField('Password', 'a password'),
      ],
    },
    {
      name: 'register-keyboard',
      steps: [press(/Create an account/), fillField('Password', 'a password')],
    },
  ];
  await captureScenes(
    await openPhone(),
    scenes.map(scene => ({ ...scene, variants: 'keyboard' })),
  );
});
