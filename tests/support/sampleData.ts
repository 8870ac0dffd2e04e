import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export function getSampleDataPath(relativePath: string): string {
  return resolve(process.env.SAMPLE_DATA_DIR ?? '../shared/data', relativePath);
}

/** Reports its tests as skipped where the sample data is absent. */
export const describeWithSampleData = existsSync(getSampleDataPath('.')) ? describe : describe.skip;
