import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';
import type { Checkpoint } from './checkpoint';
import { checkFileSize, GpsFileError } from './GpsFileError';

/** Deflate expands at most 1,032 times, so one chunk unpacks to at most 4 MB. */
const CHUNK_BYTE_COUNT = 4096;

export function isArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** macOS adds a binary `._name` entry for each file. */
function isDocumentName(path: string): boolean {
  return /\.(kml|gpx)$/i.test(path) && !/(^|\/)\._/.test(path);
}

function runUnzip(operation: () => void): void {
  try {
    operation();
  } catch (error) {
    throw new GpsFileError('damagedArchive', String(error));
  }
}

function listDocuments(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  runUnzip(() =>
    unzipSync(archive, {
      filter: entry => {
        entries.push(entry);
        return false;
      },
    }),
  );
  return entries.filter(entry => isDocumentName(entry.name));
}

/** Returns every KML and GPX entry: a KMZ's main document can link to others in the archive. */
export async function unpackArchive(
  archive: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Uint8Array[]> {
  const entries = listDocuments(archive);
  if (entries.length === 0) {
    throw new GpsFileError('archiveWithoutDocument', 'no entry is named *.kml or *.gpx');
  }
  checkFileSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));

  const sizesByName = new Map(entries.map(entry => [entry.name, entry.originalSize]));
  const documents: Uint8Array[] = [];
  const unzip = new Unzip(file => {
    const declaredSize = sizesByName.get(file.name);
    if (declaredSize === undefined) {
      return;
    }
    sizesByName.delete(file.name);
    const document = new Uint8Array(declaredSize);
    let byteCount = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      // Throws a RangeError as soon as an entry outgrows its declared size.
      document.set(chunk, byteCount);
      byteCount += chunk.length;
      if (isFinal && byteCount === declaredSize) {
        documents.push(document);
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    runUnzip(() => unzip.push(archive.subarray(offset, end), end >= archive.length));
    await checkpoint(offset / archive.length);
  }
  if (documents.length !== entries.length) {
    throw new GpsFileError(
      'damagedArchive',
      `unpacked ${documents.length} of ${entries.length} entries`,
    );
  }
  return documents;
}
