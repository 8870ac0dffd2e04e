import { readFileSync } from 'node:fs';
import { parseGpsLog } from '../dev/parseGpsLog';
import { replayGpsLog } from '../dev/replayGpsLog';

const path = process.argv[2];
try {
  if (!path) {
    throw new Error('Usage: npm run -s replay:track -- LOG.csv');
  }
  console.log(JSON.stringify(replayGpsLog(parseGpsLog(readFileSync(path, 'utf8')))));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
