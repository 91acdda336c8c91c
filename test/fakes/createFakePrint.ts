import type { Files } from '~/adapters/files/types';
import type { Print } from '~/adapters/print/types';

export interface FakePrint extends Print {
  printedDocuments: { html: string; fileName: string }[];
}

/** The file that it creates holds the HTML, not a PDF. */
export function createFakePrint(files: Files): FakePrint {
  const printedDocuments: FakePrint['printedDocuments'] = [];
  return {
    printedDocuments,
    createPdf(html, fileName) {
      printedDocuments.push({ html, fileName });
      return files.writeCacheFile(fileName, html);
    },
  };
}
