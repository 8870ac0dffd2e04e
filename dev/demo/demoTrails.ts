import { readFileSync } from 'node:fs';
import type { Feature, LineString, MultiLineString } from 'geojson';
import { getSampleDataPath, hasSampleData } from '../sampleData';
import { getDemoTerrain } from '../terrain/demoTerrain';

/** The trails that the dev tiles show: Flagstaff's with the sample data, generated ones without it. */
export function readDemoTrails(): Feature<LineString | MultiLineString>[] {
  return hasSampleData()
    ? JSON.parse(readFileSync(getSampleDataPath('flagstaff/trails.geojson'), 'utf8')).features
    : getDemoTerrain().trails;
}
