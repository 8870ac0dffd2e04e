import { readFileSync, statSync } from 'node:fs';
import { checkFileSize, GpsFileError, MAX_FILE_SIZE_MB } from '../src/domain/gpsFile/GpsFileError';
import { readGpsFile } from '../src/domain/gpsFile/readGpsFile';
import type { Item } from '../src/domain/item';
import { formatDefaultItemName } from '../src/i18n/formatDefaultItemName';
import { i18n } from '../src/i18n/i18n';

function summarizeItems(items: Item[]): Record<string, object[]> {
  const summary: Record<`${Item['kind']}s`, object[]> = {
    points: [],
    routes: [],
    tracks: [],
    areas: [],
  };
  for (const { kind, record } of items) {
    const { name } = record;
    if (kind === 'point') {
      summary.points.push({ name, category: record.category, lat: record.lat, lon: record.lon });
    } else if (kind === 'area') {
      summary.areas.push({ name, areaM2: record.areaM2 });
    } else {
      summary[`${kind}s`].push({ name, distanceM: record.distanceM });
    }
  }
  return summary;
}

async function inspectFile(path: string | undefined): Promise<void> {
  if (!path) {
    throw new Error('Usage: npm run -s inspect:import -- FILE');
  }
  checkFileSize(statSync(path).size);
  const options = { nowMs: Date.now(), formatDefaultName: formatDefaultItemName };
  const { items, skippedFeatures } = await readGpsFile(readFileSync(path), options, async () => {});
  for (const { name, reason } of skippedFeatures) {
    console.error(
      `Skipped ${JSON.stringify(name)}: ${i18n.t(`files.import.skipReasons.${reason}`)}`,
    );
  }
  console.log(JSON.stringify(summarizeItems(items)));
}

inspectFile(process.argv[2]).catch((error: Error) => {
  if (error instanceof GpsFileError) {
    console.error(i18n.t(`files.import.errors.${error.code}`, { limitMb: MAX_FILE_SIZE_MB }));
  }
  console.error(error.message);
  process.exitCode = 1;
});
