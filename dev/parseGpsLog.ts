import type { Fix } from '../src/domain/fix';

const REQUIRED_COLUMNS = ['t_ms', 'lat', 'lon'];

function splitFields(line: string): string[] {
  return line.split(',').map(field => field.trim().replace(/^"(.*)"$/, '$1'));
}

/** Reads CSV with the columns `t_ms`, `lat` and `lon`, and optionally `accuracy_m` and `speed_mps`. */
export function parseGpsLog(text: string): Fix[] {
  const [header = '', ...lines] = text.split(/\r\n?|\n/);
  const columns = splitFields(header.toLowerCase());
  const missingColumn = REQUIRED_COLUMNS.find(column => !columns.includes(column));
  if (missingColumn) {
    throw new Error(`The log's header has no "${missingColumn}" column`);
  }

  function parseLine(line: string, lineNumber: number): Fix {
    const fields = splitFields(line);

    function readNumber(column: string): number | null {
      const field = fields[columns.indexOf(column)];
      if (field && !Number.isFinite(Number(field))) {
        throw new Error(`Line ${lineNumber}: ${column} "${field}" is not a number`);
      }
      return field ? Number(field) : null;
    }

    function readRequiredNumber(column: string, maxMagnitude = Infinity): number {
      const value = readNumber(column);
      if (value === null || Math.abs(value) > maxMagnitude) {
        throw new Error(
          `Line ${lineNumber}: ${column} is ${value === null ? 'empty' : 'out of range'}`,
        );
      }
      return value;
    }

    return {
      timeMs: readRequiredNumber('t_ms'),
      lat: readRequiredNumber('lat', 90),
      lon: readRequiredNumber('lon', 180),
      accuracyM: readNumber('accuracy_m'),
      speedMps: readNumber('speed_mps'),
      elevationM: null,
      courseDeg: null,
    };
  }

  return lines.flatMap((line, index) => (line.trim() ? [parseLine(line, index + 2)] : []));
}
