import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { createViteConfig } from '../preview/viteConfig';
import { startTileServer } from '../tiles/tileServer';
import { createBackend } from './backend';
import { DEV_DATABASE_URL } from './dataStores';
import { findFreePort, HOST } from './listen';
import { startMailSink } from './mailSink';
import { createPreviewConfig } from './previewConfig';

const { values: flags } = parseArgs({
  options: { 'no-server': { type: 'boolean' } },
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
  const mailSink = await startMailSink(({ recipients, subject, text }) =>
    console.log(`[mail] To ${recipients.join(', ')}: ${subject}\n${text}`),
  );
  const backend = createBackend({
    databaseUrl: DEV_DATABASE_URL,
    redisKeyPrefix: process.env.REDIS_KEY_PREFIX ?? 'ridgetine-dev',
    apiPorts: [apiPort],
    smtpPort: mailSink.port,
    previewPort,
    writeLog: console.log,
  });
  exitOnSignal(backend.stop);
  try {
    await backend.start();
  } catch (error) {
    await backend.stop();
    console.error(`\nThe preview runs without the server. ${(error as Error).message}`);
    return;
  }
  console.log(`\nAPI:     http://${HOST}:${apiPort}/docs`);
}

async function startStack(): Promise<void> {
  const previewPort = await claimPort('PREVIEW_PORT', 5173);
  const apiPort = await claimPort('API_PORT', flags['no-server'] ? 0 : 8000);
  const tileServer = await startTileServer(await claimPort('TILE_PORT', 0));
  if (!flags['no-server']) {
    await startServer(apiPort, previewPort);
  }
  const vite = await createServer({
    ...createViteConfig(createPreviewConfig(apiPort, tileServer.tileSources), true),
    server: { host: HOST, port: previewPort, strictPort: true },
  });
  await vite.listen();
  console.log(`Preview: http://localhost:${previewPort}\nPress Ctrl-C to stop.\n`);
}

startStack().catch(error => {
  console.error(error.message);
  process.exit(1);
});
