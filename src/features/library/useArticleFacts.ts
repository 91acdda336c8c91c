import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { useFormat } from '~/hooks/useFormat';
import { LANGUAGE_NAMES } from '~/lib/languages';

export type ArticleFacts = Pick<Schemas['Article'], 'kind' | 'lang'> &
  Partial<Pick<Schemas['Article'], 'readingMinutes' | 'publishedAt'>>;

/** Returns a function that states an article's language, its reading time and the date of news. */
export function useArticleFacts() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return ({ kind, lang, readingMinutes, publishedAt }: ArticleFacts): string =>
    [
      kind === 'news' && publishedAt && formatDate(publishedAt),
      LANGUAGE_NAMES[lang].nativeName,
      readingMinutes && t('library.readingTime', { minutes: readingMinutes }),
    ]
      .filter(Boolean)
      .join(' · ');
}
