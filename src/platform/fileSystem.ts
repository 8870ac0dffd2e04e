import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../interfaces/FileSystem';

/** iOS hands over an "Open with" file as a copy in this directory, and never deletes it. */
const IOS_INBOX_PATTERN = /\/Documents\/Inbox\/[^/]+$/;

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

  readFile: async path => fromBase64(await RNFS.readFile(toAbsolutePath(path), 'base64')),

  writeFile: (path, bytes) => RNFS.writeFile(toAbsolutePath(path), toBase64(bytes), 'base64'),

  moveFile: (sourcePath, targetPath) =>
    RNFS.moveFile(toAbsolutePath(sourcePath), toAbsolutePath(targetPath)),

  async deletePath(path) {
    if (await RNFS.exists(toAbsolutePath(path))) {
      await RNFS.unlink(toAbsolutePath(path));
    }
  },
};

/** Android's `content:` URLs have no path to `stat`, so they are read through a copy. */
export async function readExternalFileAsBase64(
  url: string,
  checkSize: (sizeBytes: number) => void,
): Promise<string> {
  const isContentUrl = url.startsWith('content:');
  const path = isContentUrl
    ? `${RNFS.CachesDirectoryPath}/import-${Date.now()}`
    : decodeURIComponent(url.replace(/^file:\/\//, ''));
  if (isContentUrl) {
    await RNFS.copyFile(url, path);
  }
  try {
    checkSize((await RNFS.stat(path)).size);
    return await RNFS.readFile(path, 'base64');
  } finally {
    if (isContentUrl || (Platform.OS === 'ios' && IOS_INBOX_PATTERN.test(path))) {
      await RNFS.unlink(path);
    }
  }
}

/** Returns the file's URL. On Android, react-native-share can serve only the cache directory. */
export async function writeCacheFile(name: string, text: string): Promise<string> {
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, text, 'utf8');
  return `file://${encodeURI(path)}`;
}
