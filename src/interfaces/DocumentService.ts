export interface PickedDocument {
  url: string;
  name: string | null;
  sizeBytes: number | null;
}

/** Files that come from other apps or go to them. */
export interface DocumentService {
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Reads a picked or "Open with" URL. An error thrown by `checkSize` stops it before the content is loaded. */
  readDocument(url: string, checkSize: (sizeBytes: number) => void): Promise<Uint8Array>;
  /** Writes UTF-8 text where the share sheet can reach it, and returns the file's URL. */
  writeTemporaryFile(name: string, text: string): Promise<string>;
  /** Resolves when the share sheet closes, also when the user cancels. */
  shareFiles(urls: string[], mimeType: string): Promise<void>;
}
