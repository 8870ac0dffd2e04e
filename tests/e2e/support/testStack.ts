import { randomBytes } from 'node:crypto';
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { importGeneratedNames, importTrailsAndTowns } from '../../../dev/demo/importDemoData';
import { createViteConfig } from '../../../dev/preview/viteConfig';
import { createBackend } from '../../../dev/stack/backend';
import {
  deleteRedisKeys,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../../dev/stack/dataStores';
import { findFreePort, HOST } from '../../../dev/stack/listen';
import { startMailSink } from '../../../dev/stack/mailSink';
import { createPreviewConfig } from '../../../dev/stack/previewConfig';
import { startTileServer } from '../../../dev/tiles/tileServer';
import { appendJsonLine } from './jsonLines';

export interface StackAddresses {
  previewUrl: string;
  /** Two API processes that share one database and one Redis key prefix. */
  apiUrls: [string, string];
  mailLogPath: string;
  tileLogPath: string;
}

const SERVER_LOG_PATH = path.resolve(__dirname, '../../../artifacts/e2e/server.log');

/** Starts the whole product on unused ports, with a database and Redis key prefix of its own. */
export async function startTestStack(): Promise<StackAddresses & { stop(): Promise<void> }> {
  const name = `ridgetine_e2e_${randomBytes(6).toString('hex')}`;
  const directory = mkdtempSync(path.join(tmpdir(), name));
  const mailLogPath = path.join(directory, 'mail.jsonl');
  const tileLogPath = path.join(directory, 'tiles.jsonl');
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  writeFileSync(SERVER_LOG_PATH, '');

  const tileServer = await startTileServer(0, request => appendJsonLine(tileLogPath, request));
  const mailSink = await startMailSink(mail => appendJsonLine(mailLogPath, mail));
  const [previewPort, ...apiPorts] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const viteConfig = createViteConfig(
    createPreviewConfig(apiPorts[0], tileServer.tileSources),
    false,
  );
  viteConfig.build = {
    ...viteConfig.build,
    outDir: path.join(directory, 'preview'),
    emptyOutDir: true,
  };
  const backend = createBackend({
    databaseUrl,
    redisKeyPrefix: name,
    apiPorts,
    smtpPort: mailSink.port,
    previewPort,
    env: { PLAN_DIRECTORY: path.join(directory, 'plans'), SOS_EMAIL_DELAY_S: '2' },
    writeLog: line => appendFileSync(SERVER_LOG_PATH, `${line}\n`),
  });

  async function importData(): Promise<void> {
    await importTrailsAndTowns(backend);
    await importGeneratedNames(backend);
  }

  async function stopServices(): Promise<void> {
    await backend.stop();
    tileServer.stop();
    mailSink.stop();
    rmSync(directory, { recursive: true });
    await dropDatabase(databaseUrl);
  }

  try {
    await Promise.all([backend.start().then(importData), build(viteConfig)]);
  } catch (error) {
    // The cause of the failure can make the clean-up fail too.
    await stopServices().catch(console.error);
    throw new Error(`The stack did not start; the server's log is ${SERVER_LOG_PATH}`, {
      cause: error,
    });
  }
  const previewServer = await preview({
    ...viteConfig,
    preview: { host: HOST, port: previewPort, strictPort: true },
  });

  return {
    previewUrl: `http://${HOST}:${previewPort}`,
    apiUrls: [`http://${HOST}:${apiPorts[0]}`, `http://${HOST}:${apiPorts[1]}`],
    mailLogPath,
    tileLogPath,
    stop: () =>
      previewServer
        .close()
        .then(stopServices)
        .then(() => deleteRedisKeys(name)),
  };
}
