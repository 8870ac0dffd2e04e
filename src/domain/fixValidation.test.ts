import { ORIGIN } from '../../tests/support/records';
import { createFixes } from '../../tests/support/walks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/formatTime';
import { createFixValidator } from './fixValidation';

const NOW_MS = Date.parse('2026-11-07T14:00:00Z');

/** Validates two fixes a second apart whose timestamps are `ageMs` behind the clock. */
function validateStream(ageMs: number) {
  const validateFix = createFixValidator();
  return createFixes([ORIGIN, ORIGIN]).map(
    fix =>
      validateFix({ ...fix, timeMs: NOW_MS + fix.timeMs - ageMs }, NOW_MS + fix.timeMs)?.timeMs,
  );
}

test('a week rollover is corrected', () => {
  expect(validateStream(7168 * DAY_MS)).toEqual([NOW_MS, NOW_MS + 1000]);
});

test('an offset of 7,000 days is not corrected', () => {
  expect(validateStream(7000 * DAY_MS)).toEqual([undefined, undefined]);
});

test('a cached fix is ignored, however often it is repeated', () => {
  const validateFix = createFixValidator();
  const [cachedFix] = createFixes([ORIGIN], { timeMs: NOW_MS - HOUR_MS });
  expect([validateFix(cachedFix, NOW_MS), validateFix(cachedFix, NOW_MS + 1000)]).toEqual([
    null,
    null,
  ]);
});

test.each([10, -10])('live fixes are accepted when the clock is %i minutes off', minuteCount => {
  expect(validateStream(minuteCount * MINUTE_MS)[1]).toBe(NOW_MS + 1000);
});
