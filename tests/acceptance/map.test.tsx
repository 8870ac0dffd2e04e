import { screen } from '@testing-library/react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createTestPhone } from '../support/createTestPhone';
import { addPoint, ORIGIN } from '../support/records';
import { launchApp, pressButton, relaunchApp, renderApp, runAndSettle } from '../support/renderApp';

const ELSEWHERE = projectCoordinate(ORIGIN, 90, 3000);

async function launchWithPermissions(statuses: object) {
  const phone = await createTestPhone({ isSubscriber: true });
  Object.assign(phone.state.permissions, statuses);
  await phone.restartApp();
  await renderApp(phone);
  return phone;
}

test('acceptance 11: without the location permission the map is a map reader', async () => {
  const phone = await launchWithPermissions({ location: 'denied' });
  await runAndSettle(() =>
    phone.stores.map.getState().setSelection({ kind: 'point', id: addPoint(phone).id }),
  );
  expect(screen.getByText('No GPS – map reader mode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Navigate' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Record track' })).toBeDisabled();
});

test('approximate location has its own banner', async () => {
  await launchWithPermissions({ isLocationPrecise: false });
  expect(screen.getByText('Approximate location only')).toBeOnTheScreen();
});

test('the banner says when location services are off', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.services.location.emitError('servicesOff'));
  expect(screen.getByText(/Location services are off/)).toBeOnTheScreen();
});

test('the searching banner goes with the first fix', async () => {
  const phone = await launchApp();
  expect(screen.getByText(/Searching for satellites/)).toBeOnTheScreen();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  expect(screen.queryByText(/Searching for satellites/)).toBeNull();
});

test('the map follows the hunter until it is panned', async () => {
  const phone = await launchApp();
  const map = phone.mapRenderer.getMap();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  expect(map.camera.center).toEqual(ORIGIN);
  await runAndSettle(() => map.pan({ center: ELSEWHERE }));
  await runAndSettle(() => phone.emitFix(ORIGIN));
  expect(map.camera.center).toEqual(ELSEWHERE);
});

test('Center on me returns to the hunter', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  await runAndSettle(() => phone.mapRenderer.getMap().pan({ center: ELSEWHERE }));
  await pressButton('Center on me');
  expect(phone.mapRenderer.getMap().camera.center).toEqual(ORIGIN);
});

test('the last view is restored at launch', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.mapRenderer.getMap().pan({ center: ELSEWHERE, zoom: 12 }));
  await relaunchApp(phone);
  expect(phone.mapRenderer.getMap().camera).toMatchObject({ center: ELSEWHERE, zoom: 12 });
});

test('the first run can be skipped', async () => {
  await launchApp({ isFirstRun: true });
  await pressButton('Skip for now');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
