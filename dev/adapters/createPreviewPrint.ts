import type { Files } from '~/adapters/files/types';
import type { Print } from '~/adapters/print/types';

/** A page cannot write a PDF, so this saves the HTML, which the browser can open and print. */
export function createPreviewPrint(files: Files): Print {
  return { createPdf: (html, fileName) => files.writeCacheFile(`${fileName}.html`, html) };
}
