import { screen } from '@testing-library/react-native';
import { type Offset, toCoordinate } from '../support/guidanceFixtures';
import { addPoint } from '../support/records';
import { launchApp, pressButton, runAndSettle } from '../support/renderApp';

const CORNERS: Offset[] = [
  [0, 0],
  [0, 1000],
  [609, 1000],
];

async function measureAsFreeUser() {
  const phone = await launchApp();
  await runAndSettle(() => addPoint(phone));
  const map = phone.mapRenderer.getMap();
  await pressButton('Tools');
  await pressButton(/Ruler/);
  CORNERS.forEach(corner => map.press(toCoordinate(corner)));
  return map;
}

test('the ruler shows the sum of its segments and the last bearing', async () => {
  await measureAsFreeUser();
  expect(screen.getByText('1.00 mi')).toBeOnTheScreen();
  expect(screen.getByText('90° T')).toBeOnTheScreen();
});

test('Undo removes the last segment', async () => {
  await measureAsFreeUser();
  await pressButton('Undo');
  expect(screen.getByText('0.62 mi')).toBeOnTheScreen();
  expect(screen.getByText('0° T')).toBeOnTheScreen();
});

test.each(['Clear', 'Close'])('%s removes the line from the map', async label => {
  const map = await measureAsFreeUser();
  await pressButton(label);
  expect(map.getFeatures('ruler')).toEqual([]);
});

test('a press on a pin does not end the measurement', async () => {
  const map = await measureAsFreeUser();
  map.pressFeature('points');
  expect(screen.getByText('1.00 mi')).toBeOnTheScreen();
});
