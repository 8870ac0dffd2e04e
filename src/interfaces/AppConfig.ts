export interface TileSources {
  /** Raster URL templates with `{z}`, `{y}` and `{x}`. */
  topo: string;
  satellite: string;
  hybrid: string;
  /** TileJSON address of vector tiles in the OpenMapTiles schema. */
  road: string;
  /** Replaces the providers' credits when the tiles come from elsewhere. */
  credit?: string;
}

export interface AppConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  version: string;
  /** A release build has both. */
  termsUrl?: string;
  privacyUrl?: string;
  tileSources: TileSources;
}
