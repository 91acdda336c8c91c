import { posix } from 'node:path';

import type { Clock } from '~/adapters/clock/types';
import type { Files } from '~/adapters/files/types';

const DOCUMENT_ROOT = 'file:///documents/';
const CACHE_ROOT = 'file:///cache/';

export interface FakeFiles extends Files {
  /** Empties the cache directory, as Android does when storage is low. */
  purgeCache(): void;
  /** While true, every write rejects. */
  setDiskFull(isDiskFull: boolean): void;
  /** Every path in the document directory. */
  getStoredPaths(): string[];
}

export function createFakeFiles(clock: Clock): FakeFiles {
  const filesByUri = new Map<string, { bytes: Uint8Array; modifiedAt: Date }>();
  let isDiskFull = false;

  const getUri = (path: string) => DOCUMENT_ROOT + path;

  function readFile(uri: string) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`ENOENT: no such file, ${uri}`);
    return file;
  }

  function writeFile(uri: string, bytes: Uint8Array): void {
    if (isDiskFull) throw new Error(`ENOSPC: no space left on device, ${uri}`);
    filesByUri.set(uri, { bytes, modifiedAt: clock.now() });
  }

  function getStoredPaths(): string[] {
    return [...filesByUri.keys()]
      .filter((uri) => uri.startsWith(DOCUMENT_ROOT))
      .map((uri) => uri.slice(DOCUMENT_ROOT.length));
  }

  function purgeCache(): void {
    for (const uri of filesByUri.keys()) {
      if (uri.startsWith(CACHE_ROOT)) filesByUri.delete(uri);
    }
  }

  return {
    getUri,
    getStoredPaths,
    async storeFile(sourceUri, path) {
      writeFile(getUri(path), readFile(sourceUri).bytes);
      filesByUri.delete(sourceUri);
    },
    hasFile: async (path) => filesByUri.has(getUri(path)),
    deleteFile: async (path) => void filesByUri.delete(getUri(path)),
    async listFiles(directory) {
      return getStoredPaths()
        .filter((path) => posix.dirname(path) === directory)
        .map((path) => {
          const { bytes, modifiedAt } = readFile(getUri(path));
          return { path, sizeBytes: bytes.length, modifiedAt };
        });
    },
    readBytes: async (uri) => readFile(uri).bytes,
    async writeCacheFile(fileName, contents) {
      const uri = CACHE_ROOT + fileName;
      writeFile(uri, typeof contents === 'string' ? Buffer.from(contents) : contents);
      return uri;
    },
    purgeCache,
    deleteCacheFiles: async () => purgeCache(),
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
