import { readFileSync } from 'node:fs';
import { parseGpsLog } from '../../../dev/parseGpsLog';
import { getSampleDataPath } from '../../../dev/sampleData';
import { describeWithSampleData } from '../../../tests/support/sampleData';
import { advanceProgress } from './advanceProgress';
import { createTrackPlan } from './plan';
import { INITIAL_PROGRESS } from './progress';

function readLog(name: string) {
  return readFileSync(getSampleDataPath(`gps-logs/${name}.csv`), 'utf8');
}

describeWithSampleData('a phone’s fixes along the surveyed path of the same walk', () => {
  test.each([false, true])(
    'progress is steady and arrives only at the end (reversed: %s)',
    isReversed => {
      const rows = readLog('walk_belval_ground_truth').trim().split('\n').slice(1);
      const path = rows
        .map(row => row.split(',').map(Number))
        .map(([lat, lon]) => ({ lat: lat!, lon: lon! }));
      const plan = createTrackPlan([path], isReversed);
      const fixes = parseGpsLog(readLog('walk_phone_belval'));
      let progress = INITIAL_PROGRESS;

      const history = (isReversed ? fixes.reverse() : fixes).map(
        fix => (progress = advanceProgress(plan, progress, fix)),
      );

      const advancesM = history.map(
        ({ alongM }, index) => alongM - (history[index - 1]?.alongM ?? 0),
      );
      expect(Math.max(...advancesM)).toBeLessThan(60);
      expect(history.findIndex(({ hasArrived }) => hasArrived)).toBeGreaterThan(
        0.95 * history.length,
      );
    },
  );
});
