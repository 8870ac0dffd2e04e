import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFileSystem, type FakeFileSystem } from '../fileSystem.fake';

/** The fake file system, mirrored to IndexedDB so that charts survive a reload. */
export async function openBrowserFileSystem(): Promise<FakeFileSystem> {
  const store = createStore('ridgetine-files', 'files');
  const files = new Map(await entries<string, Uint8Array>(store));
  return createFakeFileSystem(files, (path, bytes) => {
    void (bytes ? set(path, bytes, store) : del(path, store));
  });
}
