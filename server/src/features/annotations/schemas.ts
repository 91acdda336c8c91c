import { z } from 'zod';
import { listPositions } from '../../geometry/listPositions.js';
import { lineStringSchema, pointSchema, polygonSchema } from '../../geometry/schemas.js';
import { createCursorSchema } from '../../http/paging.js';
import {
  boundingBoxSchema,
  pageLimitSchema,
  sharingSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { editFields } from '../../records/edits.js';
import { ownReviewSchema } from '../../records/reviewOutcome.js';
import { observationSchema } from '../observations/schemas.js';

const categorySchema = z
  .enum(['habitat', 'water_source', 'threat', 'sacred_grove', 'other'])
  .meta({ id: 'AnnotationCategory' });

const geometrySchema = z
  .discriminatedUnion('type', [pointSchema, lineStringSchema, polygonSchema])
  .meta({ id: 'AnnotationGeometry' });

export const annotationInputSchema = z
  .object({
    ...editFields,
    geometry: geometrySchema,
    category: categorySchema,
    title: z.string().trim().min(1).max(120),
    note: z.string().max(2000).default(''),
    projectId: uuidSchema.nullable().default(null),
    sharing: sharingSchema.default('private'),
    blurLocation: z
      .boolean()
      .optional()
      .meta({ description: 'Defaults to true for an open sacred grove or threat.' }),
  })
  .refine(({ geometry }) => listPositions(geometry).every(([lng, lat]) => lng !== 0 || lat !== 0), {
    path: ['geometry'],
    error: 'must not have the position 0, 0',
    when: ({ issues }) => issues.length === 0,
  })
  .meta({ id: 'AnnotationInput' });
export type AnnotationInput = z.infer<typeof annotationInputSchema>;

const annotationFields = {
  id: uuidSchema,
  isOwner: z.boolean(),
  isObscured: z.boolean().meta({
    description: 'Whether viewers other than the owner get only the category and rounded centre.',
  }),
  isSample: z.boolean(),
  category: categorySchema,
  geometry: geometrySchema,
  sharing: sharingSchema,
  status: observationSchema.shape.status,
  title: z.string().nullable(),
  note: z.string().nullable(),
  projectId: uuidSchema.nullable(),
  userId: uuidSchema.nullable(),
  authorName: z.string().nullable(),
  blurLocation: z.boolean().nullable(),
  updatedAt: timestampSchema.nullable(),
};

export const annotationSchema = z.object(annotationFields).meta({
  id: 'Annotation',
  description: 'An annotation as one viewer may see it. A withheld field is null.',
});
export type Annotation = z.infer<typeof annotationSchema>;

export const ownAnnotationSchema = z
  .object({
    ...annotationFields,
    title: z.string(),
    note: z.string(),
    blurLocation: z.boolean(),
    updatedAt: timestampSchema,
    changeVersion: z.int(),
    review: ownReviewSchema,
  })
  .meta({ id: 'OwnAnnotation', description: "The owner's complete copy." });
export type OwnAnnotation = z.infer<typeof ownAnnotationSchema>;

export const annotationListQuerySchema = z.object({
  bbox: boundingBoxSchema.optional(),
  limit: pageLimitSchema,
  cursor: createCursorSchema(uuidSchema).optional(),
});
export type AnnotationListQuery = z.infer<typeof annotationListQuerySchema>;
