import { once } from 'node:events';
import { connect } from 'node:net';
import { Client, escapeIdentifier } from 'pg';
import { createProcessGroup } from './processGroup';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/ridgetine_dev';
export const DEV_REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

const CONNECT_TIMEOUT_MS = 5000;
const DEFAULT_REDIS_PORT = 6379;

/** The URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function administerDatabase(
  databaseUrl: string,
  action: (client: Client, name: string) => Promise<unknown>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${error.message}). Start it, or set DATABASE_URL.`,
    );
  });
  await action(client, decodeURIComponent(pathname.slice(1))).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}

/** Runs on the server's Redis client, so the server's packages must be installed. */
export function deleteRedisKeys(keyPrefix: string): Promise<void> {
  const script = `import redis, sys
client = redis.from_url(sys.argv[1])
for key in client.scan_iter(sys.argv[2] + ":*"): client.delete(key)`;
  return createProcessGroup({}, console.error).runPython('redis', [
    '-c',
    script,
    DEV_REDIS_URL,
    keyPrefix,
  ]);
}

export async function checkRedis(redisUrl: string): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl);
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) })
    .catch(error => {
      throw new Error(
        `Cannot use Redis at ${host} (${error.message}). Start it, or set REDIS_URL.`,
      );
    })
    .finally(() => socket.destroy());
}
