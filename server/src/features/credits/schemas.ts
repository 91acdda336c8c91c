import { z } from 'zod';
import { areaKindSchema } from '../areas/schemas.js';

const creditSchema = z
  .object({
    topic: z.enum(['species', 'local_names', ...areaKindSchema.options, 'range']),
    source: z.string(),
    licence: z.string().nullable().meta({ description: 'null when the source states none.' }),
    rowCount: z.int(),
  })
  .meta({ id: 'Credit' });
export type Credit = z.infer<typeof creditSchema>;

export const creditListSchema = z.object({ items: z.array(creditSchema) });
