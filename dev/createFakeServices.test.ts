import initSqlJs from 'sql.js';
import { createFakeClock } from './clock.fake';
import { createFakeServices } from './createFakeServices';
import { createPhoneState } from './phoneState';

async function createOptions() {
  return { sqlJs: await initSqlJs(), state: createPhoneState(), clock: createFakeClock() };
}

test('a restarted app reads what the killed one wrote', async () => {
  const options = await createOptions();
  const firstRun = createFakeServices(options);
  const id = firstRun.generateId();
  firstRun.database.executeScript('CREATE TABLE item (id TEXT)');
  firstRun.database.runStatement('INSERT INTO item VALUES (?)', [id]);
  firstRun.killApp();

  expect(createFakeServices(options).database.selectRows('SELECT id FROM item')).toEqual([{ id }]);
});

test('the timers of a killed app do not run', async () => {
  const options = await createOptions();
  const services = createFakeServices(options);
  const callback = jest.fn();
  services.clock.startInterval(callback, 1000);
  options.clock.advanceTime(2000);
  services.killApp();
  options.clock.advanceTime(5000);

  expect(callback).toHaveBeenCalledTimes(2);
});

test('a full disk refuses writes and allows reads, also after a save', async () => {
  const { database, saveDatabase } = createFakeServices(await createOptions());
  database.executeScript('CREATE TABLE item (id TEXT)');
  database.setDiskFull(true);
  saveDatabase();

  expect(() => database.runStatement("INSERT INTO item VALUES ('a')")).toThrow('disk is full');
  expect(database.selectRows('SELECT id FROM item')).toEqual([]);
});

test('going offline fails a request in flight', async () => {
  const transport = { fetch: () => new Promise(() => {}) };
  const { network } = createFakeServices({ ...(await createOptions()), transport });
  const response = network.fetch(new Request('http://localhost/health'));
  network.setOnline(false);

  await expect(response).rejects.toThrow('Network request failed');
});
