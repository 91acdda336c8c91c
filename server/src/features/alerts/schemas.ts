import { z } from 'zod';
import { boundsSchema, polygonSchema } from '../../geometry/schemas.js';
import { createCursorSchema } from '../../http/paging.js';
import { daySchema, pageLimitSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { areaSummarySchema } from '../areas/schemas.js';
import { articleTopicSchema } from '../library/topics.js';
import { observedSpeciesSchema } from '../observations/schemas.js';
import { speciesIdSchema } from '../species/schemas.js';

const ruleKindSchema = z.enum(['species', 'area', 'news']).meta({ id: 'AlertRuleKind' });
const optionalSpeciesSchema = z.union([observedSpeciesSchema, z.null()]);
const optionalAreaSchema = z.union([areaSummarySchema, z.null()]);
const optionalPolygonSchema = z.union([polygonSchema, z.null()]);
const optionalTopicSchema = z.union([articleTopicSchema, z.null()]);

export const alertRuleInputSchema = z
  .object({
    kind: ruleKindSchema,
    speciesId: speciesIdSchema.nullable().default(null),
    areaId: z.string().min(1).max(200).nullable().default(null),
    areaGeo: optionalPolygonSchema.default(null),
    topic: optionalTopicSchema.default(null),
    active: z.boolean().default(true),
  })
  .refine(({ kind, speciesId }) => (kind === 'species') === (speciesId !== null), {
    path: ['speciesId'],
    error: 'speciesId must be set for kind species, and only for it',
  })
  .refine(({ kind, topic }) => (kind === 'news') === (topic !== null), {
    path: ['topic'],
    error: 'topic must be set for kind news, and only for it',
  })
  .refine(
    ({ kind, areaId, areaGeo }) => {
      const areaCount = [areaId, areaGeo].filter((area) => area !== null).length;
      return { species: areaCount <= 1, area: areaCount === 1, news: areaCount === 0 }[kind];
    },
    {
      path: ['areaId'],
      error: 'kind area needs either areaId or areaGeo, species may have one, and news has neither',
    },
  )
  .meta({ id: 'AlertRuleInput' });
export type AlertRuleInput = z.infer<typeof alertRuleInputSchema>;

export const alertRuleSchema = z
  .object({
    id: uuidSchema,
    kind: ruleKindSchema,
    species: optionalSpeciesSchema,
    area: optionalAreaSchema,
    isAreaRemoved: z.boolean().meta({ description: 'A deleted zone matches no record.' }),
    areaGeo: optionalPolygonSchema,
    topic: optionalTopicSchema,
    active: z.boolean(),
  })
  .meta({ id: 'AlertRule' });
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const alertRuleListSchema = z.object({ items: z.array(alertRuleSchema) });

const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('observation'),
    id: uuidSchema,
    species: optionalSpeciesSchema,
    freeTextName: z.string().nullable(),
    observedOn: daySchema,
    isObscured: z.boolean(),
    photoKey: z.string().nullable(),
    area: optionalAreaSchema.meta({ description: "The rule's district or zone." }),
  }),
  z.object({
    kind: z.literal('import'),
    recordCount: z.int(),
    species: optionalSpeciesSchema.meta({ description: "The rule's species." }),
    area: optionalAreaSchema,
    bbox: boundsSchema,
  }),
  z.object({
    kind: z.literal('news'),
    id: uuidSchema,
    title: z.string(),
    topic: articleTopicSchema,
  }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = z
  .object({
    id: uuidSchema,
    ruleId: uuidSchema.nullable(),
    receivedOn: daySchema.meta({ description: 'The day in India.' }),
    read: z.boolean(),
    target: z
      .union([notificationTargetSchema, z.null()])
      .meta({ description: 'Null once the target is deleted or no longer public.' }),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const inboxQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: createCursorSchema(
    z.object({ listedAt: timestampSchema.transform((text) => new Date(text)), id: uuidSchema }),
  ).optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const readMarkInputSchema = z
  .object({
    ids: z
      .array(uuidSchema)
      .max(limits.pageSize)
      .optional()
      .meta({ description: 'Omit it to mark every notification.' }),
  })
  .meta({ id: 'ReadMarkInput' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });
