import type { LegRequest, LegResult } from '../domain/draftLegs';
import type { CallApi } from './apiClient';
import { hasErrorCode } from './apiError';

/** Never rejects: a slow or refused request gives the reason for a straight leg. */
export async function fetchSnappedLeg(
  callApi: CallApi,
  { start, end }: LegRequest,
): Promise<LegResult> {
  const pts = [start, end].map(({ lat, lon }) => `${lat.toFixed(7)},${lon.toFixed(7)}`).join(';');
  try {
    const [leg] = (await callApi(api => api.GET('/route', { params: { query: { pts } } }))).legs;
    if (!leg?.snapped) {
      return {
        fallbackReason: leg?.unsnappedReason === 'not_connected' ? 'notConnected' : 'noTrailNearby',
      };
    }
    // The answer's ends are the rounded waypoints.
    const pairs = leg.geometry.slice(1, -1) as [number, number][];
    const trail = pairs.map(([lat, lon]) => ({ lat, lon }));
    return { geometry: [start, ...trail, end] };
  } catch (error) {
    return { fallbackReason: hasErrorCode(error, 'leg_too_long') ? 'tooLong' : 'unavailable' };
  }
}
