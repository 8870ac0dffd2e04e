import { readFileSync } from 'node:fs';
import { getRecords, readContent } from '../../../tests/support/gpsFiles';
import { describeWithSampleData, getSampleDataPath } from '../../../tests/support/sampleData';
import { getSymbolCategory } from './symbolCategory';

interface ExpectedLine {
  name: string;
  segment_count: number;
  point_count: number;
  length_m: number;
}

interface ExpectedFile {
  waypoint_count: number;
  waypoints: { name: string; lat: number; lon: number; symbol: string | null }[];
  routes: ExpectedLine[];
  tracks: ExpectedLine[];
  areas: ExpectedLine[];
}

const readSample = (path: string) => readFileSync(getSampleDataPath(path));

/** `expected.json` lists KML features by layer, so both sides are sorted. */
function sortRows<Row extends (string | number)[]>(rows: Row[]): string[] {
  return rows.map(row => row.join(' ')).sort();
}

const summarizeLines = (lines: ExpectedLine[]) =>
  sortRows(lines.map(line => [line.length_m.toFixed(3), line.segment_count, line.point_count]));

describeWithSampleData('sample files', () => {
  test('every file matches expected.json', async () => {
    const { files } = JSON.parse(readSample('gps-files/expected.json').toString());
    for (const [fileName, expected] of Object.entries<ExpectedFile>(files)) {
      const { items } = await readContent(readSample(`gps-files/${fileName}`));
      const points = getRecords(items, 'point');
      const names = items.map(item => item.record.name);
      const expectedNames = [expected.waypoints, expected.routes, expected.tracks, expected.areas]
        .flat()
        .map(({ name }) => name.trim())
        .filter(Boolean);

      expect({
        fileName,
        names,
        pointCount: points.length,
        points,
        routes: sortRows(
          getRecords(items, 'route').map(route => [
            route.distanceM.toFixed(3),
            1,
            route.geometry.length,
          ]),
        ),
        tracks: sortRows(
          getRecords(items, 'track').map(({ distanceM, samples }) => [
            distanceM.toFixed(3),
            samples.at(-1)!.segmentIndex + 1,
            samples.length,
          ]),
        ),
        areaPerimeters: getRecords(items, 'area')
          .map(area => area.perimeterM.toFixed(3))
          .sort(),
      }).toEqual({
        fileName,
        names: expect.arrayContaining(expectedNames),
        pointCount: expected.waypoint_count,
        points: expect.arrayContaining(
          expected.waypoints.map(({ lat, lon, symbol }) =>
            expect.objectContaining({
              lat: expect.closeTo(lat, 9),
              lon: expect.closeTo(lon, 9),
              category: getSymbolCategory([symbol ?? '']),
            }),
          ),
        ),
        routes: summarizeLines(expected.routes),
        tracks: summarizeLines(expected.tracks),
        areaPerimeters: expected.areas.map(area => area.length_m.toFixed(3)).sort(),
      });
    }
  });

  test('every reference symbol maps to its category', () => {
    const [, ...lines] = readSample('reference-values/symbol_categories.csv')
      .toString()
      .trim()
      .split('\n');
    const rows = lines.map(line => /^\w+,("[^"]+"|[^,]+),(\w+),/.exec(line)!.slice(1));
    expect(rows.map(([symbol]) => [symbol, getSymbolCategory([symbol!])])).toEqual(rows);
  });
});
