import type { TFunction } from 'i18next';

import { getErrorCode } from './errors';

/** Returns a sentence for the user about anything thrown, or about a stored `{ code }`. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`, { defaultValue: t('errors.unknown') });
}
