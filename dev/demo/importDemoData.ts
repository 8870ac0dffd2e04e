import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createFeatureCollection, fromLonLat } from '../../src/utils/geoJson';
import { getSampleDataPath, hasSampleData } from '../sampleData';
import type { ProcessGroup } from '../stack/processGroup';
import { getDemoTerrain } from '../terrain/demoTerrain';
import { DEMO_CENTER, DEMO_CENTER_NAME } from './demoArea';
import { readDemoTrails } from './demoTrails';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/demo');
const GNIS_HEADER =
  'feature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec';
/** The GNIS ids that the generated names take, above all real ones. */
const FIRST_GENERATED_ID = 90_000_000;

function writeOutputFile(name: string, text: string): string {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const filePath = path.join(OUTPUT_DIRECTORY, name);
  writeFileSync(filePath, text);
  return filePath;
}

function formatGeneratedNames(): string {
  const peaks = getDemoTerrain().peaks.map(({ properties, geometry }) => ({
    name: properties?.name,
    featureClass: 'Summit',
    ...fromLonLat(geometry.coordinates as [number, number]),
  }));
  const rows = [{ name: DEMO_CENTER_NAME, featureClass: 'Gap', ...DEMO_CENTER }, ...peaks].map(
    ({ name, featureClass, lat, lon }, index) =>
      [FIRST_GENERATED_ID + index, name, featureClass, 'Arizona', 'Coconino', lat, lon].join('|'),
  );
  return [GNIS_HEADER, ...rows].join('\n');
}

function runImport(server: ProcessGroup, ...args: string[]): Promise<void> {
  return server.runPython('import', ['-m', 'app.cli', ...args]);
}

/** Imports the trails that the dev tiles show, and the towns. The CLI skips what it already has. */
export async function importTrailsAndTowns(server: ProcessGroup): Promise<void> {
  // One name for real and generated trails, so that each import replaces the other.
  const trailsPath = writeOutputFile(
    'trails.geojson',
    JSON.stringify(createFeatureCollection(readDemoTrails())),
  );
  await Promise.all([
    runImport(server, 'import-trails', trailsPath),
    runImport(server, 'import-towns'),
  ]);
}

export function importGeneratedNames(server: ProcessGroup): Promise<void> {
  return runImport(server, 'import-places', writeOutputFile('names.txt', formatGeneratedNames()));
}

export function importPlaceNames(server: ProcessGroup): Promise<void> {
  return hasSampleData()
    ? runImport(
        server,
        'import-places',
        getSampleDataPath('gazetteer/DomesticNames_National_Text.zip'),
      )
    : importGeneratedNames(server);
}
