import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  blockRequests,
  centerMap,
  fillField,
  offsetFromCenter,
  openTool,
  press,
  pressMap,
  savePoint,
  showText,
  unblockRequests,
} from './support/steps';

const SEARCH_LABEL = 'Place, point or coordinates';
const CORNERS = [pressMap(20, 600), pressMap(110, 450), pressMap(200, 400), pressMap(290, 650)];

test('areas and search', async ({ openPhone }) =>
  captureScenes(await openPhone(), [
    {
      name: 'areaEditor-empty',
      variants: 'portrait',
      steps: [openTool('Draw an area'), showText(/^Tap the map at/)],
    },
    { name: 'areaEditor-content', variants: 'all', steps: [centerMap(13.5), ...CORNERS] },
    {
      name: 'areaEditor-save',
      steps: [press('Name and save'), fillField('Name', 'Schultz lease')],
    },
    { name: 'map-area', variants: 'all', steps: [press('Save')] },
    { name: 'search-empty', steps: [press('Close'), press('Search the map')] },
    {
      name: 'search-noMatches',
      steps: [fillField(SEARCH_LABEL, 'qqqxz'), showText('Nothing found')],
    },
    { name: 'search-coordinates', steps: [fillField(SEARCH_LABEL, '35.29, 111.64')] },
    {
      name: 'search-unreachable',
      steps: [blockRequests(/\/places/), fillField(SEARCH_LABEL, 'schu'), showText(/^Can’t reach/)],
    },
    {
      name: 'search-content',
      variants: 'all',
      steps: [
        unblockRequests,
        savePoint('Schultz tank stand', offsetFromCenter(100, 900)),
        fillField(SEARCH_LABEL, 'schultz'),
        showText('Schultz Pass'),
      ],
    },
    { name: 'map-place', steps: [press(/^Schultz Pass/)] },
  ]));
