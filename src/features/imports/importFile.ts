import { buf as computeCrc32 } from 'crc-32';

import type { PickedDocument } from '~/adapters/document-picker/types';
import type { Files } from '~/adapters/files/types';
import { fieldLimits } from '~/api/generated/limits';

import { truncateText } from './parser/cells';
import { assertFileSize, readTable } from './parser/readTable';
import type { Table } from './parser/types';

export interface ImportFile {
  fileName: string;
  /** Recognises the same content under any name. It only triggers a warning, so a CRC is enough. */
  fileFingerprint: string;
  table: Table;
}

export async function readImportFile(files: Files, document: PickedDocument): Promise<ImportFile> {
  assertFileSize(document.sizeBytes ?? 0);
  const bytes = await files.readBytes(document.uri);
  return {
    table: readTable(bytes),
    fileName: truncateText(document.fileName, fieldLimits.ImportInput.fileName.maxLength),
    fileFingerprint: `${bytes.length}:${computeCrc32(bytes)}`,
  };
}
