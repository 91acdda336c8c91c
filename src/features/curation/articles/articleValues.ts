import type { TFunction } from 'i18next';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { LANGUAGES, type Language } from '~/lib/languages';

/** Accepts unfinished input, because the phone's draft is read back with it. */
export const articleValuesSchema = z.object({
  id: z.string(),
  kind: z.enum(enumValues.ArticleKind),
  topic: z.enum(enumValues.ArticleTopic),
  lang: z.enum(LANGUAGES),
  title: z.string(),
  bodyRich: z.string(),
  isPublished: z.boolean(),
  isUnreviewed: z.boolean(),
  isReviewed: z.boolean(),
});

export type ArticleValues = z.infer<typeof articleValuesSchema>;

export function createArticleSchema(t: TFunction) {
  return articleValuesSchema.extend({ title: z.string().trim().min(1, t('curation.required')) });
}

/** The id is chosen now and kept in the draft, so that a repeated save creates one article. */
export function createBlankValues(id: string, lang: Language): ArticleValues {
  return {
    id,
    lang,
    kind: 'resource',
    topic: 'recording',
    title: '',
    bodyRich: '',
    isPublished: false,
    isUnreviewed: false,
    isReviewed: false,
  };
}

export function toArticleValues(article: Schemas['Article']): ArticleValues {
  return articleValuesSchema.parse({ ...article, isReviewed: false });
}

export function toArticleInput(values: ArticleValues, isPublished: boolean) {
  const { kind, topic, lang, title, bodyRich, isReviewed } = values;
  return { kind, topic, lang, title, bodyRich, isReviewed, isPublished };
}

export function hasUserInput(values: ArticleValues, initialValues: ArticleValues): boolean {
  return !isEqual(toArticleInput(values, false), toArticleInput(initialValues, false));
}
