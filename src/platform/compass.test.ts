import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';
import { flushPromises } from '../../tests/support/createTestPhone';
import { compass } from './compass';
import { getScreenRotationDeg } from './screenRotation';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('./screenRotation', () => ({ getScreenRotationDeg: jest.fn() }));

function watchCompass({ magHeading = 135, rotationDeg = 0 } = {}) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  getScreenRotationDeg.mockResolvedValue(rotationDeg);
  watchHeadingAsync.mockImplementation(async callback => {
    callback({ magHeading, trueHeading: -1, accuracy: 3 });
    return { remove };
  });
  return { listener, remove, stopWatching: compass.watchHeading(listener) };
}

test.each([
  [0, 135],
  [90, 225],
  [180, 315],
  [270, 45],
  [null, null],
])('a device at 135° with a screen rotation of %s reports %s', async (rotationDeg, expectedDeg) => {
  const { listener } = watchCompass({ rotationDeg });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[expectedDeg]]);
});

test('an invalid reading has no heading', async () => {
  const { listener } = watchCompass({ magHeading: -1, rotationDeg: 90 });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[null]]);
});

test('a rotation of the screen updates the heading with no new reading', async () => {
  const { listener } = watchCompass();
  getScreenRotationDeg.mockResolvedValue(90);
  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(225);
});

test('a reading that is pending at the stop is dropped', async () => {
  const { listener, stopWatching } = watchCompass();
  stopWatching();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test('stopping before the sensor has started still removes the subscription', async () => {
  const { remove, stopWatching } = watchCompass();
  stopWatching();
  await flushPromises();
  expect(remove).toHaveBeenCalled();
});
