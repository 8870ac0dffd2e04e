import { Client } from 'pg';
import initSqlJs from 'sql.js';
import { createGroup, registerUnconfirmedUser, type ApiUser } from '../../dev/demo/apiUsers';
import { HOST } from '../../dev/stack/listen';
import { waitFor } from '../../dev/stack/waitFor';
import { createRandom } from '../../dev/createRandom';
import { createSosDrill } from './support/createSosDrill';
import { decodeMessages } from './support/decodeMessages';
import { createRestartableServer } from './support/restartableServer';
import { startHunter, type Hunter } from './support/startHunter';
import { startUnreliableProxy } from './support/unreliableProxy';

const GROUP_COUNT = 25;
const SENDERS_PER_GROUP = 2;
const ALERTS_PER_SENDER = 20;
const ALERT_COUNT = GROUP_COUNT * SENDERS_PER_GROUP * ALERTS_PER_SENDER;
/** The lookbehind leaves out the seconds of a timestamp. */
const LATITUDE_PATTERN = /(?<!\d:?)45\.1\d*/g;

const random = createRandom(Number(process.env.FAULT_SEED ?? 20_261_107));
const drill = createSosDrill(random);
let server: Awaited<ReturnType<typeof createRestartableServer>>;
let proxy: Awaited<ReturnType<typeof startUnreliableProxy>>;
let groups: Hunter[][] = [];

async function registerGroup(groupIndex: number) {
  const users = await Promise.all(
    Array.from({ length: SENDERS_PER_GROUP + 1 }, (_, index) =>
      registerUnconfirmedUser(`http://${HOST}:${server.apiPorts[groupIndex % 2]}`, {
        email: `hunter${groupIndex}.${index}@example.com`,
        displayName: `Hunter ${index}`,
      }),
    ),
  );
  await createGroup('Elk camp', users[0]!, users.slice(1));
  return users;
}

async function restartProcesses() {
  const processes = server.apiWorkers.flatMap(apiWorker => [apiWorker, server.redis]);
  for (const [index, { restart }] of processes.entries()) {
    const dueCount = (ALERT_COUNT * (index + 1)) / (processes.length + 2);
    await waitFor(`${dueCount} alerts`, () => drill.alertIds.length >= dueCount);
    await restart();
    await server.waitUntilHealthy();
  }
}

beforeAll(async () => {
  const sqlJs = await initSqlJs();
  server = await createRestartableServer();
  await server.start();
  proxy = await startUnreliableProxy(server.apiPorts, random);
  const userGroups: ApiUser[][] = [];
  for (let index = 0; index < GROUP_COUNT; index++) {
    userGroups.push(await registerGroup(index));
  }
  groups = await Promise.all(
    userGroups.map(users => Promise.all(users.map(user => startHunter(sqlJs, proxy.url, user)))),
  );
  await Promise.all([
    restartProcesses(),
    ...groups.flatMap(([receiver, ...senders]) =>
      senders.map(sender => drill.sendAlerts(sender, receiver!, ALERTS_PER_SENDER)),
    ),
  ]);
});

afterAll(async () => {
  groups.flat().forEach(({ services }) => services.killApp());
  proxy?.stop();
  await server?.stop();
});

/** An SOS carries its position even while its sender is hidden. */
function listSentPositions() {
  return proxy
    .listClientStreams()
    .flatMap(decodeMessages)
    .filter(message => !/^POST \/groups\/[\w-]+\/sos |,"sos",/.test(message))
    .flatMap(message =>
      [...message.matchAll(LATITUDE_PATTERN)].map(([lat]) => ({
        message,
        ...drill.fixesByLat.get(Number(lat))!,
      })),
    );
}

test('the link dropped and stalled many times', () => {
  expect(proxy.faultCounts.drop).toBeGreaterThan(50);
  expect(proxy.faultCounts.stall).toBeGreaterThan(50);
});

test('the server stores each of 1,000 alerts exactly once', async () => {
  const client = new Client(server.databaseUrl);
  await client.connect();
  const { rows } = await client.query('SELECT id FROM sos_alerts').finally(() => client.end());

  expect(new Set(drill.alertIds).size).toBe(1000);
  expect(rows.map(({ id }) => id).sort()).toEqual([...drill.alertIds].sort());
});

test("a buddy's phone announces each alert exactly once", () => {
  const notificationIds = groups.flatMap(([receiver]) => receiver!.notificationIds);

  expect(notificationIds.sort()).toEqual(drill.alertIds.map(id => `sos-${id}`).sort());
});

test('no fix that was taken while hidden is on the link', () => {
  const positions = listSentPositions();

  expect([...drill.fixesByLat.values()].some(({ isHidden }) => isHidden)).toBe(true);
  expect(positions.length).toBeGreaterThan(50);
  expect(positions.filter(({ isHidden }) => isHidden)).toEqual([]);
});

test('no earlier fix is sent after Hide', () => {
  const latePositions = listSentPositions().filter(({ message, hiddenAtMs }) => {
    const { at, fixAgeMs } = JSON.parse(message).at(-1);
    return Date.parse(at) + fixAgeMs > hiddenAtMs;
  });

  expect(latePositions).toEqual([]);
});
