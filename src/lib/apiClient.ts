import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../interfaces/Services';
import { ApiError, parseErrorBody } from './apiError';
import type { paths } from './apiSchema';

export const REQUEST_TIMEOUT_MS = 10_000;

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/**
 * Sends one request and resolves with its body, or rejects with an `ApiError`:
 * `await callApi(api => api.GET('/groups'))`.
 */
export type CallApi = <Data>(
  sendRequest: (api: Client<paths>) => Promise<ApiResult<Data>>,
  options?: { token?: string; timeoutMs?: number },
) => Promise<Data>;

export function createApiClient({
  clock,
  config,
  network,
}: Pick<Services, 'clock' | 'config' | 'network'>): CallApi {
  return (sendRequest, { token, timeoutMs = REQUEST_TIMEOUT_MS } = {}) =>
    new Promise((resolve, reject) => {
      const abortController = new AbortController();
      const cancelTimeout = clock.startTimeout(() => {
        abortController.abort();
        reject(new ApiError('unreachable'));
      }, timeoutMs);
      const api = createClient<paths>({
        baseUrl: config.apiUrl,
        fetch: request => network.fetch(request),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: abortController.signal,
      });
      sendRequest(api)
        .then(({ data, error, response }) => {
          if (!response.ok) {
            reject(parseErrorBody(error));
          } else if (data === undefined && response.status === 200) {
            // Our server never answers 200 with an empty body; a captive portal can.
            reject(new ApiError('unreachable'));
          } else {
            resolve(data as Exclude<typeof data, undefined>);
          }
        })
        .catch(() => reject(new ApiError('unreachable')))
        .finally(cancelTimeout);
    });
}
