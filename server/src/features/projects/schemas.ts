import { z } from 'zod';
import { sharingSchema, uuidSchema } from '../../http/schemas.js';

export const projectSummarySchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    defaultSharing: sharingSchema,
    allowsLocalKnowledge: z.boolean(),
    communityName: z.string().nullable(),
  })
  .meta({ id: 'ProjectSummary' });
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
