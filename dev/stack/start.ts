import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { createTileSources } from '../../src/platform/tileSources';
import { importPlaceNames, importTrailsAndTowns } from '../demo/importDemoData';
import { seedDemoGroup } from '../demo/seedDemoGroup';
import { createViteConfig } from '../preview/viteConfig';
import { startTileServer } from '../tiles/tileServer';
import { createBackend } from './backend';
import { DEV_DATABASE_URL } from './dataStores';
import { findFreePort, HOST } from './listen';
import { type Mail, selectMail, startMailSink } from './mailSink';
import { createPreviewConfig } from './previewConfig';

const { values: flags } = parseArgs({
  options: { 'no-server': { type: 'boolean' }, 'live-tiles': { type: 'boolean' } },
});

async function claimPort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  return findFreePort(port).catch(error => {
    throw new Error(`Cannot listen on port ${port} (${error.code}). Set ${variableName}.`);
  });
}

function exitOnSignal(cleanUp: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => cleanUp().finally(() => process.exit()));
  }
}

async function startServer(apiPort: number, previewPort: number): Promise<void> {
  let isSeeded = false;
  const mails: Mail[] = [];
  const mailSink = await startMailSink(mail => {
    mails.push(mail);
    // The seed confirms its own accounts.
    if (isSeeded) {
      console.log(`[mail] To ${mail.recipients.join(', ')}: ${mail.subject}\n${mail.text}`);
    }
  });
  const backend = createBackend({
    databaseUrl: DEV_DATABASE_URL,
    redisKeyPrefix: process.env.REDIS_KEY_PREFIX ?? 'ridgetine-dev',
    apiPorts: [apiPort],
    smtpPort: mailSink.port,
    previewPort,
    writeLog: line => line.includes(' INFO ') || console.log(line),
  });
  exitOnSignal(backend.stop);
  try {
    await backend.start();
  } catch (error) {
    await backend.stop();
    console.error(`\nThe preview runs without the server. ${(error as Error).message}`);
    return;
  }
  const apiUrl = `http://${HOST}:${apiPort}`;
  await seedDemoGroup(apiUrl, recipient => selectMail(mails, recipient)).catch(error =>
    console.error(
      `The demo group is not seeded. ${error.message} Drop the dev database to reset it.`,
    ),
  );
  isSeeded = true;
  importTrailsAndTowns(backend)
    .then(() => importPlaceNames(backend))
    .catch(error => console.error(error.message));
  console.log(`\nAPI:     ${apiUrl}/docs`);
}

async function startStack(): Promise<void> {
  const previewPort = await claimPort('PREVIEW_PORT', 5173);
  const apiPort = await claimPort('API_PORT', flags['no-server'] ? 0 : 8000);
  const tileSources = flags['live-tiles']
    ? createTileSources()
    : (await startTileServer(await claimPort('TILE_PORT', 0))).tileSources;
  if (!flags['no-server']) {
    await startServer(apiPort, previewPort);
  }
  const vite = await createServer({
    ...createViteConfig(createPreviewConfig(apiPort, tileSources), true),
    server: { host: HOST, port: previewPort, strictPort: true },
  });
  await vite.listen();
  console.log(`Preview: http://localhost:${previewPort}\nPress Ctrl-C to stop.\n`);
}

startStack().catch(error => {
  console.error(error.message);
  process.exit(1);
});
