import { version } from '../../package.json';
import type { AppConfig, TileSources } from '../../src/interfaces/AppConfig';
import { HOST } from './listen';

export function createPreviewConfig(apiPort: number, tileSources: TileSources): AppConfig {
  return { apiUrl: `http://${HOST}:${apiPort}`, version, tileSources };
}
