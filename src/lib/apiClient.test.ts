import { createFakeClock } from '../../dev/clock.fake';
import type { Services } from '../interfaces/Services';
import { createApiClient } from './apiClient';

function requestGroups(fetch: (request: Request) => Promise<Response>) {
  const clock = createFakeClock();
  const services = { clock, config: { apiUrl: 'http://api.test' }, network: { fetch } };
  const callApi = createApiClient(services as unknown as Services);
  return { clock, result: callApi(api => api.GET('/groups')) };
}

test('a refusal carries the errorCode of the server', async () => {
  const { result } = requestGroups(
    async () => new Response('{"errorCode":"rate_limited"}', { status: 429 }),
  );

  await expect(result).rejects.toMatchObject({ errorCode: 'rate_limited' });
});

test('a request is aborted after 10 s', async () => {
  const fetch = jest.fn((request: Request) => new Promise<Response>(() => request));
  const { clock, result } = requestGroups(fetch);
  const { signal } = fetch.mock.calls[0]![0];

  clock.advanceTime(9999);
  expect(signal.aborted).toBe(false);
  clock.advanceTime(1);

  expect(signal.aborted).toBe(true);
  await expect(result).rejects.toMatchObject({ errorCode: 'unreachable' });
});

test.each([
  [200, '<html>Camp Wi-Fi</html>'],
  [200, ''],
  [401, '<html>Sign in to the network</html>'],
  [502, 'Bad Gateway'],
])('status %i with body "%s" is not from our server', async (status, body) => {
  const { result } = requestGroups(async () => new Response(body, { status }));

  await expect(result).rejects.toMatchObject({ errorCode: 'unreachable' });
});
