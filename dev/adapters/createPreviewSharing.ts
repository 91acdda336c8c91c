import type { Sharing } from '~/adapters/sharing/types';

import { getFileName } from './createPreviewFiles';

/** Downloads the file. */
export function createPreviewSharing(): Sharing {
  return {
    async shareFile({ uri }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = getFileName(uri);
      link.click();
    },
  };
}
