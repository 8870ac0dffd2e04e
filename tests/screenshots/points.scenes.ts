import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import {
  fillField,
  importFile,
  LONG_NAME,
  offsetFromCenter,
  openTab,
  openTool,
  press,
  showText,
} from './support/steps';

function createGpx(pointCount: number): string {
  const waypoints = Array.from({ length: pointCount }, (_, index) => {
    const { lat, lon } = offsetFromCenter(index * 137.5, 300 + index * 4);
    return `<wpt lat="${lat}" lon="${lon}"><name>Scrape ${index + 1}</name></wpt>`;
  });
  return `<gpx>${waypoints.join('')}<wpt lat="95" lon="0"><name>Old blind</name></wpt></gpx>`;
}

test('points and files', ({ party: { phone } }) =>
  captureScenes(phone, [
    { name: 'points-content', variants: 'all', steps: [openTab('Points')] },
    { name: 'points-noMatches', steps: [fillField('Search points', 'wallow')] },
    {
      name: 'pointForm-error',
      steps: [
        press('Show all points'),
        openTab('Map'),
        openTool('Point at map center'),
        fillField('Coordinates', '35.28, 111.63 Z'),
        press('Save'),
      ],
    },
    {
      name: 'pointForm-content',
      variants: 'all',
      steps: [
        fillField('Name', LONG_NAME),
        fillField('Coordinates', '35.28600, -111.63400'),
        press('Stand', 'radio'),
      ],
    },
    { name: 'pointForm-discard', steps: [press('Close')] },
    {
      name: 'points-longName',
      variants: 'portrait',
      steps: [press('Keep editing'), press('Save'), openTab('Points')],
    },
    { name: 'map-longName', variants: 'portrait', steps: [press(/^Grandpa/)] },
    { name: 'point-delete', steps: [press('Delete')] },
    {
      name: 'navigation-longName',
      variants: 'portrait',
      steps: [press('Cancel'), press('Navigate')],
    },
    { name: 'projectPoint-content', steps: [press('End'), openTool('Project a point')] },
    { name: 'import-empty', steps: [press('Back'), openTool('Import a file')] },
    { name: 'import-error', steps: [importFile('lease.gpx', '<gpx><wpt'), showText(/^Couldn’t/)] },
    {
      name: 'import-content',
      variants: 'portrait',
      steps: [importFile('onX markups.gpx', createGpx(5000)), showText(/^Ready to add/)],
    },
    { name: 'map-manyPoints', steps: [press(/^Import 5,000/), showText('Search')] },
    { name: 'export-content', steps: [openTool('Export everything')] },
    { name: 'points-manyRows', steps: [press('Close'), openTab('Points')] },
  ]));
