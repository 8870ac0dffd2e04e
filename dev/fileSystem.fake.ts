import type { FileSystem } from '../src/interfaces/FileSystem';

export interface FakeFileSystem extends FileSystem {
  /** While the disk is full, a write leaves a truncated file and rejects. */
  setDiskFull(isFull: boolean): void;
  /** No later write or deletion happens or settles, as when the app's process ends. */
  terminate(): void;
}

export const FAKE_ROOT_URL = 'file:///documents';

export function createFakeFileSystem(filesByPath: Map<string, Uint8Array>): FakeFileSystem {
  let isDiskFull = false;
  let isTerminated = false;

  async function runMutation(mutate: () => void): Promise<void> {
    return isTerminated ? new Promise(() => {}) : mutate();
  }

  return {
    rootUrl: FAKE_ROOT_URL,
    createDirectory: () => runMutation(() => {}),
    async listFiles(path) {
      const prefix = `${path}/`;
      return [...filesByPath]
        .filter(([key]) => key.startsWith(prefix) && !key.includes('/', prefix.length))
        .map(([key, bytes]) => ({ name: key.slice(prefix.length), sizeBytes: bytes.length }));
    },
    async readFile(path) {
      const bytes = filesByPath.get(path);
      if (!bytes) {
        throw new Error(`ENOENT: no such file, open '${path}'`);
      }
      return bytes;
    },
    writeFile: (path, bytes) =>
      runMutation(() => {
        filesByPath.set(path, isDiskFull ? bytes.slice(0, bytes.length / 2) : bytes);
        if (isDiskFull) {
          throw new Error(`ENOSPC: no space left on device, write '${path}'`);
        }
      }),
    moveFile: (sourcePath, targetPath) =>
      runMutation(() => {
        const bytes = filesByPath.get(sourcePath);
        if (!bytes || filesByPath.has(targetPath)) {
          throw new Error(`Cannot move '${sourcePath}' to '${targetPath}'`);
        }
        filesByPath.set(targetPath, bytes);
        filesByPath.delete(sourcePath);
      }),
    deletePath: path =>
      runMutation(() => {
        if (!filesByPath.delete(path)) {
          [...filesByPath.keys()]
            .filter(key => key.startsWith(`${path}/`))
            .forEach(key => filesByPath.delete(key));
        }
      }),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    terminate() {
      isTerminated = true;
    },
  };
}
