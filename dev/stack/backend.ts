import { setTimeout } from 'node:timers/promises';
import { checkRedis, createDatabaseIfMissing, DEV_REDIS_URL } from './dataStores';
import { HOST } from './listen';
import { createProcessGroup, type LogWriter, type ProcessGroup } from './processGroup';

export interface BackendOptions {
  databaseUrl: string;
  redisKeyPrefix: string;
  /** One API process a port. */
  apiPorts: number[];
  smtpPort: number;
  previewPort: number;
  /** Further settings of the server. */
  env?: NodeJS.ProcessEnv;
  writeLog: LogWriter;
}

export interface Backend extends ProcessGroup {
  /** Creates and migrates the database, and resolves when each API process answers. */
  start(): Promise<void>;
}

const DEV_SIGNING_SECRET = 'ridgetine-development-signing-secret';
const HEALTH_POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;

async function waitUntilHealthy(port: number, signal: AbortSignal): Promise<void> {
  const url = `http://${HOST}:${port}/health`;
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    if (signal.aborted) {
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
}

export function createBackend(options: BackendOptions): Backend {
  const { databaseUrl, apiPorts, previewPort, writeLog } = options;
  const processes = createProcessGroup(
    {
      DATABASE_URL: databaseUrl,
      REDIS_URL: DEV_REDIS_URL,
      REDIS_KEY_PREFIX: options.redisKeyPrefix,
      SIGNING_SECRET: DEV_SIGNING_SECRET,
      CORS_ORIGINS: JSON.stringify(
        [HOST, 'localhost'].map(host => `http://${host}:${previewPort}`),
      ),
      SMTP_HOST: HOST,
      SMTP_PORT: String(options.smtpPort),
      SMTP_SECURITY: 'none',
      BCRYPT_ROUNDS: '4',
      ...options.env,
    },
    writeLog,
  );

  async function installPackages(): Promise<void> {
    await processes.runCommand('poetry', 'poetry', ['install']).catch(error => {
      throw error.code === 'ENOENT' ? new Error('Poetry is not on PATH. Install Poetry 2.') : error;
    });
  }

  async function start(): Promise<void> {
    await checkRedis(DEV_REDIS_URL);
    await createDatabaseIfMissing(databaseUrl);
    await installPackages();
    await processes.runPython('migrate', ['-m', 'alembic', 'upgrade', 'head']);
    const exits = [
      processes.runPython('worker', ['-m', 'app.worker']),
      ...apiPorts.map(port =>
        processes.runPython(`api:${port}`, ['-m', 'app.serve'], { API_PORT: String(port) }),
      ),
    ];
    exits.forEach(exit => exit.catch(error => writeLog(error.message)));
    const startup = new AbortController();
    const signal = AbortSignal.any([startup.signal, AbortSignal.timeout(START_TIMEOUT_MS)]);
    const health = Promise.all(apiPorts.map(port => waitUntilHealthy(port, signal)));
    await Promise.race([health, ...exits]).finally(() => startup.abort());
  }

  return { ...processes, start };
}
