import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import {
  callAction,
  centerMap,
  offsetFromCenter,
  openTab,
  openTool,
  press,
  pressMap,
  setOnline,
} from './support/steps';

test('map', ({ party: { phone } }) =>
  captureScenes(phone, [
    { name: 'map-content', variants: 'all', steps: [] },
    { name: 'layers-content', variants: 'portrait', steps: [press('Map layers')] },
    { name: 'map-hybrid', steps: [press(/^Hybrid/, 'radio')] },
    { name: 'map-road', steps: [press('Map layers'), press(/^Road/, 'radio')] },
    {
      name: 'tools-content',
      variants: 'portrait',
      steps: [press('Map layers'), press(/^Topo/, 'radio'), press('Tools')],
    },
    { name: 'wind-content', variants: 'all', steps: [press('Wind'), press('west', 'radio')] },
    {
      name: 'ruler-empty',
      steps: [press('Close'), openTool('Ruler')],
    },
    {
      name: 'ruler-content',
      variants: 'portrait',
      steps: [centerMap(13.5), pressMap(270, 700), pressMap(340, 500), pressMap(80, 400)],
    },
    {
      name: 'map-point',
      variants: 'all',
      steps: [press('Close'), openTab('Points'), press(/^Aspen stand/)],
    },
    {
      name: 'map-busy',
      variants: 'all',
      steps: [
        press('Navigate'),
        callAction('recording', 'startRecording'),
        () => phone.walk([offsetFromCenter(320, 60)], 3),
        openTool('Range rings'),
      ],
    },
    {
      name: 'map-crowded',
      variants: 'all',
      steps: [
        setOnline(false),
        callAction('recording', 'pauseRecording'),
        () => phone.setPermissions({ isLocationPrecise: false }),
      ],
    },
  ]));
