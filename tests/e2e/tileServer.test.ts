import sharp from 'sharp';
import { startTileServer, type TileServer } from '../../dev/tiles/tileServer';
import { expect, test } from './support/fixtures';

const SCHULTZ_PASS = { z: 16, x: 12446, y: 25897 };

let server: TileServer;

test.beforeAll(async () => {
  server = await startTileServer(0);
});

test.afterAll(() => server.stop());

function fetchTile(template: string, address: Record<string, number>) {
  return fetch(template.replace(/\{(\w)\}/g, (_, name) => String(address[name])));
}

test('the three raster layers are different 256 px images', async () => {
  const { topo, satellite, hybrid } = server.tileSources;
  const tiles = await Promise.all(
    [topo, satellite, hybrid].map(async template =>
      Buffer.from(await (await fetchTile(template, SCHULTZ_PASS)).arrayBuffer()),
    ),
  );

  for (const tile of tiles) {
    expect(await sharp(tile).metadata()).toMatchObject({ width: 256, height: 256 });
  }
  expect(new Set(tiles.map(tile => tile.toString('base64'))).size).toBe(3);
});

test('there is no tile past zoom 16', async () => {
  const response = await fetchTile(server.tileSources.topo, { z: 17, x: 24892, y: 51794 });
  expect(response.status).toBe(404);
});

test('a request with x and y swapped finds no tile', async () => {
  const { z, x, y } = SCHULTZ_PASS;
  const response = await fetchTile(server.tileSources.topo, { z, x: y, y: x });
  expect(response.status).toBe(404);
});

test('the TileJSON leads to road tiles with a transportation layer', async () => {
  const { tiles } = await (await fetch(server.tileSources.road)).json();
  const response = await fetchTile(tiles[0], { z: 14, x: 3111, y: 6474 });
  expect(await response.text()).toContain('transportation');
});
