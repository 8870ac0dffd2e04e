import type { Clock } from '../../interfaces/Clock';
import type { NetworkService } from '../../interfaces/NetworkService';
import { clamp } from '../../utils/clamp';
import { isWholeImage } from '../../utils/isWholeImage';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_DELAYS_MS = [1000, 3000, 9000];
const MAX_RETRY_AFTER_MS = 60_000;

export interface TileClient {
  clock: Clock;
  network: Pick<NetworkService, 'fetch'>;
}

type TileResponse =
  | { status: 'image'; bytes: Uint8Array }
  | { status: 'noCoverage' }
  | { status: 'failed'; retryAfterMs: number };

/** Calls `callback` after `delayMs` or on abort, whichever comes first. Returns a function that cancels both. */
function startAbortableTimeout(
  clock: Clock,
  signal: AbortSignal,
  delayMs: number,
  callback: () => void,
): () => void {
  const cancelTimeout = clock.startTimeout(finishWait, delayMs);
  signal.addEventListener('abort', finishWait);

  function cancelWait(): void {
    cancelTimeout();
    signal.removeEventListener('abort', finishWait);
  }

  function finishWait(): void {
    cancelWait();
    callback();
  }

  return cancelWait;
}

async function requestTile(
  { clock, network }: TileClient,
  url: string,
  signal: AbortSignal,
): Promise<TileResponse> {
  const controller = new AbortController();
  const cancelTimeout = startAbortableTimeout(clock, signal, REQUEST_TIMEOUT_MS, () =>
    controller.abort(),
  );
  try {
    const response = await network.fetch(new Request(url, { signal: controller.signal }));
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.status === 404) {
      return { status: 'noCoverage' };
    }
    // A Wi-Fi sign-in page also answers 200.
    if (response.ok && isWholeImage(bytes)) {
      return { status: 'image', bytes };
    }
    return {
      status: 'failed',
      retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || 0,
    };
  } catch {
    return { status: 'failed', retryAfterMs: 0 };
  } finally {
    cancelTimeout();
  }
}

/** One request and up to three retries with backoff. After an abort it answers `failed`. */
export async function fetchTile(
  client: TileClient,
  url: string,
  signal: AbortSignal,
): Promise<TileResponse> {
  let response = await requestTile(client, url, signal);
  for (const backoffMs of RETRY_DELAYS_MS) {
    if (response.status !== 'failed' || signal.aborted) {
      break;
    }
    const delayMs = clamp(response.retryAfterMs, backoffMs, MAX_RETRY_AFTER_MS);
    await new Promise<void>(resolve =>
      startAbortableTimeout(client.clock, signal, delayMs, resolve),
    );
    response = signal.aborted ? response : await requestTile(client, url, signal);
  }
  return response;
}
