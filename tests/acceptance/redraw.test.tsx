import { screen } from '@testing-library/react-native';
import { createPosition } from '../support/buddyRecords';
import { createBuddyPhone } from '../support/createBuddyPhone';
import { addPoint, ORIGIN } from '../support/records';
import { renderApp, runAndSettle } from '../support/renderApp';
import { addRoute } from '../support/routeRecords';
import { createWalk, emitPath } from '../support/walks';

const WALK = createWalk(ORIGIN, 0, 400, 5);

/** The main map while recording, navigating and sharing, one fix before the end of `WALK`. */
async function launchHunt() {
  const { phone, broadcast } = await createBuddyPhone({ stage: 'sharing' });
  addPoint(phone);
  phone.stores.recording.getState().startRecording();
  phone.stores.navigation.getState().startNavigation({ type: 'route', id: addRoute(phone) });
  emitPath(phone, WALK.slice(0, -1));
  await broadcast('position', createPosition(phone.clock.getTimeMs()));
  await renderApp(phone);
  return phone;
}

function listTexts() {
  return screen.UNSAFE_root.findAll(node => (node.type as string) === 'Text');
}

test('a fix gives the map new data only for the position and the ends of the lines', async () => {
  const phone = await launchHunt();
  const { overlays } = phone.mapRenderer.getMap();
  const earlierOverlays = new Map(overlays);

  await runAndSettle(() => phone.emitFix(WALK.at(-1)!));

  const changedIds = [...overlays.values()]
    .filter(({ id, data }) => data !== earlierOverlays.get(id)?.data)
    .map(({ id }) => id);
  expect(changedIds.sort()).toEqual(['navigation-chunk', 'position', 'recording-tail']);
});

test('a fix renders the live figures and leaves the tab bar alone', async () => {
  const phone = await launchHunt();
  const earlierProps = new Set(listTexts().map(node => node.props));

  await runAndSettle(() => phone.emitFix(WALK.at(-1)!));

  const renderedTexts = listTexts()
    .filter(node => !earlierProps.has(node.props))
    .map(node => node.props.children);
  expect(renderedTexts).toContainEqual(expect.stringMatching(/\d/));
  expect(renderedTexts).not.toContain('Settings');
});

test('a buddy’s position gives the empty SOS overlay no new data', async () => {
  const { phone, broadcast } = await createBuddyPhone({ stage: 'sharing' });
  await renderApp(phone);
  const { overlays } = phone.mapRenderer.getMap();
  const earlierData = overlays.get('sos')!.data;

  await runAndSettle(() => broadcast('position', createPosition(phone.clock.getTimeMs())));

  expect(overlays.get('buddies')!.data.features).toHaveLength(1);
  expect(overlays.get('sos')!.data).toBe(earlierData);
});
