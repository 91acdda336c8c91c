import type { Files } from '~/adapters/files/types';
import type { Print } from '~/adapters/print/types';

/** The file that it creates holds the HTML, not a PDF. */
export function createFakePrint(files: Files): Print {
  return { createPdf: (html, fileName) => files.writeCacheFile(fileName, html) };
}
