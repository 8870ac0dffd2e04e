import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeAll(() => Object.assign(globalThis, { WebSocket: jest.fn() }));

test('no reachability probe goes to a third party', () => {
  createNetwork('https://api.example.com');

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall![0];
  expect(configuration.reachabilityUrl).toBe('https://api.example.com/health');
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('for the state %j, isOnline is %s', (state, isExpectedOnline) => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').watchConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state);

  expect(listener).toHaveBeenCalledWith(isExpectedOnline);
});
