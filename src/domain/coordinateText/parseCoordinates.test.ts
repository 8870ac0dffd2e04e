import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describeWithSampleData, getSampleDataPath } from '../../../tests/support/sampleData';
import { COORDINATE_FORMATS, formatCoordinates } from '../../utils/formatCoordinates';
import { getDistanceM, type Coordinate } from '../../utils/geodesy';
import { parseCoordinates } from './parseCoordinates';

const SCHULTZ_PASS = { lat: 35.28473, lon: -111.63211 };
const SEEDED = { seed: 7, numRuns: 2000 };

function getErrorM(text: string, expected: Coordinate) {
  const result = parseCoordinates(text);
  return 'error' in result ? result.error : getDistanceM(result, expected);
}

test.each([
  '35.28473, -111.63211',
  '35.28473-111.63211',
  '[35.28473;\u00a0\u2212111.63211]',
  '\u200e35.28473,\n- 111.63211.',
  '35,28473 -111,63211',
  '35,28473, -111,63211',
  '35.28473 N, -111.63211 W',
  '35.28473 north 111.63211 west',
  'W111.63211 N35.28473',
  'lng=-111.63211, lat=35.28473',
  'Latitude: 35.28473° Longitude: -111.63211° (WGS84)',
  'Truck: 35.28473, -111.63211',
  `35°17'05.0"N 111°37'55.6"W`,
  '35˚ 17’ 5” N, 111˚ 37’ 55.6” W',
  '35-17-05N 111-37-55.6W',
  '35d17m05sN 111d37m55.6sW',
  '35 deg 17 min 5 sec N 111 deg 37 min 55.6 sec W',
  '35 17 5 -111 37 55.6',
  'N35 17.084 W111 37.927',
  '35-17.084N 111-37.927W',
  '12S 442519 3904802',
  'UTM Zone 12N, 442519 E, 3904802 N',
  '12 s 0442519mE 3904802mN',
  '12SVE4251904802',
  '12s ve 42519 04802',
  'geo:35.28473,-111.63211,2440;u=5',
  'geo:0,0?q=35.28473,-111.63211(Elk%20wallow)',
  'Meet here https://maps.google.com/?q=35.28473,+-111.63211 at six',
  'https://www.google.com/maps/place/X/@35.3,-111.7,14z/data=!3d35.28473!4d-111.63211',
  "https://www.google.com/maps/place/35%C2%B017'05.0%22N+111%C2%B037'55.6%22W/@35.3,-111.7,14z",
  'https://www.openstreetmap.org/?mlat=35.28473&mlon=-111.63211#map=12/35.3/-111.7',
  'https://caltopo.com/map.html#ll=35.28473,-111.63211&z=14',
])('reads %s', text => {
  expect(getErrorM(text, SCHULTZ_PASS)).toBeLessThan(2);
});

test.each([
  [`N 45° 25.495' W 075° 41.740'`, { lat: 45.424917, lon: -75.695667 }],
  ['37:59:16 -0:39:18', { lat: 37.987778, lon: -0.655 }],
  ['-33.8688, 151.2093', { lat: -33.8688, lon: 151.2093 }],
  ['35.28473, +111.63211', { lat: 35.28473, lon: 111.63211 }],
  ['33d52m08s S 151d12m33s E', { lat: -33.868889, lon: 151.209167 }],
])('reads %s outside the demo area', (text, expected) => {
  expect(getErrorM(text, expected)).toBeLessThan(0.1);
});

test.each([
  ['', 'unrecognized'],
  ['Mill Creek', 'unrecognized'],
  ['35.28473', 'unrecognized'],
  ['35 17 5.2', 'unrecognized'],
  ['35.28473, -111.63211 NAD27', 'unrecognized'],
  ['91, -111', 'latitudeOutOfRange'],
  ['35, -181', 'longitudeOutOfRange'],
  [`35°17'60"N 111°37'55"W`, 'minutesOutOfRange'],
  ['35.2 N, 111.6 N', 'conflictingHemisphere'],
  ['35.2 N, -111.6 E', 'conflictingHemisphere'],
  ['N 35 17.084, 111 37.927', 'missingMinus'],
  ['442519 3904802', 'missingZone'],
  ['VE 4251 0480', 'missingZone'],
  ['12T 442519 3904802', 'invalidGrid'],
  ['61S 442519 3904802', 'invalidGrid'],
  ['12SVE425160480', 'invalidGrid'],
  ['https://maps.app.goo.gl/x1Y2', 'linkWithoutCoordinates'],
  ['geo:0,0?q=Flagstaff', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/dir/A/B/@35.3,-111.7,9z', 'linkWithoutCoordinates'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseCoordinates(text)).toMatchObject({ error });
});

test('a longitude without its minus offers west and east', () => {
  expect(parseCoordinates('35.28473, 111.63211')).toEqual({
    error: 'missingMinus',
    choices: [SCHULTZ_PASS, { lat: 35.28473, lon: 111.63211 }],
  });
});

test('a longitude in first place offers the swapped pair', () => {
  expect(parseCoordinates('-111.63211, 35.28473')).toEqual({
    error: 'longitudeFirst',
    choices: [SCHULTZ_PASS],
  });
});

test.each(COORDINATE_FORMATS)('any position reads back from the %s format', format => {
  const coordinates = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map(value => value / 1e6),
  });
  fc.assert(
    fc.property(coordinates, coordinate => {
      expect(getErrorM(formatCoordinates(coordinate, format), coordinate)).toBeLessThan(2.5);
    }),
    SEEDED,
  );
});

test('any text gives an error or a position in range', () => {
  const fragments = fc.oneof(
    fc.constantFrom(...` ,.-+°'":%NSEWT`, 'geo:', 'https://x/@', '?q=', '12S ', 'VE', 'lat'),
    fc.nat(200).map(String),
    fc.nat(9_999_999).map(String),
  );
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments }));
  fc.assert(
    fc.property(texts, text => {
      const result = parseCoordinates(text);
      return 'error' in result || (Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180);
    }),
    { ...SEEDED, numRuns: 20_000 },
  );
});

function readRows(fileName: string) {
  const lines = readFileSync(getSampleDataPath(`reference-values/${fileName}`), 'utf8').trim();
  return lines
    .split(/\r?\n/)
    .slice(1)
    .map(line =>
      [...line.matchAll(/(?:^|,)(?:"((?:[^"]|"")*)"|([^,]*))/g)].map(
        ([, quoted, plain]) => quoted?.replaceAll('""', '"') ?? plain!,
      ),
    );
}

describeWithSampleData('reference values', () => {
  test('each row of coordinate_text.csv gives its position or a named cause', () => {
    const rows = readRows('coordinate_text.csv');
    const failedRows = rows.filter(([, text, expected, lat, lon, toleranceM]) => {
      const errorM = getErrorM(text!, { lat: Number(lat), lon: Number(lon) });
      return expected === 'ok'
        ? !(Number(errorM) <= Number(toleranceM))
        : typeof errorM === 'number' || errorM === 'unrecognized';
    });
    expect(rows.length).toBeGreaterThan(0);
    expect(failedRows).toEqual([]);
  });

  test('each row of utm_mgrs.csv converts both ways', () => {
    const rows = readRows('utm_mgrs.csv');
    for (const [, lat, lon, zone, , band, easting, northing, mgrs, usng, ...center] of rows) {
      const position = { lat: Number(lat), lon: Number(lon) };
      const squareCenter = { lat: Number(center[0]), lon: Number(center[1]) };
      expect(getErrorM(`${zone}${band} ${easting} ${northing}`, position)).toBeLessThan(0.01);
      expect(getErrorM(mgrs!, squareCenter)).toBeLessThan(0.01);
      expect(getErrorM(usng!, squareCenter)).toBeLessThan(0.01);
      expect(formatCoordinates(position, 'utm')).toBe(
        `${zone}${band} ${Math.round(Number(easting))} ${Math.round(Number(northing))}`,
      );
    }
    expect(rows.length).toBeGreaterThan(0);
  });
});
