import type { Fix } from '../src/domain/fix';

const REQUIRED_COLUMNS = ['t_ms', 'lat', 'lon'];

/** Reads a CSV log with the columns `t_ms,lat,lon` and, optionally, `accuracy_m,speed_mps`. */
export function parseGpsLog(text: string): Fix[] {
  const [header = [], ...rows] = text
    .trim()
    .split(/\r\n|\r|\n/)
    .map(line => line.split(',').map(cell => cell.replaceAll('"', '').trim().toLowerCase()));
  const missingColumn = REQUIRED_COLUMNS.find(column => !header.includes(column));
  if (missingColumn) {
    throw new Error(`Line 1 must name comma-separated columns and lacks "${missingColumn}"`);
  }

  return rows.flatMap((row, rowIndex) => {
    function readNumber(column: string): number | null {
      const cell = row[header.indexOf(column)] ?? '';
      if (Number.isNaN(Number(cell)) || (cell === '' && REQUIRED_COLUMNS.includes(column))) {
        throw new Error(`Line ${rowIndex + 2}: ${column} is "${cell}", not a number`);
      }
      return cell === '' ? null : Number(cell);
    }

    if (row.every(cell => cell === '')) {
      return [];
    }
    return {
      timeMs: Number(readNumber('t_ms')),
      lat: Number(readNumber('lat')),
      lon: Number(readNumber('lon')),
      accuracyM: readNumber('accuracy_m'),
      speedMps: readNumber('speed_mps'),
      elevationM: null,
      courseDeg: null,
    };
  });
}
