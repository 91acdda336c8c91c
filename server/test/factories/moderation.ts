import { suggestionListSchema } from '../../src/features/identification/schemas.js';
import {
  reviewPageSchema,
  type Review,
  type ReviewQueue,
} from '../../src/features/moderation/schemas.js';
import type { ApiClient } from '../support/apiClient.js';

export function postFlag(author: ApiClient, targetId: string, fields: object = {}) {
  return author.post('/flags').send({ targetId, reason: 'wrong_species', ...fields });
}

function getRecordId({ record }: Review): string {
  return record.kind === 'observation' ? record.observation.id : record.annotation.id;
}

export async function findReview(
  curator: ApiClient,
  recordId: string,
  queue: ReviewQueue = 'pending',
) {
  const response = await curator.get(`/reviews?queue=${queue}&limit=200`).expect(200);
  const { items } = reviewPageSchema.parse(response.body);
  return items.find((review) => getRecordId(review) === recordId);
}

/** Puts a record in the Review Queue with a curator's flag. Returns the review's id. */
export async function openReview(curator: ApiClient, recordId: string): Promise<string> {
  await postFlag(curator, recordId).expect(204);
  const review = await findReview(curator, recordId);
  if (!review) throw new Error(`The record ${recordId} is not in the Review Queue`);
  return review.id;
}

export async function listSuggestions(viewer: ApiClient, observationId: string) {
  const response = await viewer.get(`/observations/${observationId}/suggestions`).expect(200);
  return suggestionListSchema.parse(response.body).items;
}

/** Returns the suggestion's id. */
export async function postSuggestion(
  author: ApiClient,
  observationId: string,
  speciesId: string,
  note = '',
): Promise<string> {
  await author
    .post(`/observations/${observationId}/suggestions`)
    .send({ speciesId, note })
    .expect(204);
  const suggestions = await listSuggestions(author, observationId);
  const suggestion = suggestions.find(({ isOwn, species }) => isOwn && species.id === speciesId);
  if (!suggestion) throw new Error(`The suggestion of ${speciesId} is not listed`);
  return suggestion.id;
}
