import { screen } from '@testing-library/react-native';
import { addPoint, ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  runAndSettle,
} from '../support/renderApp';

async function savePointAt(coordinateText: string) {
  const phone = await launchApp();
  await runAndSettle(() => phone.mapRenderer.getMap().longPress(ORIGIN));
  await fillField('Name', 'Wallow');
  await fillField('Coordinates', coordinateText);
  await pressButton('Save');
  return phone.stores.points.getState().points;
}

test('the point form takes degrees and minutes', async () => {
  expect(await savePointAt('N45° 30.000’ W110° 15.000’')).toMatchObject([
    { lat: 45.5, lon: -110.25 },
  ]);
});

test('the point form names the cause of an ambiguous coordinate and saves nothing', async () => {
  expect(await savePointAt('45.5, 110.25')).toEqual([]);
  expect(screen.getByText(/no minus sign/)).toBeOnTheScreen();
});

test('a point is shared as text in the chosen format, with a geo link', async () => {
  const phone = await launchApp();
  await runAndSettle(() => addPoint(phone, { name: 'Truck', ...ORIGIN }));
  await openTab('Settings');
  await pressByRole('radio', 'DDM');
  await openTab('Points');
  await pressButton(/^Truck/);

  await pressButton('Share location');

  expect(phone.services.links.getSharedTexts()).toEqual([
    'Truck\n45°00.000′ N, 110°00.000′ W\ngeo:45.000000,-110.000000',
  ]);
});
