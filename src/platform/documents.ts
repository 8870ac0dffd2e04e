import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { DocumentService } from '../interfaces/DocumentService';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { readExternalFileAsBase64, writeCacheFile } from './fileSystem';

/** A multiple of 4, so that each slice decodes by itself. */
const BASE64_SLICE_LENGTH = 256 * 1024;

async function decodeInSlices(base64: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let byteCount = 0;
  for (let offset = 0; offset < base64.length; offset += BASE64_SLICE_LENGTH) {
    const slice = fromBase64(base64.slice(offset, offset + BASE64_SLICE_LENGTH));
    bytes.set(slice, byteCount);
    byteCount += slice.length;
    await yieldToEventLoop();
  }
  return bytes.subarray(0, byteCount);
}

export const documents: DocumentService = {
  async pickDocument() {
    try {
      // No type filter: Android providers report GPX under several MIME types, or none.
      const [{ uri, name, size }] = await pick();
      return { url: uri, name, sizeBytes: size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async readDocument(url, checkSize) {
    return decodeInSlices(await readExternalFileAsBase64(url, checkSize));
  },

  writeTemporaryFile: writeCacheFile,

  async shareFiles(urls, mimeType) {
    await Share.open({ urls, type: mimeType, failOnCancel: false });
  },
};
