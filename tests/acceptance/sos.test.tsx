import { fireEvent, screen } from '@testing-library/react-native';
import { createAlert } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { fillField, openTab, pressButton, runAndSettle } from '../support/renderApp';

async function holdSosButton() {
  const button = await screen.findByRole('button', { name: /Hold for SOS/ });
  await runAndSettle(() => fireEvent(button, 'longPress'));
}

test('the sender sees it unsent, then stored, then who is on the way', async () => {
  const { server, broadcast, setOnline } = await launchBuddyApp({ isSubscriber: false });
  await setOnline(false);

  await pressButton('SOS');
  await holdSosButton();
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('Reached the server')).toBeOnTheScreen();

  const receipts = [{ userId: 'jo', displayName: 'Jo Ruiz', onTheWay: true }];
  await broadcast('sos_updated', { ...server.alerts[0], receipts });
  expect(await screen.findByText('Seen by Jo · Jo is on the way')).toBeOnTheScreen();
});

test('a plain tap sends only after a confirmation', async () => {
  const { server } = await launchBuddyApp();
  await pressButton('SOS');

  await pressButton(/Hold for SOS/);
  expect(server.alerts).toEqual([]);
  await pressButton('Send SOS');

  expect(server.alerts).toHaveLength(1);
});

test('the SOS screen offers 911 and a text with the coordinates, and gives the age of an old fix', async () => {
  const { phone, advanceSeconds } = await launchBuddyApp();
  await advanceSeconds(1, {});
  await advanceSeconds(180);
  await pressButton('SOS');

  await pressButton('Call 911');
  await pressButton('Text for help');

  expect(await screen.findByText('From 3 min ago')).toBeOnTheScreen();
  expect(phone.services.links.getOpenedUrls().map(decodeURIComponent)).toEqual([
    'tel:911',
    expect.stringMatching(/^sms:.body=SOS\. Alex Moss needs help.*45\.00000, -110\.00000$/),
  ]);
});

test('a hidden sender can start sharing without a subscription', async () => {
  const { phone } = await launchBuddyApp({ stage: 'sharing', isSubscriber: false });
  await pressButton(/Hide my location/);
  await pressButton('SOS');
  await holdSosButton();

  await pressButton('Start sharing');

  expect(phone.stores.sharing.getState().isHidden).toBe(false);
});

test('the sender ends the SOS', async () => {
  const { server } = await launchBuddyApp();
  await pressButton('SOS');
  await holdSosButton();

  await pressButton(/I’m safe/);
  await pressButton('End SOS');

  expect(server.alerts).toMatchObject([{ resolved: true }]);
  expect(screen.queryByText('Reached the server')).toBeNull();
});

test('a member who opens the app after an SOS sees the open alert, centered', async () => {
  const { phone, getFeatures } = await launchBuddyApp({
    prepareServer: server => (server.alerts = [createAlert(server.getTimeMs())]),
  });

  expect(await screen.findByText('Jo Ruiz needs help')).toBeOnTheScreen();
  expect(getFeatures('sos')).toHaveLength(1);
  expect(phone.mapRenderer.getMap().camera.center).toEqual({ lat: 45.018, lon: -110 });
});

test('an alert counts as seen only once the screen is on', async () => {
  const { phone, server, broadcast } = await launchBuddyApp();
  await runAndSettle(() => phone.services.appState.setForeground(false));
  server.alerts = [createAlert(server.getTimeMs())];
  await broadcast('sos', server.alerts[0]!);
  expect(server.alerts[0]!.receipts).toEqual([]);

  await runAndSettle(() => phone.services.appState.setForeground(true));

  expect(await screen.findByText('Seen by you')).toBeOnTheScreen();
});

test('a free member answers an SOS and navigates to it', async () => {
  const { phone, server } = await launchBuddyApp({
    isSubscriber: false,
    prepareServer: server => (server.alerts = [createAlert(server.getTimeMs())]),
  });

  await pressButton('On my way');

  expect(server.alerts[0]!.receipts).toMatchObject([{ onTheWay: true }]);
  expect(phone.stores.navigation.getState().session?.target).toMatchObject({
    type: 'sos',
    id: 'jo',
  });
});

test('the leader resolves an SOS', async () => {
  await launchBuddyApp({
    prepareServer: server => (server.alerts = [createAlert(server.getTimeMs())]),
  });

  await pressButton('Mark as resolved');
  await pressButton('Resolve');

  expect(screen.queryByText('Jo Ruiz needs help')).toBeNull();
});

async function receiveSosWhileNamingTrack() {
  const { phone, server, broadcast } = await launchBuddyApp();
  await runAndSettle(() => phone.stores.recording.getState().startRecording());
  await pressButton('Open the recording');
  await pressButton('Stop and save');
  await fillField('Name', 'Walk to the saddle');
  server.alerts = [createAlert(server.getTimeMs())];
  await broadcast('sos', server.alerts[0]!);
}

test('an SOS keeps the name that is being typed for a track', async () => {
  await receiveSosWhileNamingTrack();

  expect(screen.getByDisplayValue('Walk to the saddle')).toBeOnTheScreen();
});

test('saving a track leaves the card of an SOS open', async () => {
  await receiveSosWhileNamingTrack();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'On my way' })).toBeOnTheScreen();
});

test("the sender's row in Buddies names the SOS", async () => {
  await launchBuddyApp({
    prepareServer: server => (server.alerts = [createAlert(server.getTimeMs())]),
  });

  await openTab('Buddies');

  expect(screen.getByText(/^SOS · /)).toBeOnTheScreen();
});
