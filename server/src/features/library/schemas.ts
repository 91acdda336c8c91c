import { z } from 'zod';
import { createCursorSchema, createPageSchema, cursorTimeSchema } from '../../http/paging.js';
import { pageLimitSchema, uuidSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/languages.js';
import { articleTopicSchema } from './topics.js';

const articleKindSchema = z.enum(['resource', 'news']).meta({ id: 'ArticleKind' });

export const contentFields = {
  kind: articleKindSchema,
  title: z.string().trim().min(1).max(160),
  lang: languageSchema,
  topic: articleTopicSchema,
  bodyRich: z.string().trim().max(30_000).meta({ description: 'Markdown.' }),
};

export type ArticleContent = z.infer<z.ZodObject<typeof contentFields>>;

export const articleInputSchema = z
  .object({
    ...contentFields,
    isPublished: z.boolean(),
    isReviewed: z.boolean().default(false).meta({ description: 'True clears `isUnreviewed`.' }),
  })
  .refine(({ isPublished, bodyRich }) => !isPublished || bodyRich !== '', {
    path: ['bodyRich'],
    error: 'must not be empty when isPublished is true',
  })
  .meta({ id: 'ArticleInput' });

export type ArticleInput = z.infer<typeof articleInputSchema>;

const summaryFields = {
  id: z.guid(),
  kind: articleKindSchema,
  title: z.string(),
  lang: languageSchema,
  topic: articleTopicSchema,
  summary: z.string().meta({ description: 'The start of the first paragraph, as plain text.' }),
  readingMinutes: z.int(),
  isPublished: z.boolean(),
  isUnreviewed: z.boolean().meta({ description: 'Model-written, and reviewed by no curator.' }),
  publishedAt: z.iso.datetime().nullable().meta({ description: 'The first publication.' }),
  updatedAt: z.iso.datetime(),
};

const articleSummarySchema = z.object(summaryFields).meta({ id: 'ArticleSummary' });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = z
  .object({ ...summaryFields, bodyRich: z.string() })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

export const articlePageSchema = createPageSchema(articleSummarySchema);

const searchFields = {
  q: z.string().trim().max(100).optional(),
  limit: pageLimitSchema,
};

export const publishedQuerySchema = z.object({
  ...searchFields,
  kind: articleKindSchema.optional(),
  topic: articleTopicSchema.optional(),
  lang: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(languageSchema).max(languageSchema.options.length))
    .optional()
    .meta({ description: 'Comma-separated languages. Articles are listed in their order.' }),
  cursor: createCursorSchema(z.tuple([z.int32(), cursorTimeSchema, uuidSchema])).optional(),
});
export type PublishedQuery = z.infer<typeof publishedQuerySchema>;

export const editableQuerySchema = z.object({
  ...searchFields,
  cursor: createCursorSchema(z.tuple([cursorTimeSchema, uuidSchema])).optional(),
});
export type EditableQuery = z.infer<typeof editableQuerySchema>;
