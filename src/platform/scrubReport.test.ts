import { scrubBreadcrumb, scrubEvent } from './scrubReport';

test.each([
  ['No fix near 35.28473, -111.63211', 'No fix near [removed], [removed]'],
  ['Bad value 35°17′05.0″ N', 'Bad value [removed]N'],
  ['404 https://tiles.example.com/MapServer/tile/16/23574/12743', '404 [removed]'],
  ['ENOENT /data/charts/topo/16/12743/23574.jpg', 'ENOENT [removed]'],
  ['GET https://api.example.com/places?q=elk+camp', 'GET https://api.example.com/places[removed]'],
  ['wss://api.example.com/socket?token=abc&vsn=2', 'wss://api.example.com/socket[removed]'],
  ['Opened ridgetine://join/K7M4QP', 'Opened [removed]'],
  ['Header Bearer abc123 refused', 'Header [removed] refused'],
  ['Token eyJhbGci.eyJzdWIi.c2ln expired', 'Token [removed] expired'],
  ['No account for jo@example.com', 'No account for [removed]'],
  ['Migration 3 failed with status 500', 'Migration 3 failed with status 500'],
])('the error message "%s" is reported as "%s"', (value, expectedValue) => {
  const event = scrubEvent({ type: undefined, message: value, exception: { values: [{ value }] } });

  expect(event.message).toBe(expectedValue);
  expect(event.exception?.values?.[0].value).toBe(expectedValue);
});

test('coordinates and tokens are removed from nested data', () => {
  const extra = { fix: { lat: 45, lon: -110 }, line: [[-110.5, 45.5]], accessToken: 'a', count: 3 };

  expect(scrubEvent({ type: undefined, extra }).extra).toEqual({
    fix: { lat: '[removed]', lon: '[removed]' },
    line: [['[removed]', '[removed]']],
    accessToken: '[removed]',
    count: 3,
  });
});

test('the stack trace and the release stay', () => {
  const stacktrace = { frames: [{ filename: 'app:///index.android.bundle', lineno: 1 }] };
  const event = { type: undefined, release: '1.10.0', exception: { values: [{ stacktrace }] } };

  expect(scrubEvent(event)).toMatchObject(event);
});

test("an event's breadcrumbs are scrubbed", () => {
  const data = { url: 'https://tiles.example.com/tile/16/23574/12743', status_code: 404 };
  const breadcrumbs = [{ category: 'xhr', timestamp: 1_800_000_000.5, data }];

  expect(scrubEvent({ type: undefined, breadcrumbs }).breadcrumbs).toEqual([
    { ...breadcrumbs[0], data: { url: '[removed]', status_code: 404 } },
  ]);
});

test('a console breadcrumb is dropped', () => {
  expect(scrubBreadcrumb({ category: 'console', message: 'North stand' })).toBeNull();
});
