import { findTrack } from '../../src/offline/trackRepository';
import { createAlert } from '../support/buddyRecords';
import { createBuddyPhone } from '../support/createBuddyPhone';
import { flushPromises } from '../support/createTestPhone';

const DEGREES_PER_METER = 1 / 111_195;
const SOS_ROUTE = 'POST /groups/:id/sos';

let phone;
let server;
let walkedM;

/** Walks north at 1 m/s. The time moves with each fix, and neither the app's timers nor the libraries' fire. */
async function walkSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) {
    walkedM += 1;
    phone.clock.setTime(phone.clock.getTimeMs() + 1000);
    const lat = 45 + walkedM * DEGREES_PER_METER;
    phone.services.location.emitFix({ lat, lon: -110, speedMps: 1, accuracyM: 3 });
    await flushPromises();
  }
}

async function runAction(action) {
  action();
  await flushPromises();
}

function getServiceText() {
  return phone.services.foregroundService.getNotification()?.body ?? null;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  ({ phone, server } = await createBuddyPhone({ stage: 'sharing' }));
  walkedM = 0;
  const { navigation, recording } = phone.stores;
  recording.getState().startRecording();
  const coordinate = { lat: 45.009, lon: -110 };
  navigation.getState().startNavigation({ type: 'place', id: 'truck', name: 'Truck', coordinate });
  await walkSeconds(1);
  await runAction(() => phone.services.appState.setForeground(false));
});

describe('with the screen off and every timer frozen', () => {
  test('one watcher and one service run, and the notification says for what', () => {
    expect(phone.services.location.getWatcherCount()).toBe(1);
    expect(getServiceText()).toBe('Sharing your position · Recording a track · Navigating');
  });

  test('samples are written', async () => {
    await walkSeconds(120);

    const track = findTrack(phone.services.database, phone.stores.recording.getState().track.id)!;
    expect(track.samples.length).toBeGreaterThanOrEqual(20);
    expect(phone.clock.getTimeMs() - track.samples.at(-1)!.timeMs!).toBeLessThanOrEqual(10_000);
  });

  test('a position is published every 15 s', async () => {
    server.frames = [];

    await walkSeconds(120);

    expect(server.listFrames('position')).toHaveLength(8);
  });

  test('the heartbeat keeps the one connection alive', async () => {
    const socketCount = server.sockets.length;

    await walkSeconds(120);

    expect(server.listFrames('heartbeat')).toHaveLength(4);
    expect(server.sockets).toHaveLength(socketCount);
  });

  test('an SOS is retried until the server answers', async () => {
    Object.assign(server, { isSocketStalled: true, isHttpStalled: true });
    await runAction(phone.stores.sos.getState().sendSos);
    await walkSeconds(60);
    expect(server.listRequestBodies(SOS_ROUTE).length).toBeGreaterThan(1);
    expect(server.alerts).toEqual([]);

    Object.assign(server, { isSocketStalled: false, isHttpStalled: false });
    await walkSeconds(60);

    expect(server.alerts).toHaveLength(1);
    expect(phone.stores.sos.getState().isDelivered).toBe(true);
  });

  test("a hidden hunter stays connected and is notified of a buddy's SOS", async () => {
    await runAction(() => phone.stores.sharing.getState().setHidden(true));
    await walkSeconds(120);

    await runAction(() => server.broadcast('sos', createAlert(server.getTimeMs())));

    expect(getServiceText()).toMatch(/^Connected to your group/);
    expect(phone.services.notifications.getShownNotifications()).toEqual([
      expect.objectContaining({ priority: 'alert', title: expect.stringContaining('Jo Ruiz') }),
    ]);
  });
});

test('when recording, navigation and the group connection end, no watcher and no service is left', async () => {
  const { navigation, recording, sharing } = phone.stores;
  await runAction(() => phone.services.appState.setForeground(true));
  await walkSeconds(20);

  recording.getState().saveRecording('Morning walk');
  navigation.getState().endNavigation();
  await runAction(sharing.getState().disconnect);
  await runAction(() => phone.services.appState.setForeground(false));

  expect(phone.services.location.getWatcherCount()).toBe(0);
  expect(getServiceText()).toBeNull();
  expect(server.sockets.filter(socket => socket.isOpen)).toEqual([]);
});

test('revoking location during a hunt stops the service and keeps the track', async () => {
  await walkSeconds(60);
  const { id, sampleCount } = phone.stores.recording.getState().track;

  phone.services.permissions.setStatuses({ location: 'denied', backgroundLocation: 'denied' });
  await runAction(() => phone.services.location.emitError('permissionDenied'));

  expect(getServiceText()).toBeNull();
  expect(sampleCount).toBeGreaterThan(10);
  expect(findTrack(phone.services.database, id)!.samples).toHaveLength(sampleCount);
});

test('an expired subscription stops nothing that is running', async () => {
  await runAction(phone.services.billing.expireSubscription);
  await walkSeconds(20);

  expect(phone.stores.entitlement.getState().isSubscriber).toBe(false);
  expect(getServiceText()).toBe('Sharing your position · Recording a track · Navigating');
});
