import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  blockRequests,
  callAction,
  centerMap,
  LONG_NAME,
  offsetFromCenter,
  press,
  setOnline,
  showText,
} from './support/steps';

const PLAN = { layer: 'topo', bbox: [-111.66, 35.26, -111.6, 35.31], minZoom: 10, maxZoom: 14 };

test('charts', async ({ openPhone }) =>
  captureScenes(await openPhone(), [
    { name: 'charts-empty', steps: [centerMap(12), press('Map layers'), press(/^Offline charts/)] },
    { name: 'chartDownload-content', variants: 'all', steps: [press('Download a chart')] },
    { name: 'chartDownload-offline', steps: [setOnline(false)] },
    {
      name: 'chartDownload-overLimit',
      variants: 'all',
      steps: [setOnline(true), ...Array(7).fill(press('Larger area')), showText(/^Over 20,000/)],
    },
    {
      name: 'charts-content',
      variants: 'portrait',
      steps: [
        press('Back'),
        callAction('charts', 'startDownload', 'Schultz Pass', PLAN),
        showText(/^Ready offline/),
        callAction('charts', 'startDownload', LONG_NAME, {
          ...PLAN,
          layer: 'satellite',
          maxZoom: 16,
        }),
        setOnline(false),
      ],
    },
    { name: 'map-offline', steps: [press('Back'), centerMap(13, offsetFromCenter(90, 3600))] },
    {
      name: 'map-offlineRotated',
      steps: [
        callAction('map', 'moveCamera', { bearingDeg: 160, zoom: 13.4 }),
        ({ map }) => map.waitUntilIdle(),
      ],
    },
    {
      name: 'map-offlineLayer',
      variants: 'portrait',
      steps: [press('Map layers'), press(/^Road/, 'radio')],
    },
  ]));

test('failed and locked charts', async ({ openPhone }) =>
  captureScenes(await openPhone(), [
    {
      name: 'charts-failed',
      variants: 'all',
      steps: [
        centerMap(12),
        press('Map layers'),
        press(/^Offline charts/),
        callAction('charts', 'startDownload', 'Schultz Pass', PLAN),
        showText(/^Ready offline/),
        blockRequests(/ImageryOnly.*\/tile\/14\//),
        callAction('charts', 'startDownload', 'Dry Lake Hills', { ...PLAN, layer: 'satellite' }),
        showText(/tiles are\smissing/),
        callAction('notices', 'dismissNotice'),
      ],
    },
    { name: 'map-chartFailed', steps: [press('Back')] },
    {
      name: 'charts-locked',
      variants: 'portrait',
      steps: [
        press(/^Chart incomplete/),
        phone => phone.setSubscribed(false),
        showText(/needs a\ssubscription/),
      ],
    },
  ]));
