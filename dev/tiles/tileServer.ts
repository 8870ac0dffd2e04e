import { createServer } from 'node:http';
import type { TileSources } from '../../src/interfaces/AppConfig';
import { HOST, listenOnPort } from '../stack/listen';
import { openSampleTiles } from './sampleTiles';
import type { RasterLayer } from './tileAddress';

export interface TileRequest {
  path: string;
  status: number;
}

export interface TileServer {
  tileSources: TileSources;
  stop(): void;
}

const LAYERS: Record<string, RasterLayer> = {
  USGSTopo: 'topo',
  USGSImageryOnly: 'satellite',
  USGSImageryTopo: 'hybrid',
};

export async function startTileServer(
  port: number,
  onRequest?: (request: TileRequest) => void,
): Promise<TileServer> {
  const samples = await openSampleTiles();
  const server = createServer(async ({ url: path = '' }, response) => {
    const [, service = '', z, y, x] =
      path.match(/services\/(\w+)\/MapServer\/tile\/(\d+)\/(\d+)\/(\d+)$/) ?? [];
    const layer = LAYERS[service];
    const body =
      layer && (await samples.readRasterTile(layer, { z: Number(z), x: Number(x), y: Number(y) }));
    const status = body ? 200 : 404;
    onRequest?.({ path, status });
    response
      .writeHead(status, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'image/jpeg' })
      .end(body);
  });
  const origin = `http://${HOST}:${await listenOnPort(server, port)}`;
  const getUrl = (service: string): string =>
    `${origin}/arcgis/rest/services/${service}/MapServer/tile/{z}/{y}/{x}`;
  return {
    tileSources: {
      topo: getUrl('USGSTopo'),
      satellite: getUrl('USGSImageryOnly'),
      hybrid: getUrl('USGSImageryTopo'),
      road: `${origin}/planet`,
    },
    stop: () => server.close().closeAllConnections(),
  };
}
