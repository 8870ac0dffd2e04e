import { AppState } from 'react-native';
import { appState } from './appState';

test('a system prompt over the app does not count as the background', () => {
  const listener = jest.fn();
  appState.watchForeground(listener);
  const emitChange = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(emitChange);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)('in the state %s, isForeground is %s', (state, isExpectedForeground) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(isExpectedForeground);
});
