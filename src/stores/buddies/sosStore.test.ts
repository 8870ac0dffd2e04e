import { PASSWORD, USER } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises, type TestPhone } from '../../../tests/support/createTestPhone';
import { ORIGIN } from '../../../tests/support/records';
import { Refusal } from '../../../tests/support/scriptedServer';
import { MINUTE_MS } from '../../utils/formatTime';

async function sendSos(phone: TestPhone) {
  phone.stores.sos.getState().sendSos();
  await flushPromises();
}

test('an SOS pressed offline is delivered once after a restart, with its original time', async () => {
  const { phone, server, advanceSeconds, setOnline } = await createBuddyPhone();
  await advanceSeconds(1, {});
  await setOnline(false);
  const pressedAt = new Date(phone.clock.getTimeMs()).toISOString();
  await sendSos(phone);
  await phone.restartApp(10 * MINUTE_MS);
  expect(phone.stores.sos.getState()).toMatchObject({
    ownAlert: { position: ORIGIN },
    isDelivered: false,
  });

  await setOnline(true);
  await advanceSeconds(30);

  expect(server.alerts).toMatchObject([{ ...ORIGIN, at: pressedAt }]);
  expect(phone.stores.sos.getState().isDelivered).toBe(true);
  expect(phone.stores.outbox.getState().entries).toEqual([]);
});

test('an SOS goes over HTTP when the socket has stalled', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  server.isSocketStalled = true;

  await sendSos(phone);
  await advanceSeconds(1);

  expect(server.listRequestBodies('POST /groups/:id/sos')).toHaveLength(1);
  expect(phone.stores.sos.getState().isDelivered).toBe(true);
});

test('a refused SOS is retried with the same id until the server stores it', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  const handlers = { ...server.handlers };
  server.handlers.sos = server.handlers['POST /groups/:id/sos'] = () => new Refusal('rate_limited');
  await sendSos(phone);
  await advanceSeconds(60);

  Object.assign(server.handlers, handlers);
  await advanceSeconds(15);

  expect(server.alerts).toMatchObject([{ id: server.listFrames('sos')[0]!.payload.id }]);
});

test('pressing twice before delivery gives one alert', async () => {
  const { phone, server, setOnline } = await createBuddyPhone();
  await setOnline(false);
  await sendSos(phone);
  const { id } = phone.stores.sos.getState().ownAlert!;

  await sendSos(phone);
  await setOnline(true);

  expect(server.alerts).toMatchObject([{ id }]);
});

test('an SOS without a fix goes at once, and only the first fix follows it', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();

  await sendSos(phone);
  await advanceSeconds(5, {});

  const { id } = server.alerts[0]!;
  expect(server.listFrames('sos').map(({ payload }) => payload)).toMatchObject([
    { id, lat: null },
    { id, ...ORIGIN },
  ]);
});

test('an SOS with an outdated fix goes at once, and only the first current fix follows it', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  await advanceSeconds(1, {});
  await advanceSeconds(120);

  await sendSos(phone);
  await advanceSeconds(5, { lat: 45.02 });

  const { id } = server.alerts[0]!;
  expect(server.listFrames('sos').map(({ payload }) => payload)).toMatchObject([
    { id, ...ORIGIN },
    { id, lat: 45.02 },
  ]);
});

test('no later fix follows an SOS that has a current one', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  await advanceSeconds(1, {});

  await sendSos(phone);
  await advanceSeconds(60, { lat: 45.02 });

  expect(server.listFrames('sos')).toHaveLength(1);
});

test('an SOS pressed with a full disk is stored once there is room', async () => {
  const { phone, advanceSeconds, setOnline } = await createBuddyPhone();
  await setOnline(false);
  phone.services.database.setDiskFull(true);
  await sendSos(phone);

  phone.services.database.setDiskFull(false);
  await advanceSeconds(10);
  await phone.restartApp();

  expect(phone.stores.sos.getState().ownAlert).not.toBeNull();
});

test('an SOS that the server has stored for the previous account is not retried', async () => {
  const { phone, server } = await createBuddyPhone();
  server.handlers.sos = () => new Refusal('alert_id_taken');

  await sendSos(phone);

  expect(phone.stores.outbox.getState().entries).toEqual([]);
});

test('an SOS is sent with a full disk', async () => {
  const { phone, server } = await createBuddyPhone();
  phone.services.database.setDiskFull(true);

  await sendSos(phone);

  expect(server.alerts).toHaveLength(1);
});

test('an SOS reconnects a disconnected hunter, without sharing', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  phone.stores.sharing.getState().disconnect();

  await sendSos(phone);
  await advanceSeconds(5, {});

  expect(server.alerts).toHaveLength(1);
  expect(phone.stores.connection.getState().status).toBe('live');
  expect(server.listFrames('position')).toEqual([]);
});

test('an SOS waits through a rejected token, and goes after the next sign-in', async () => {
  const { phone, server, advanceSeconds, setOnline } = await createBuddyPhone();
  await setOnline(false);
  await sendSos(phone);
  server.isTokenRejected = true;
  await setOnline(true);
  await advanceSeconds(30);
  await phone.restartApp();
  expect(server.alerts).toEqual([]);

  server.isTokenRejected = false;
  await phone.stores.account.getState().signIn({ email: USER.email, password: PASSWORD });
  await flushPromises();

  expect(server.alerts).toHaveLength(1);
});

test('an SOS that is ended before delivery is not sent', async () => {
  const { phone, server, setOnline } = await createBuddyPhone();
  await setOnline(false);
  await sendSos(phone);

  phone.stores.sos.getState().cancelSos();
  await setOnline(true);

  expect(server.alerts).toEqual([]);
  expect(phone.stores.outbox.getState().entries).toEqual([]);
});
