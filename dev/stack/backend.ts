import { checkRedis, createDatabaseIfMissing, DEV_REDIS_URL } from './dataStores';
import { HOST } from './listen';
import {
  createProcessGroup,
  type Environment,
  type LogWriter,
  type ProcessGroup,
} from './processGroup';
import { waitFor } from './waitFor';

interface BackendOptions {
  databaseUrl: string;
  redisKeyPrefix: string;
  /** One API process a port. */
  apiPorts: number[];
  smtpPort: number;
  previewPort: number;
  /** Further settings of the server. */
  env?: Environment;
  writeLog: LogWriter;
}

export interface Backend extends ProcessGroup {
  /** Creates and migrates the database, and resolves when each API process answers. */
  start(): Promise<void>;
}

const DEV_SIGNING_SECRET = 'ridgetine-development-signing-secret';

export async function isHealthy(port: number): Promise<boolean> {
  return fetch(`http://${HOST}:${port}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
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
    let hasFailed = false;
    for (const exit of exits) {
      exit.catch(error => {
        hasFailed = true;
        writeLog(error.message);
      });
    }
    for (const port of apiPorts) {
      await waitFor(`/health on port ${port}`, () => hasFailed || isHealthy(port));
    }
    if (hasFailed) {
      throw new Error('A server process exited during the start.');
    }
  }

  return { ...processes, start };
}
