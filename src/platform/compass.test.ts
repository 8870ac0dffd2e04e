import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';
import { flushPromises } from '../../tests/support/createTestPhone';
import { compass } from './compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

function watchCompass(screen = { width: 390, height: 844 }) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);
  watchHeadingAsync.mockImplementation(async callback => {
    callback({ magHeading: 45, trueHeading: -1, accuracy: 3 });
    return { remove };
  });
  return { listener, remove, stopWatching: compass.watchHeading(listener) };
}

test('the magnetic heading is reported', () => {
  expect(watchCompass().listener).toHaveBeenCalledWith(45);
});

test('a landscape screen has no heading', () => {
  expect(watchCompass({ width: 844, height: 390 }).listener).toHaveBeenCalledWith(null);
});

test('stopping before the sensor has started still removes the subscription', async () => {
  const { remove, stopWatching } = watchCompass();
  stopWatching();
  await flushPromises();
  expect(remove).toHaveBeenCalled();
});
