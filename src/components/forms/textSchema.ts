import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Trims the text and drops NUL characters, which pasted text can hold and the server refuses. */
export function createTextSchema(t: TFunction, { maxLength }: { maxLength: number }) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength, t('common.tooLong', { max: maxLength }));
}
