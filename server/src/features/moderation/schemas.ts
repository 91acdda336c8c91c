import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/paging.js';
import { daySchema, pageLimitSchema, uuidSchema } from '../../http/schemas.js';
import { reviewStateSchema } from '../../records/reviewOutcome.js';
import { annotationSchema } from '../annotations/schemas.js';
import { observationSchema } from '../observations/schemas.js';

export const flagInputSchema = z
  .object({
    targetId: uuidSchema.meta({ description: 'The id of an observation or an open annotation.' }),
    reason: z.string().trim().min(1).max(500).meta({
      description: 'Free text, or a code that the app translates, such as `wrong_species`.',
    }),
    note: z.string().trim().max(500).default(''),
    flagId: uuidSchema
      .optional()
      .meta({ description: 'New for each flag and the same on its retries.' }),
  })
  .meta({ id: 'FlagInput' });
export type FlagInput = z.infer<typeof flagInputSchema>;

const reviewActionSchema = z
  .enum(['approve', 'hide', 'unhide', 'request_edit'])
  .meta({ id: 'ReviewAction' });
export type ReviewAction = z.infer<typeof reviewActionSchema>;

const ACTIONS_WITH_MESSAGE: ReviewAction[] = ['hide', 'request_edit'];

export const reviewDecisionInputSchema = z
  .object({
    action: reviewActionSchema,
    message: z.string().trim().min(1).max(500).optional().meta({ description: 'For the owner.' }),
  })
  .refine(
    ({ action, message }) => message !== undefined || !ACTIONS_WITH_MESSAGE.includes(action),
    {
      path: ['message'],
      error: `is required when action is ${ACTIONS_WITH_MESSAGE.join(' or ')}`,
    },
  )
  .meta({ id: 'ReviewDecisionInput' });
export type ReviewDecision = z.infer<typeof reviewDecisionInputSchema>;

const reviewQueueSchema = z.enum(['pending', 'edit_requested', 'hidden']).meta({
  id: 'ReviewQueue',
  description: '`pending` includes the records that were edited on request.',
});
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

export const reviewListQuerySchema = z.object({
  queue: reviewQueueSchema.default('pending'),
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.int()).optional(),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

const flagSchema = z
  .object({
    reason: z.string(),
    note: z.string(),
    role: z.enum(['visitor', 'contributor', 'curator']),
  })
  .meta({ id: 'Flag', description: 'An open flag, without its author or time.' });

const loggedActionSchema = z
  .object({
    action: reviewActionSchema,
    message: z.string().nullable(),
    curatorName: z.string().nullable(),
    day: daySchema,
  })
  .meta({ id: 'LoggedReviewAction' });

const reviewSchema = z
  .object({
    id: uuidSchema,
    state: reviewStateSchema,
    record: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('observation'), observation: observationSchema }),
      z.object({ kind: z.literal('annotation'), annotation: annotationSchema }),
    ]),
    flags: z.array(flagSchema).meta({ description: "Up to 20, with curators' flags first." }),
    actions: z.array(loggedActionSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema)
  .extend({ counts: z.object({ pending: z.int(), edit_requested: z.int(), hidden: z.int() }) })
  .meta({ id: 'ReviewPage' });
export type ReviewPage = z.infer<typeof reviewPageSchema>;
