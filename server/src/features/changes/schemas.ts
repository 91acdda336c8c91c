import { z } from 'zod';
import { pageLimitSchema, uuidSchema } from '../../http/schemas.js';
import { ownAnnotationSchema } from '../annotations/schemas.js';
import { ownObservationSchema } from '../observations/schemas.js';

export const changeQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0).meta({ description: 'The last nextVersion.' }),
  limit: pageLimitSchema,
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

/** `record` is null for a deletion. */
function createChangeSchema<Kind extends string, Record extends z.ZodType>(
  kind: Kind,
  recordSchema: Record,
) {
  return z.object({
    kind: z.literal(kind),
    id: uuidSchema,
    changeVersion: z.int(),
    record: z.union([recordSchema, z.null()]),
  });
}

const changeSchema = z
  .discriminatedUnion('kind', [
    createChangeSchema('observation', ownObservationSchema),
    createChangeSchema('annotation', ownAnnotationSchema),
  ])
  .meta({ id: 'Change' });
export type Change = z.infer<typeof changeSchema>;

export const changePageSchema = z
  .object({ items: z.array(changeSchema), nextVersion: z.int(), hasMore: z.boolean() })
  .meta({ id: 'ChangePage' });
export type ChangePage = z.infer<typeof changePageSchema>;
