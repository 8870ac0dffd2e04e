import type { FileSystem } from '../src/interfaces/FileSystem';

export interface FakeFileSystem extends FileSystem {
  files: Map<string, Uint8Array>;
  /** While true, a write leaves a truncated file and rejects. */
  isFull: boolean;
}

/** `onChange` receives each write, and `undefined` for each deletion. */
export function createFakeFileSystem(
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string, bytes: Uint8Array | undefined) => void,
): FakeFileSystem {
  function setFile(path: string, bytes: Uint8Array): void {
    files.set(path, bytes);
    onChange?.(path, bytes);
  }

  function deleteFile(path: string): void {
    files.delete(path);
    onChange?.(path, undefined);
  }

  const fileSystem: FakeFileSystem = {
    files,
    isFull: false,
    rootUrl: 'file:///documents',

    async createDirectory() {},

    async listFiles(path) {
      const prefix = `${path}/`;
      return [...files]
        .filter(([key]) => key.startsWith(prefix) && !key.includes('/', prefix.length))
        .map(([key, bytes]) => ({ name: key.slice(prefix.length), sizeBytes: bytes.length }));
    },

    async writeFile(path, bytes) {
      if (fileSystem.isFull) {
        setFile(path, bytes.slice(0, bytes.length / 2));
        throw new Error(`ENOSPC: no space left on device, write '${path}'`);
      }
      setFile(path, bytes);
    },

    async moveFile(sourcePath, targetPath) {
      const bytes = files.get(sourcePath);
      if (!bytes || files.has(targetPath)) {
        throw new Error(`Cannot move '${sourcePath}' to '${targetPath}'`);
      }
      setFile(targetPath, bytes);
      deleteFile(sourcePath);
    },

    async deletePath(path) {
      [...files.keys()]
        .filter(key => key === path || key.startsWith(`${path}/`))
        .forEach(deleteFile);
    },
  };
  return fileSystem;
}
