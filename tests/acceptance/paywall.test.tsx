import { screen } from '@testing-library/react-native';
import type { TestPhone } from '../support/createTestPhone';
import {
  launchApp,
  pressButton,
  pressByRole,
  relaunchApp,
  runAndSettle,
} from '../support/renderApp';

async function selectTopo() {
  await pressButton('Map layers');
  await pressByRole('radio', /Topo/);
}

function isTopoShown(phone: TestPhone) {
  return JSON.stringify(phone.mapRenderer.getMap().getStyle()).includes('/topo/');
}

test('after a purchase the action that opened the paywall continues', async () => {
  const phone = await launchApp();
  await selectTopo();
  expect(isTopoShown(phone)).toBe(false);
  await pressButton('Subscribe');
  expect(isTopoShown(phone)).toBe(true);
});

test('closing the paywall drops the action', async () => {
  const phone = await launchApp();
  await selectTopo();
  await pressButton('Close');
  await runAndSettle(() => phone.services.billing.grantSubscription());
  expect(isTopoShown(phone)).toBe(false);
});

test('a failed purchase is explained', async () => {
  const phone = await launchApp();
  await selectTopo();
  phone.services.billing.setBehavior('fail');
  await pressButton('Subscribe');
  expect(screen.getByText(/The store couldn’t complete that/)).toBeOnTheScreen();
});

test('a pending purchase unlocks when the store confirms it', async () => {
  const phone = await launchApp();
  await selectTopo();
  phone.services.billing.setBehavior('pend');
  await pressButton('Subscribe');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  await runAndSettle(() => phone.services.billing.grantSubscription());
  expect(isTopoShown(phone)).toBe(true);
});

test('a cached entitlement shows topo at a cold start while the store never answers', async () => {
  const phone = await launchApp({ isSubscriber: true });
  await selectTopo();
  phone.services.billing.setBehavior('neverAnswer');
  await relaunchApp(phone);
  expect(isTopoShown(phone)).toBe(true);
});
