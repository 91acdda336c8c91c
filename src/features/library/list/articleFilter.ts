import type { Schemas } from '~/api/schemas';
import { splitSearchWords } from '~/db/species/splitSearchWords';
import { DEFAULT_LANGUAGE, type Language } from '~/lib/languages';

/** The longest `q` that the server accepts. */
export const MAX_SEARCH_LENGTH = 100;

export interface ArticleFilter {
  text: string;
  topic: Schemas['ArticleTopic'] | null;
  /** In order of preference. Empty for every language. */
  languages: Language[];
}

/** English follows the reader's language, which may have few articles or none. */
export function getDefaultLanguages(language: Language): Language[] {
  return language === DEFAULT_LANGUAGE ? [language] : [language, DEFAULT_LANGUAGE];
}

/** The offline counterpart of the server's search: each query word must start a word of the text. */
export function matchesFilter(
  article: Pick<Schemas['Article'], 'title' | 'bodyRich' | 'topic'>,
  { text, topic }: Pick<ArticleFilter, 'text' | 'topic'>,
): boolean {
  if (topic && article.topic !== topic) return false;
  if (text.trim() === '') return true;
  const queryWords = splitSearchWords(text);
  const words = splitSearchWords(`${article.title} ${article.bodyRich}`);
  return (
    queryWords.length > 0 &&
    queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
  );
}
