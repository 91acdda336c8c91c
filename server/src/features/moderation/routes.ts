import { withTransaction } from '../../db/transaction.js';
import { defineRoute } from '../../http/defineRoute.js';
import { enforceRateLimit } from '../../http/rateLimit.js';
import { idParamsSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { listReviews } from './listReviews.js';
import {
  flagInputSchema,
  reviewDecisionInputSchema,
  reviewListQuerySchema,
  reviewPageSchema,
} from './schemas.js';
import { decideReview, flagRecord } from './service.js';

const reviewAccess = {
  level: 'curator',
  rule: "Open records and those of the curator's own projects, hidden ones included, with the fields that any other viewer gets.",
} as const;

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/flags',
    operationId: 'flagRecord',
    summary: 'Flags a record for review',
    access: {
      level: 'public',
      rule: 'Observations that the caller may see, and open annotations.',
    },
    body: flagInputSchema,
    problems: ['not_found', 'rate_limited'],
    async handler({ body, viewer, request, dependencies: { database, clock } }) {
      await enforceRateLimit(database, {
        name: 'flags',
        subject: viewer?.id ?? request.ip ?? '',
        requestsPerHour: limits.flagsPerHour,
      });
      await withTransaction(database, (transaction) =>
        flagRecord(transaction, viewer, body, clock.now()),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reviews',
    operationId: 'listReviews',
    summary: 'Lists one part of the Review Queue',
    access: reviewAccess,
    query: reviewListQuerySchema,
    response: reviewPageSchema,
    handler: ({ query, viewer, dependencies }) => listReviews(dependencies.database, viewer, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reviews/{id}/decisions',
    operationId: 'decideReview',
    summary: 'Approves or hides a flagged record, undoes a hide, or requests an edit',
    access: reviewAccess,
    params: idParamsSchema,
    body: reviewDecisionInputSchema,
    problems: ['not_found', 'review_conflict'],
    handler: ({ params, body, viewer, dependencies: { database, clock } }) =>
      withTransaction(database, (transaction) =>
        decideReview(transaction, viewer, params.id, body, clock.now()),
      ),
  }),
];
