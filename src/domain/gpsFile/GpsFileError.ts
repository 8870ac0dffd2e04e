export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export type GpsFileErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'unknownFormat'
  | 'truncated'
  | 'malformed'
  | 'badEncoding'
  | 'damagedArchive'
  | 'archiveWithoutDocument';

/** The whole file is refused. `code` selects the message that the user sees. */
export class GpsFileError extends Error {
  readonly code: GpsFileErrorCode;

  constructor(code: GpsFileErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.name = 'GpsFileError';
    this.code = code;
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new GpsFileError('tooLarge', `${byteCount} bytes exceed the limit of ${MAX_FILE_BYTES}`);
  }
}
