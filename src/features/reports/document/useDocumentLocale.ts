import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '~/hooks/useLanguage';

import type { DocumentLocale } from './types';

/** The interface language, in the form that the document builders take. */
export function useDocumentLocale(): DocumentLocale {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => ({ t, language }), [t, language]);
}
