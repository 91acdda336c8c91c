import type { Files } from '~/adapters/files/types';

const CACHE_NAME = 'vanika-documents';
const MISSING_FILE_URI = 'data:,';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** An object URL has no name, so the file name is put in its fragment. */
export function createFileUri(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

/** Keeps the document directory in Cache Storage, which survives a reload. */
export async function createPreviewFiles(): Promise<Files> {
  const cache = await caches.open(CACHE_NAME);
  const filesByPath = new Map<string, { uri: string; sizeBytes: number; modifiedAt: Date }>();

  function registerFile(path: string, blob: Blob, modifiedAt: Date): void {
    filesByPath.set(path, { uri: URL.createObjectURL(blob), sizeBytes: blob.size, modifiedAt });
  }

  // `getUri` is synchronous, so every stored file gets its object URL at start-up.
  for (const response of await cache.matchAll()) {
    const path = response.headers.get('File-Path') ?? '';
    const modifiedAt = new Date(response.headers.get('Last-Modified') ?? 0);
    registerFile(path, await response.blob(), modifiedAt);
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? MISSING_FILE_URI,
    async storeFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      const modifiedAt = new Date();
      const headers = { 'File-Path': path, 'Last-Modified': modifiedAt.toUTCString() };
      await cache.put(`/${path}`, new Response(blob, { headers }));
      registerFile(path, blob, modifiedAt);
    },
    hasFile: async (path) => filesByPath.has(path),
    async deleteFile(path) {
      await cache.delete(`/${path}`);
      filesByPath.delete(path);
    },
    async listFiles(directory) {
      return [...filesByPath]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { sizeBytes, modifiedAt }]) => ({ path, sizeBytes, modifiedAt }));
    },
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    async writeCacheFile(fileName, contents) {
      const blob = new Blob([typeof contents === 'string' ? contents : Uint8Array.from(contents)]);
      return createFileUri(blob, fileName);
    },
    // A cache file is an object URL, which ends with the page.
    deleteCacheFiles: async () => undefined,
  };
}
