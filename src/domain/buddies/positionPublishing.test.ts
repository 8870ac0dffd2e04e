import { isPublicationDue } from './positionPublishing';

const fix = {
  lat: 45,
  lon: -110,
  timeMs: 0,
  accuracyM: 10,
  elevationM: null,
  speedMps: 0,
  courseDeg: null,
};
const last = { fix, sentAtMs: 100_000 };

test('the first position is due at once', () => {
  expect(isPublicationDue(null, fix, 0)).toBe(true);
});

test.each([
  ['a walking hunter', { speedMps: 1.2 }, 15_000],
  ['a hunter who moved 20 m with reported speed 0', { lat: 45.00018 }, 15_000],
  ['a hunter whose fixes drift within their accuracy', { lat: 45.00009 }, 60_000],
])('%s publishes at the interval for that motion', (_, change, intervalMs) => {
  const current = { ...fix, ...change };

  expect(isPublicationDue(last, current, last.sentAtMs + intervalMs - 1)).toBe(false);
  expect(isPublicationDue(last, current, last.sentAtMs + intervalMs)).toBe(true);
});

test('a position is due after the clock was set back', () => {
  expect(isPublicationDue(last, fix, last.sentAtMs - 3_600_000)).toBe(true);
});
