import { clock } from './clock';

jest.useFakeTimers();

test('a cancelled timeout does not fire', () => {
  const callback = jest.fn();
  clock.startTimeout(callback, 1000);
  clock.startTimeout(callback, 1000)();

  jest.advanceTimersByTime(5000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('an interval repeats until it is cancelled', () => {
  const callback = jest.fn();
  const cancelInterval = clock.startInterval(callback, 1000);

  jest.advanceTimersByTime(2000);
  cancelInterval();
  jest.advanceTimersByTime(2000);

  expect(callback).toHaveBeenCalledTimes(2);
});
