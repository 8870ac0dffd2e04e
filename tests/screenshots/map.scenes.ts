import { FRAMES } from '../../dev/preview/frames';
import { common } from '../../src/i18n/en/common';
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
  showText,
  type Step,
} from './support/steps';

const SMALL_VIEWPORT = { width: FRAMES.smallPhone.width, height: FRAMES.smallPhone.height };

/** Sets the text directly, because `showNotice` would time out during the capture. */
function setNotice(text: string | null): Step {
  return ({ page }) =>
    page.evaluate(value => window.preview.stores.notices.setState({ text: value }), text);
}

function setAccuracy(accuracyM: number): Step {
  return ({ page }) =>
    page.evaluate(value => window.preview.gps.configure({ accuracyM: value }), accuracyM);
}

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
    { name: 'wind-empty', variants: 'portrait', steps: [press('Wind')] },
    { name: 'wind-content', variants: 'all', steps: [press('west', 'radio')] },
    {
      name: 'ruler-empty',
      variants: 'portrait',
      steps: [press('Close'), openTool('Ruler')],
    },
    {
      name: 'ruler-content',
      variants: 'all',
      steps: [centerMap(13.5), pressMap(270, 700), pressMap(340, 500), pressMap(80, 400)],
    },
    {
      name: 'map-point',
      variants: 'all',
      steps: [press('Close'), openTab('Points'), press(/^Aspen stand/)],
    },
    {
      name: 'map-pointDetails',
      variants: 'all',
      steps: [({ page }) => page.setViewportSize(SMALL_VIEWPORT), press('Show details')],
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
    { name: 'map-chipsScrolled', variants: 'portrait', steps: [press('Show more status')] },
    { name: 'map-poorAccuracy', variants: 'all', steps: [setAccuracy(80), showText('±262 ft')] },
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

test('alerts and notices', ({ party: { phone, groupId, buddies } }) =>
  captureScenes(phone, [
    { name: 'map-notice', variants: 'all', steps: [setNotice(common.saveFailed)] },
    { name: 'buddies-notice', variants: 'all', steps: [openTab('Buddies')] },
    { name: 'about-notice', variants: 'all', steps: [openTab('Settings'), press(/^About/)] },
    {
      name: 'map-overdueNotice',
      variants: 'all',
      steps: [
        press('Back'),
        openTab('Map'),
        () =>
          buddies[0]!.callApi(api =>
            api.PUT('/groups/{groupId}/return-deadline', {
              params: { path: { groupId } },
              body: { returnDeadline: new Date().toISOString() },
            }),
          ),
        showText(/is overdue/),
      ],
    },
    {
      name: 'wind-overdue',
      variants: 'all',
      steps: [setNotice(null), openTool('Wind'), press('west', 'radio')],
    },
    {
      name: 'navigation-overdue',
      variants: 'all',
      steps: [press(/Jo Rivera is overdue/), press('Navigate to Jo')],
    },
    { name: 'navigation-notice', variants: 'all', steps: [setNotice(common.saveFailed)] },
    {
      name: 'map-overdueCollapsed',
      variants: 'all',
      steps: [setNotice(null), press('Minimize this alert')],
    },
  ]));
