import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createEmailSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .pipe(z.email(t('auth.invalidEmail')));
}
