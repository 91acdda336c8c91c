import type { Adapters } from '~/adapters/types';
import { createI18n } from '~/i18n/createI18n';
import type { Language } from '~/lib/languages';

import type { DocumentLocale, ReportDocument } from '../document/types';
import { renderCsv } from './renderCsv';
import { renderHtml } from './renderHtml';

export type ExportFormat = 'pdf' | 'csv';

export type DocumentBuilder = (locale: DocumentLocale) => ReportDocument;

/** A file name holds 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 50;

/** Keeps the letters, vowel signs and digits of every script. */
export function getFileName(title: string, language: Language, format: ExportFormat): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['report'];
  const stem = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${stem}-${language}.${format}`;
}

export async function shareDocument(
  { files, print, sharing }: Pick<Adapters, 'files' | 'print' | 'sharing'>,
  buildDocument: DocumentBuilder,
  language: Language,
  format: ExportFormat,
): Promise<void> {
  const locale = { t: (await createI18n(language)).t, language };
  const document = buildDocument(locale);
  const fileName = getFileName(document.title, language, format);
  const isPdf = format === 'pdf';
  const uri = isPdf
    ? await print.createPdf(renderHtml(document, locale), fileName)
    : await files.writeCacheFile(fileName, renderCsv(document));
  await sharing.shareFile({
    uri,
    mimeType: isPdf ? 'application/pdf' : 'text/csv',
    dialogTitle: document.title,
  });
}
