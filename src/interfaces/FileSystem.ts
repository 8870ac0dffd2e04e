export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Private storage that the system neither purges nor backs up. Paths are relative to its root. */
export interface FileSystem {
  /** The root's `file://` URL, without a trailing slash. It changes with app updates: never store it. */
  rootUrl: string;
  /** Creates missing parents too. */
  createDirectory(path: string): Promise<void>;
  /** The files directly in `path`; empty when the directory does not exist. */
  listFiles(path: string): Promise<FileEntry[]>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
