import type { RegionPlace } from '../../src/domain/place';
import { createTileProvider } from './tileProvider';

export function createPlace(name: string, values: Partial<RegionPlace> = {}): RegionPlace {
  return {
    name,
    searchTerms: name.toLowerCase(),
    featureClass: 'Stream',
    county: 'Park',
    state: 'Montana',
    stateCode: 'MT',
    lat: 45.01,
    lon: -110,
    ...values,
  };
}

/** Serves tiles and `regionPlaces` at once, and holds each `GET /places` until the test answers it. */
export function createGazetteerStub(regionPlaces: RegionPlace[] = []) {
  const tiles = createTileProvider().transport;
  const stub = {
    isReachable: true,
    isTruncated: false,
    regionRequestCount: 0,
    searches: [] as { query: Record<string, string>; answer(places: RegionPlace[]): void }[],
    transport: { ...tiles, fetch: fetchPlaces },
  };

  async function fetchPlaces(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    if (!stub.isReachable || !pathname.startsWith('/places')) {
      return tiles.fetch(request);
    }
    if (pathname === '/places/region') {
      stub.regionRequestCount++;
      return Response.json({ places: regionPlaces, truncated: stub.isTruncated });
    }
    return new Promise(resolve =>
      stub.searches.push({
        query: Object.fromEntries(searchParams),
        answer: places => resolve(Response.json(places)),
      }),
    );
  }

  return stub;
}
