import { randomBytes } from 'node:crypto';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBackend, isHealthy, type Backend } from '../../../dev/stack/backend';
import { DEV_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../../dev/stack/dataStores';
import { findFreePort, HOST } from '../../../dev/stack/listen';
import { startMailSink } from '../../../dev/stack/mailSink';
import { waitFor } from '../../../dev/stack/waitFor';

const LOG_PATH = path.resolve(__dirname, '../../../artifacts/integration/server.log');

/** Two API workers, the job worker and a Redis of their own, on a new database. */
export async function createRestartableServer() {
  const name = `ridgetine_integration_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  const [redisPort, ...apiPorts] = await Promise.all([0, 0, 0].map(findFreePort));
  const mailSink = await startMailSink(() => {});
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  writeFileSync(LOG_PATH, '');

  function createProcesses() {
    return createBackend({
      databaseUrl,
      redisKeyPrefix: name,
      apiPorts: [],
      smtpPort: mailSink.port,
      previewPort: 0,
      env: { REDIS_URL: `redis://${HOST}:${redisPort}`, SOS_EMAIL_DELAY_S: '3600' },
      writeLog: line => appendFileSync(LOG_PATH, `${line}\n`),
    });
  }

  function startProcess(runCommand: (processes: Backend) => Promise<void>) {
    let processes = createProcesses();
    void runCommand(processes);
    return {
      kill: () => processes.stop('SIGKILL'),
      async restart() {
        await processes.stop('SIGKILL');
        processes = createProcesses();
        void runCommand(processes);
      },
    };
  }

  const redisArgs = ['--bind', HOST, '--port', String(redisPort), '--save', ''];
  const redis = startProcess(processes => processes.runCommand('redis', 'redis-server', redisArgs));
  const jobWorker = createProcesses();
  const apiWorkers: ReturnType<typeof startProcess>[] = [];
  const waitUntilHealthy = () =>
    Promise.all(apiPorts.map(port => waitFor(`/health on port ${port}`, () => isHealthy(port))));

  return {
    apiPorts,
    apiWorkers,
    databaseUrl,
    redis,
    waitUntilHealthy,
    async start() {
      await jobWorker.start();
      for (const port of apiPorts) {
        const env = { API_PORT: String(port) };
        apiWorkers.push(
          startProcess(processes => processes.runPython(`api:${port}`, ['-m', 'app.serve'], env)),
        );
      }
      await waitUntilHealthy();
    },
    async stop() {
      await Promise.all([jobWorker.stop(), redis.kill(), ...apiWorkers.map(({ kill }) => kill())]);
      mailSink.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
