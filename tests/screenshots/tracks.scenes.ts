import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import { fillField, offsetFromCenter, openTab, press } from './support/steps';

const WALK = [offsetFromCenter(300, 250), offsetFromCenter(335, 420), offsetFromCenter(320, 700)];

test('tracks', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScenes(phone, [
    { name: 'recording-firstRun', variants: 'all', steps: [press('Record track')] },
    {
      name: 'recording-content',
      variants: 'all',
      steps: [press('Start recording'), () => phone.walk(WALK), press('Open the recording')],
    },
    { name: 'recording-paused', variants: 'all', steps: [press('Pause')] },
    { name: 'map-paused', variants: 'portrait', steps: [press('Close')] },
    { name: 'recording-save', steps: [press('Open the recording'), press('Stop and save')] },
    {
      name: 'tracks-content',
      variants: 'portrait',
      steps: [
        fillField('Name', 'Walk in'),
        press('Save'),
        openTab('Routes & Tracks'),
        press('Tracks', 'radio'),
      ],
    },
    { name: 'trackDetail-content', variants: 'all', steps: [press(/^Walk in/)] },
    { name: 'navigation-backtrack', steps: [press('Backtrack')] },
    {
      name: 'navigation-arrived',
      steps: [() => phone.walk([...WALK.toReversed(), offsetFromCenter(0, 0)])],
    },
    {
      name: 'backgroundPrompt-content',
      variants: 'portrait',
      steps: [
        press('End'),
        () => phone.setPermissions({ backgroundLocation: 'undetermined' }),
        press('Record track'),
      ],
    },
  ]);
});
