import { uuid } from 'expo-modules-core';
import type { Services } from '../interfaces/Services';
import { appState } from './appState';
import { storeBilling } from './billing/storeBilling';
import { readAppConfig, readSentryDsn } from './buildSettings';
import { clock } from './clock';
import { compass } from './compass';
import { createCrashReporter } from './crashReporter';
import { openDatabase } from './database';
import { device } from './device';
import { documents } from './documents';
import { fileSystem } from './fileSystem';
import { createForegroundService } from './foregroundService';
import { links } from './links';
import { location } from './location';
import { mapRenderer } from './mapRenderer';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { tokenStorage } from './tokenStorage';

export function createPlatformServices(): Services {
  // First, so that a failure in any other adapter is reported.
  const crashReporter = createCrashReporter(readSentryDsn());
  const config = readAppConfig();
  return {
    appState,
    billing: storeBilling,
    clock,
    compass,
    config,
    crashReporter,
    database: openDatabase(),
    device,
    documents,
    fileSystem,
    foregroundService: createForegroundService(),
    generateId: uuid.v4,
    links,
    location,
    mapRenderer,
    network: createNetwork(config.apiUrl),
    notifications: createNotifications(),
    permissions: createPermissions(),
    tokenStorage,
  };
}
