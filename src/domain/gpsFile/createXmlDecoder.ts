import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { GpsFileError } from './GpsFileError';

const HEADER_BYTE_COUNT = 1024;
/** A declaration that is readable as ASCII is not UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([\w.:-]+)["']/i;

function runDecoder<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new GpsFileError('badEncoding', String(error));
  }
}

/** Returns a function that decodes consecutive chunks of `bytes`, by its BOM or XML declaration. */
export function createXmlDecoder(bytes: Uint8Array): (chunk: Uint8Array) => string {
  const header = legacyHookDecode(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (!/^\s*(<|$)/.test(header)) {
    throw new GpsFileError('unknownFormat', 'the text does not start with an XML tag');
  }
  const encoding = getBOMEncoding(bytes) ?? DECLARED_ENCODING.exec(header)?.[1] ?? 'utf-8';
  const decoder = runDecoder(() => new TextDecoder(encoding, { fatal: true }));
  return chunk => runDecoder(() => decoder.decode(chunk, { stream: true }));
}
