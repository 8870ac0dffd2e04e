import { strToU8 } from 'fflate';
import type { DocumentService } from '../src/interfaces/DocumentService';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocuments extends DocumentService {
  /** Returns the URL that another app would hand over with "Open with". */
  addFile(file: FakeFile): string;
  /** What the user picks from now on. With null, the user cancels. */
  setPickedFile(file: FakeFile | null): void;
  getSharedFiles(): FakeFile[];
}

export function createFakeDocuments(): FakeDocuments {
  const filesByUrl = new Map<string, FakeFile>();
  const sharedFiles: FakeFile[] = [];
  let pickedFile: FakeFile | null = null;

  function addFile(file: FakeFile): string {
    const url = `content://documents/${filesByUrl.size}/${encodeURIComponent(file.name)}`;
    filesByUrl.set(url, file);
    return url;
  }

  function getFile(url: string): FakeFile {
    const file = filesByUrl.get(url);
    if (!file) {
      throw new Error(`ENOENT: no file at ${url}`);
    }
    return file;
  }

  return {
    addFile,
    setPickedFile(file) {
      pickedFile = file;
    },
    getSharedFiles: () => [...sharedFiles],
    pickDocument: async () =>
      pickedFile && {
        url: addFile(pickedFile),
        name: pickedFile.name,
        sizeBytes: pickedFile.bytes.length,
      },
    async readDocument(url, checkSize) {
      const { bytes } = getFile(url);
      checkSize(bytes.length);
      return bytes;
    },
    writeTemporaryFile: async (name, text) => addFile({ name, bytes: strToU8(text) }),
    async shareFiles(urls) {
      sharedFiles.push(...urls.map(getFile));
    },
  };
}
