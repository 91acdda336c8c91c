export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAt: Date;
}

/**
 * A `path` is relative to the document directory (`photos/<id>.jpg`), which the system never
 * purges. Persist paths, not URIs: the iOS container moves on every app update.
 */
export interface Files {
  getUri(path: string): string;
  /** Moves a cache file to `path`, creating directories and replacing any existing file. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Lists the files directly inside `directory`; empty when the directory is absent. */
  listFiles(directory: string): Promise<StoredFile[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes a file to the cache directory, text as UTF-8, and returns its URI. */
  writeCacheFile(fileName: string, contents: string | Uint8Array): Promise<string>;
  /** Deletes the files directly inside the cache directory, such as shared exports and reports. */
  deleteCacheFiles(): Promise<void>;
}
