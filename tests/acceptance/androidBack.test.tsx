import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { launchApp, openTab, runAndSettle } from '../support/renderApp';

let backListeners;

/** As on Android, the newest listener that returns true takes the press. */
function pressBack() {
  return runAndSettle(() => backListeners.findLast(listener => listener()));
}

async function launchWithRuler() {
  const phone = await launchApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  await runAndSettle(() => phone.stores.map.getState().setSelection({ kind: 'ruler' }));
  return phone;
}

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
});
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test("Back closes the map's card", async () => {
  const phone = await launchWithRuler();

  await pressBack();

  expect(phone.stores.map.getState().selection).toBeNull();
});

test('Back on another tab returns to the map and keeps its card', async () => {
  const phone = await launchWithRuler();
  await openTab('Settings');

  await pressBack();

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(phone.stores.map.getState().selection).not.toBeNull();
});
