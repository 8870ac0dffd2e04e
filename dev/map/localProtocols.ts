import { addProtocol, type RequestParameters } from 'maplibre-gl';
import type { FakeFileSystem } from '../fileSystem.fake';

const BUNDLED_DIRECTORY = '../../src/assets/bundled/';
const ASSET_URLS = import.meta.glob<string>('../../src/assets/bundled/**/*.{pbf,png,json}', {
  query: '?url&inline',
  import: 'default',
  eager: true,
});

/** maplibre-gl never hands `file://` to a custom protocol, so those URLs get another scheme. */
export function transformRequest(url: string): RequestParameters {
  return { url: url.replace(/^file:/, 'device:') };
}

/** Serves what the phone reads from its package (`asset://`) and its storage (`file://`). */
export function addLocalProtocols(fileSystem: FakeFileSystem): void {
  addProtocol('asset', async ({ url, type }) => {
    const assetUrl = ASSET_URLS[url.replace('asset://', BUNDLED_DIRECTORY)];
    if (!assetUrl) {
      throw new Error(`No bundled asset at ${url}`);
    }
    const response = await fetch(assetUrl);
    return { data: await (type === 'json' ? response.json() : response.arrayBuffer()) };
  });

  const rootUrl = transformRequest(fileSystem.rootUrl).url;
  addProtocol('device', async ({ url }) => {
    const bytes = fileSystem.files.get(url.slice(rootUrl.length + 1));
    if (!bytes) {
      throw Object.assign(new Error(`No file at ${url}`), { status: 404 });
    }
    return { data: bytes.slice().buffer };
  });
}
