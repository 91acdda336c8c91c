import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode } from '../lib/errorCodes.js';

export interface MediaStorage {
  /** Replaces the file atomically. A full disk rejects with the code ENOSPC or EDQUOT. */
  write(fileName: string, content: Buffer): Promise<void>;
  read(fileName: string): Promise<Buffer | undefined>;
  /** Succeeds when the file does not exist. */
  remove(fileName: string): Promise<void>;
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  // File names start with a random UUID, so two characters spread them over 256 subdirectories.
  const getFilePath = (fileName: string) =>
    path.join(mediaDirectory, fileName.slice(0, 2), fileName);

  return {
    async write(fileName, content) {
      const filePath = getFilePath(fileName);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async read(fileName) {
      try {
        return await readFile(getFilePath(fileName));
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return undefined;
        throw error;
      }
    },
    remove: (fileName) => rm(getFilePath(fileName), { force: true }),
  };
}
