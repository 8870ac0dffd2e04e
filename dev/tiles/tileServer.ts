import { createServer } from 'node:http';
import type { TileSources } from '../../src/interfaces/AppConfig';
import { createTileSources } from '../../src/platform/tileSources';
import { HOST, listenOnPort } from '../stack/listen';
import type { RasterLayer } from './tileAddress';
import { createTileProvider } from './tileProvider';

export interface TileRequest {
  path: string;
  status: number;
}

export interface TileServer {
  tileSources: TileSources;
  stop(): void;
}

interface Content {
  type: string;
  body: Uint8Array | string | undefined;
}

const RASTER_LAYERS: RasterLayer[] = ['topo', 'satellite', 'hybrid'];
const MAX_ROAD_ZOOM = 14;

/** The numbers in `url` by the names of the template's placeholders, or null if it does not match. */
function matchTemplate(template: string, url: string): { z: number; x: number; y: number } | null {
  const pattern = template.replace(/\{(\w)\}/g, '(?<$1>\\d{1,9})');
  const groups = url.match(`^${pattern}$`)?.groups;
  return groups ? { z: Number(groups.z), x: Number(groups.x), y: Number(groups.y) } : null;
}

/** A tile server with the URL shapes and status codes of USGS and OpenFreeMap. */
export async function startTileServer(
  port: number,
  onRequest?: (request: TileRequest) => void,
): Promise<TileServer> {
  const provider = await createTileProvider();
  const server = createServer();
  const origin = `http://${HOST}:${await listenOnPort(server, port)}`;
  const tileSources = { ...createTileSources(origin, `${origin}/planet`), credit: provider.credit };
  const roadTemplate = `${tileSources.road}/{z}/{x}/{y}.pbf`;
  const contentsByUrl = new Map<string, Promise<Content | undefined>>();

  async function createContent(url: string): Promise<Content | undefined> {
    if (url === tileSources.road) {
      const tileJson = { tilejson: '3.0.0', tiles: [roadTemplate], maxzoom: MAX_ROAD_ZOOM };
      return { type: 'application/json', body: JSON.stringify(tileJson) };
    }
    const roadAddress = matchTemplate(roadTemplate, url);
    if (roadAddress && roadAddress.z <= MAX_ROAD_ZOOM) {
      return { type: 'application/x-protobuf', body: provider.getRoadTile(roadAddress) };
    }
    for (const layer of RASTER_LAYERS) {
      const address = matchTemplate(tileSources[layer], url);
      if (address) {
        return { type: 'image/jpeg', body: await provider.getRasterTile(layer, address) };
      }
    }
  }

  server.on('request', async ({ url: path = '' }, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const pendingContent = contentsByUrl.get(path) ?? createContent(origin + path);
      contentsByUrl.set(path, pendingContent);
      const content = await pendingContent;
      if (content?.body === undefined) {
        response.writeHead(404).end();
      } else {
        response.writeHead(200, { 'Content-Type': content.type }).end(content.body);
      }
    } catch (error) {
      console.error(`[tiles] ${path}:`, error);
      response.writeHead(500).end();
    }
    onRequest?.({ path, status: response.statusCode });
  });

  return { tileSources, stop: () => server.close().closeAllConnections() };
}
