import { Directory, File, Paths } from 'expo-file-system';

import { getCacheFile } from './getCacheFile';
import type { Files } from './types';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createNativeFiles(): Files {
  return {
    getUri: (path) => getDocumentFile(path).uri,
    async storeFile(sourceUri, path) {
      const destination = getDocumentFile(path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(destination, { overwrite: true });
    },
    hasFile: async (path) => getDocumentFile(path).exists,
    async deleteFile(path) {
      const file = getDocumentFile(path);
      if (file.exists) file.delete();
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${directoryPath}/${file.name}`,
          sizeBytes: file.size,
          modifiedAt: new Date(file.lastModified ?? 0),
        }));
    },
    readBytes: async (uri) => new File(uri).bytes(),
    async writeCacheFile(fileName, contents) {
      const file = getCacheFile(fileName);
      file.create({ overwrite: true });
      file.write(contents);
      return file.uri;
    },
    async deleteCacheFiles() {
      for (const entry of Paths.cache.list()) {
        if (entry instanceof File) entry.delete();
      }
    },
  };
}
