import { posix } from 'node:path';

import type { Files } from '~/adapters/files/types';
import type { ShareFileOptions, Sharing } from '~/adapters/sharing/types';

export interface SharedFile extends ShareFileOptions {
  fileName: string;
  bytes: Uint8Array;
  /** `bytes` decoded as UTF-8, with any byte order mark. */
  text: string;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
}

export function createFakeSharing(files: Files): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(options) {
      const bytes = await files.readBytes(options.uri);
      const text = Buffer.from(bytes).toString('utf8');
      sharedFiles.push({ ...options, fileName: posix.basename(options.uri), bytes, text });
    },
  };
}
