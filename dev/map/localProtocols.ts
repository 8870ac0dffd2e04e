import { addProtocol, type RequestParameters } from 'maplibre-gl';
import { FAKE_ROOT_URL } from '../fileSystem.fake';

const ASSET_DIRECTORY = '../../src/assets/';
/** Lazy, as a map reads few of the glyph ranges. */
const ASSET_LOADERS = import.meta.glob<string>(
  '../../src/assets/{glyphs,sprites}/**/*.{pbf,png,json}',
  {
    query: '?url',
    import: 'default',
  },
);

/** maplibre-gl never hands `file://` to a custom protocol, so those URLs get another scheme. */
export function transformRequest(url: string): RequestParameters {
  return { url: url.replace(/^file:/, 'device:') };
}

/** Serves what the phone reads from its package (`asset://`) and its storage (`file://`). */
export function addLocalProtocols(readFile: (path: string) => Uint8Array | undefined): void {
  addProtocol('asset', async ({ url, type }) => {
    const loadAssetUrl = ASSET_LOADERS[url.replace('asset://', ASSET_DIRECTORY)];
    if (!loadAssetUrl) {
      throw new Error(`No bundled asset at ${url}`);
    }
    const response = await fetch(await loadAssetUrl());
    return { data: await (type === 'json' ? response.json() : response.arrayBuffer()) };
  });

  const rootUrl = transformRequest(FAKE_ROOT_URL).url;
  addProtocol('device', async ({ url }) => {
    const bytes = readFile(url.slice(rootUrl.length + 1));
    if (!bytes) {
      throw Object.assign(new Error(`No file at ${url}`), { status: 404 });
    }
    return { data: bytes.slice().buffer };
  });
}
