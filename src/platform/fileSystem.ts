import { toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../interfaces/FileSystem';

function toAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

export const fileSystem: FileSystem = {
  rootUrl: `file://${encodeURI(RNFS.DocumentDirectoryPath)}`,

  createDirectory: path => RNFS.mkdir(toAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),

  async listFiles(path) {
    if (!(await RNFS.exists(toAbsolutePath(path)))) {
      return [];
    }
    const entries = await RNFS.readDir(toAbsolutePath(path));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({ name: entry.name, sizeBytes: entry.size }));
  },

  writeFile: (path, bytes) => RNFS.writeFile(toAbsolutePath(path), toBase64(bytes), 'base64'),

  moveFile: (sourcePath, targetPath) =>
    RNFS.moveFile(toAbsolutePath(sourcePath), toAbsolutePath(targetPath)),

  async deletePath(path) {
    if (await RNFS.exists(toAbsolutePath(path))) {
      await RNFS.unlink(toAbsolutePath(path));
    }
  },
};
