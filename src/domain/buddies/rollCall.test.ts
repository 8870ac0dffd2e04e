import { clampDeadline } from './rollCall';

const NOW_MS = Date.parse('2026-11-07T14:07:00Z');

test.each([
  ['keeps a quarter hour', '2026-11-07T18:30:00Z', '2026-11-07T18:30:00Z'],
  ['rounds up to a quarter hour', '2026-11-07T18:07:00Z', '2026-11-07T18:15:00Z'],
  ['moves a past time at least 15 minutes ahead', '2026-11-07T06:30:00Z', '2026-11-07T14:30:00Z'],
  ['stops at 48 hours', '2026-11-20T00:00:00Z', '2026-11-09T14:15:00Z'],
])('clampDeadline %s', (_, time, expectedTime) => {
  expect(clampDeadline(Date.parse(time), NOW_MS)).toBe(Date.parse(expectedTime));
});
