import { getVersion } from 'react-native-device-info';
import type { AppConfig } from '../interfaces/AppConfig';
import { createTileSources } from './tileSources';

// babel-preset-expo replaces each `process.env.EXPO_PUBLIC_*` when it bundles.
declare const process: { env: Record<string, string | undefined> };

/** Debug builds only: metro.config.js fails a release build that has no API address. */
const DEBUG_API_URL = 'http://localhost:8000';

export function readAppConfig(): AppConfig {
  return {
    apiUrl: (process.env.EXPO_PUBLIC_API_URL || DEBUG_API_URL).replace(/\/+$/, ''),
    version: getVersion(),
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    tileSources: createTileSources(undefined, process.env.EXPO_PUBLIC_ROAD_TILES_URL || undefined),
  };
}

export function readSentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN;
}
