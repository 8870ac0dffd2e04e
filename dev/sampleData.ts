import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export function getSampleDataPath(relativePath: string): string {
  return resolve(process.env.SAMPLE_DATA_DIR ?? '../shared/data', relativePath);
}

export function hasSampleData(): boolean {
  return existsSync(getSampleDataPath('.'));
}
