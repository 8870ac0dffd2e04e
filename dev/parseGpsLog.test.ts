import { parseGpsLog } from './parseGpsLog';

test('reads columns by name from a file with a BOM and CRLF', () => {
  expect(parseGpsLog('\ufefflat,lon,t_ms,accuracy_m\r\n35.5,-111.5,1000,\r\n')).toMatchObject([
    { timeMs: 1000, lat: 35.5, lon: -111.5, accuracyM: null, speedMps: null },
  ]);
});

test.each([
  ['lat,lon\n1,2', 'no "t_ms" column'],
  ['t_ms,lat,lon\n0,1,2\n1,north,2', 'Line 3: lat "north" is not a number'],
  ['t_ms,lat,lon\n0,,2', 'Line 2: lat is empty'],
  ['t_ms,lat,lon\n0,-111,35', 'Line 2: lat is out of range'],
])('names the fault in %j', (text, message) => {
  expect(() => parseGpsLog(text)).toThrow(message);
});
