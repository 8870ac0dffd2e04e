import { screen } from '@testing-library/react-native';
import { PASSWORD, USER } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  runAndSettle,
} from '../support/renderApp';
import { Refusal } from '../support/scriptedServer';

async function openSignIn() {
  const app = await launchBuddyApp({ stage: 'signedOut' });
  await openTab('Buddies');
  await pressButton('Sign in');
  return app;
}

async function submitCredentials() {
  await fillField('Email', ` ${USER.email} `);
  await fillField('Password', PASSWORD);
  await pressDialogButton('Sign in');
}

test('signing in with a password opens the group, which Connect makes live', async () => {
  const { server } = await openSignIn();

  await submitCredentials();

  expect(server.listRequestBodies('POST /auth/login')).toMatchObject([
    { username: USER.email, password: PASSWORD },
  ]);
  await screen.findByText('You’re disconnected');
  await pressButton('Connect');
  expect(await screen.findByText('Live · 2 of 25 members')).toBeOnTheScreen();
});

test('a wrong password is named, and what was typed stays', async () => {
  const { server } = await openSignIn();
  server.handlers['POST /auth/login'] = () => new Refusal('invalid_credentials');

  await submitCredentials();

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('registering with a short password sends nothing', async () => {
  const { server } = await openSignIn();
  await pressButton(/Create an account/);

  await fillField('Password', 'short');
  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a link that confirms the address carries the current token', async () => {
  const { phone, server } = await launchBuddyApp({
    prepareServer: server => (server.user = { ...USER, emailConfirmed: false }),
  });
  await openTab('Buddies');
  expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
  server.user = USER;

  await runAndSettle(() => phone.services.links.emitIncomingUrl('ridgetine://sign-in?token=a-B_1'));

  expect(server.requests).toContainEqual({
    route: 'POST /auth/verify',
    body: { token: 'a-B_1' },
    authorization: 'Bearer token-1',
  });
  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test('an expired link says to ask for a new one', async () => {
  const { phone, server } = await launchBuddyApp({ stage: 'signedOut' });
  server.handlers['POST /auth/verify'] = () => new Refusal('invalid_magic_link');

  await runAndSettle(() => phone.services.links.emitIncomingUrl('ridgetine://sign-in?token=old'));

  expect(await screen.findByText(/Ask for a new one/)).toBeOnTheScreen();
});

test('a rejected token leaves the map alone, and Buddies asks to sign in', async () => {
  const { server } = await launchBuddyApp();

  await runAndSettle(() => server.sockets.at(-1)!.close(4401));

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  await openTab('Buddies');
  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
});

test('signing out warns of an unsent SOS', async () => {
  const { phone, setOnline } = await launchBuddyApp();
  await setOnline(false);
  await runAndSettle(phone.stores.sos.getState().sendSos);
  await openTab('Settings');
  await pressButton(/Alex Moss/);

  await pressButton(/Sign out/);

  expect(await screen.findByText('Your SOS hasn’t been sent')).toBeOnTheScreen();
});

test('Restore asks for sign-in first, then restores', async () => {
  const { phone } = await launchBuddyApp({ stage: 'signedOut', isSubscriber: false });
  const restore = jest.spyOn(phone.services.billing, 'restore');
  await openTab('Settings');
  await pressButton(/Subscription/);

  await pressButton('Restore purchase');
  expect(restore).not.toHaveBeenCalled();
  await submitCredentials();

  expect(restore).toHaveBeenCalledTimes(1);
});
