import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parseCoordinates } from '../src/domain/coordinateText/parseCoordinates';
import { i18n } from '../src/i18n/i18n';

function parseLine(line: string): object {
  const result = parseCoordinates(line);
  return 'error' in result ? { error: i18n.t(`coordinates.errors.${result.error}`) } : result;
}

function parseFile(path: string | undefined): object[] {
  if (!path) {
    throw new Error('Usage: npm run -s parse:coordinates -- FILE');
  }
  const text = legacyHookDecode(readFileSync(resolve(process.env.INIT_CWD ?? '.', path)), 'utf-8');
  const lines = text.split(/\r\n?|\n/);
  return (lines.at(-1) === '' ? lines.slice(0, -1) : lines).map(parseLine);
}

try {
  console.log(JSON.stringify(parseFile(process.argv[2])));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
