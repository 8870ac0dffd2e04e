import type { Place, RegionPlace } from '../domain/place';
import type { BoundingBox, Coordinate } from '../utils/geodesy';
import type { CallApi } from './apiClient';

const MAX_QUERY_LENGTH = 200;
const SEARCH_TIMEOUT_MS = 5000;
const REGION_TIMEOUT_MS = 60_000;

/** The server gets the position to 0.1°, about 11 km: enough to rank names, not to find a stand. */
function roundDegrees(angleDeg: number): number {
  return Math.round(angleDeg * 10) / 10;
}

export function fetchPlaces(callApi: CallApi, text: string, origin: Coordinate): Promise<Place[]> {
  const query = {
    q: [...text].slice(0, MAX_QUERY_LENGTH).join(''),
    lat: roundDegrees(origin.lat),
    lon: roundDegrees(origin.lon),
  };
  return callApi(api => api.GET('/places', { params: { query } }), {
    timeoutMs: SEARCH_TIMEOUT_MS,
  });
}

export function fetchRegionPlaces(
  callApi: CallApi,
  [west, south, east, north]: BoundingBox,
): Promise<{ places: RegionPlace[]; truncated: boolean }> {
  const query = { west, south, east, north };
  return callApi(api => api.GET('/places/region', { params: { query } }), {
    timeoutMs: REGION_TIMEOUT_MS,
  });
}
