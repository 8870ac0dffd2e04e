import { screen } from '@testing-library/react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { addPoint, ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../support/renderApp';

const BANGOR = { lat: 44.8, lon: -68.77 };

async function launchOfflineAt(position: { lat: number; lon: number }, settings = {}) {
  const phone = await createTestPhone({ isSubscriber: true });
  phone.services.network.setOnline(false);
  phone.stores.settings.getState().updateSettings(settings);
  phone.emitFix(position);
  await renderApp(phone);
  return phone;
}

async function openTool(name: string) {
  await pressButton('Tools');
  await pressButton(name);
}

async function setNorthWind() {
  await openTool('Wind');
  await pressByRole('radio', 'north');
}

async function projectPoint(bearing: string, range: string) {
  await openTool('Project a point');
  await fillField(/^Bearing/, bearing);
  await fillField(/^Range/, range);
  await pressButton('Mark the spot');
}

function selectPoint(phone: TestPhone, values: object) {
  return runAndSettle(() =>
    phone.stores.map.getState().setSelection({ kind: 'point', id: addPoint(phone, values).id }),
  );
}

function getConeRing(phone: TestPhone) {
  return phone.mapRenderer.getMap().getFeatures('scent-cone')[0]?.geometry.coordinates[0];
}

test('with magnetic bearings, true north at Bangor reads 15° M', async () => {
  const phone = await launchOfflineAt(BANGOR, { northReference: 'magnetic' });
  await selectPoint(phone, projectCoordinate(BANGOR, 0, 1000));
  expect(screen.getByText(/ 1[456]° M$/)).toBeOnTheScreen();
});

test('a point is projected from a bearing and a range', async () => {
  const phone = await launchOfflineAt(ORIGIN, { units: 'metric' });
  await projectPoint('0', '1,000');
  await pressButton('Save');
  expect(phone.stores.points.getState().points).toMatchObject([
    { lat: expect.closeTo(45.008993, 6), lon: expect.closeTo(-110, 6) },
  ]);
});

test('a typed magnetic bearing is converted to true', async () => {
  const phone = await launchOfflineAt(BANGOR, { northReference: 'magnetic' });
  await projectPoint('15', '300');
  await pressButton('Save');
  expect(phone.stores.points.getState().points[0].lon).toBeCloseTo(BANGOR.lon, 3);
});

test('a bearing over 360 is refused', async () => {
  await launchOfflineAt(ORIGIN);
  await projectPoint('400', '100');
  expect(screen.getByText('Enter a bearing from 0 to 360.')).toBeOnTheScreen();
});

test('heading up turns the map with the hunter', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await pressButton('Turn the map with me');
  await runAndSettle(() => phone.emitFix({ ...ORIGIN, speedMps: 1.3, courseDeg: 120 }));
  expect(phone.mapRenderer.getMap().camera.bearingDeg).toBe(120);
});

test('range rings are drawn on request', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await openTool('Range rings');
  expect(
    phone.mapRenderer
      .getMap()
      .getFeatures('range-ring-labels')
      .map(feature => feature.properties?.label),
  ).toEqual(['50 yd', '100 yd', '200 yd', '300 yd']);
});

test('a north wind carries the scent south', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await setNorthWind();
  expect(
    Math.max(
      ...getConeRing(phone)
        .slice(1, -1)
        .map(([, lat]) => lat),
    ),
  ).toBeLessThan(ORIGIN.lat);
});

test('the scent cone starts at a selected stand', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await setNorthWind();
  await selectPoint(phone, { lat: 45.01, lon: -110.01 });
  expect(getConeRing(phone)[0]).toEqual([-110.01, 45.01]);
});

test('yesterday’s wind is dropped', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await setNorthWind();
  await relaunchApp(phone, 13 * 3_600_000);
  expect(phone.stores.wind.getState().wind).toBeNull();
});

test('the list marks only the stands that suit the wind', async () => {
  const phone = await launchOfflineAt(ORIGIN);
  await selectPoint(phone, { name: 'Oak stand', preferredWindDirections: ['S'] });
  await selectPoint(phone, { name: 'Ridge stand' });
  await pressButton('Edit');
  await pressByRole('checkbox', 'N');
  await pressButton('Save');
  await setNorthWind();
  await openTab('Points');
  expect(screen.getByRole('button', { name: 'Ridge stand' })).toHaveTextContent(/Good wind now/);
  expect(screen.getByRole('button', { name: 'Oak stand' })).not.toHaveTextContent(/Good wind now/);
});

test('without a position there are no sun times', async () => {
  await launchApp();
  await openTool('Sun and moon');
  expect(screen.getByText(/appear once your position is known/)).toBeOnTheScreen();
  expect(screen.queryByText('Sunrise')).toBeNull();
});

test('navigation notes an arrival after dark', async () => {
  const phone = await createTestPhone({ isSubscriber: true });
  phone.clock.setTime(Date.parse('2026-11-08T00:00:00Z'));
  phone.emitFix(ORIGIN);
  addPoint(phone, { name: 'Truck', category: 'parking', ...projectCoordinate(ORIGIN, 0, 4000) });
  await renderApp(phone);
  await openTool('Back to Truck');
  expect(screen.getByText(/You’ll arrive after dark/)).toBeOnTheScreen();
});
