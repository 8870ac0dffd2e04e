import { appendFileSync, readFileSync } from 'node:fs';

/** The stack runs in another process than the tests, so it reports to them through files. */
export function appendJsonLine(path: string, value: unknown): void {
  appendFileSync(path, `${JSON.stringify(value)}\n`);
}

export function readJsonLines<Value>(path: string): Value[] {
  const lines = readFileSync(path, { encoding: 'utf8', flag: 'a+' }).split('\n');
  return lines.slice(0, -1).map(line => JSON.parse(line));
}
