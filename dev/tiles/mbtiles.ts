import { readFileSync } from 'node:fs';
import type { SqlJsStatic } from 'sql.js';
import type { TileAddress } from './tileAddress';

export type TileReader = (address: TileAddress) => Uint8Array | undefined;

export function openMbtiles(sqlJs: SqlJsStatic, path: string): TileReader {
  const statement = new sqlJs.Database(readFileSync(path)).prepare(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
  );
  // MBTiles counts rows from the south.
  return ({ z, x, y }) => statement.get([z, x, 2 ** z - 1 - y])[0] as Uint8Array | undefined;
}
