import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { addPoint, ORIGIN } from '../support/records';
import { fillField, launchApp, runAndSettle } from '../support/renderApp';

const OFFSET_COORDINATE = projectCoordinate(ORIGIN, 90, 500);

async function launchWithFix(window = { width: 390, height: 844 }) {
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  const map = phone.mapRenderer.getMap();
  return { phone, map, moveCamera: jest.spyOn(map, 'moveCamera') };
}

/** Jest runs no layout, so this reports the card's height to the view around it. */
async function openPointCard(phone, height: number) {
  await runAndSettle(() =>
    phone.stores.map
      .getState()
      .setSelection({ kind: 'point', id: addPoint(phone, OFFSET_COORDINATE).id }),
  );
  let view = screen.getByRole('heading', { name: 'North stand' });
  while (!(view.props.onLayout && view.props.pointerEvents === 'box-none')) {
    view = view.parent!;
  }
  await runAndSettle(() => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } }));
}

function resizeMap(width: number, height: number) {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width, height } } }),
  );
}

test('a card that opens moves the followed position above it', async () => {
  const { phone, moveCamera } = await launchWithFix();

  await openPointCard(phone, 200);

  const [target, { padding }] = moveCamera.mock.lastCall;
  expect(target).toEqual({ center: ORIGIN });
  expect(padding.bottom).toBeGreaterThanOrEqual(200);
});

test('a card that opens does not move a panned map', async () => {
  const { phone, map, moveCamera } = await launchWithFix();
  map.pan({ center: OFFSET_COORDINATE });
  moveCamera.mockClear();

  await openPointCard(phone, 200);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('a rotation keeps the center of a panned map', async () => {
  const { map, moveCamera } = await launchWithFix();
  await resizeMap(390, 760);
  map.pan({ center: OFFSET_COORDINATE });
  moveCamera.mockClear();

  await resizeMap(640, 300);

  expect(moveCamera.mock.lastCall[0]).toEqual({ center: OFFSET_COORDINATE });
});

test('in the wide layout, the map marks the point that the form adds', async () => {
  const { map } = await launchWithFix({ width: 1024, height: 768 });

  await runAndSettle(() => map.longPress({ lat: 45.01, lon: -110.01 }));

  expect(map.getFeatures('draft-point')).toMatchObject([
    { geometry: { coordinates: [-110.01, 45.01] } },
  ]);
});

test('the mark of a new point follows the typed coordinates', async () => {
  const { map } = await launchWithFix({ width: 1024, height: 768 });
  await runAndSettle(() => map.longPress(OFFSET_COORDINATE));

  await fillField('Coordinates', '45.002, -110.003');

  expect(map.getFeatures('draft-point')).toMatchObject([
    { geometry: { coordinates: [-110.003, 45.002] } },
  ]);
});
