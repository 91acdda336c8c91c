import { z } from 'zod';
import { uuidSchema } from '../../http/schemas.js';
import { projectMemberSchema } from '../projects/schemas.js';

const recordCountsSchema = z
  .object({ removedCount: z.int(), anonymisedCount: z.int() })
  .meta({ id: 'DeletionRecordCounts', description: 'Observations and annotations together.' });
export type RecordCounts = z.infer<typeof recordCountsSchema>;

export const deletionPreviewSchema = z
  .object({
    projects: z.array(
      z.object({
        id: uuidSchema,
        name: z.string(),
        isLead: z.boolean(),
        records: recordCountsSchema,
        successors: z.array(projectMemberSchema).meta({ description: 'Empty unless isLead.' }),
      }),
    ),
    recordsWithoutProject: recordCountsSchema,
    removedPhotoCount: z.int(),
    localKnowledgeCount: z.int(),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const deletionInputSchema = z
  .object({
    projects: z.array(z.object({ id: uuidSchema, successorId: uuidSchema.nullable() })).default([]),
  })
  .meta({
    id: 'AccountDeletionInput',
    description: 'Lists every project that the caller leads. A null successorId deletes it.',
  });
export type DeletionInput = z.infer<typeof deletionInputSchema>;
