import type { DocumentPicker } from '~/adapters/document-picker/types';
import type { Files } from '~/adapters/files/types';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file that the next pick returns. With none queued, the user cancels. */
  queueDocument(fileName: string, contents: string | Uint8Array): void;
}

export function createFakeDocumentPicker(files: Files): FakeDocumentPicker {
  const documents: { fileName: string; contents: string | Uint8Array }[] = [];
  return {
    async pickDocument() {
      const document = documents.shift();
      if (!document) return null;
      const { fileName, contents } = document;
      const uri = await files.writeCacheFile(fileName, contents);
      return { uri, fileName, sizeBytes: Buffer.byteLength(contents) };
    },
    queueDocument: (fileName, contents) => void documents.push({ fileName, contents }),
  };
}
