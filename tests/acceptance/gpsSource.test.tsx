import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, runAndSettle } from '../support/renderApp';

let phone;

beforeEach(async () => {
  phone = await launchApp();
  await openTab('Settings');
  await pressButton(/^GPS source/);
});

test('with no fix, the screen says so and explains pairing', () => {
  expect(screen.getByText(/Searching for satellites/)).toBeOnTheScreen();
  expect(screen.getByText(/pair it in Settings/)).toBeOnTheScreen();
});

test('the accuracy follows the receiver', async () => {
  await runAndSettle(() => phone.emitFix({ lat: 45, lon: -110, accuracyM: 30 }));
  await runAndSettle(() => phone.emitFix({ lat: 45, lon: -110, accuracyM: 3 }));

  expect(screen.getByText('Receiving a position')).toBeOnTheScreen();
  expect(screen.getByText('±10 ft')).toBeOnTheScreen();
});

test('a receiver that goes silent shows the age of its last fix', async () => {
  await runAndSettle(() => phone.emitFix({ lat: 45, lon: -110 }));

  await runAndSettle(() => phone.clock.advanceTime(45_000));

  expect(screen.getByText('Last known position')).toBeOnTheScreen();
  expect(screen.getByText('45 s')).toBeOnTheScreen();
});
