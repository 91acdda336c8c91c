import chunk from 'lodash/chunk';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import type { Api } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';

export const REVALIDATION_BATCH_SIZE = 1_000;

type ObservationState = Schemas['ObservationState'];

/** What the phone holds of an observation: all of it, or the part that another response embeds. */
export type ObservationCopy = Pick<ObservationState, 'id'> & Partial<ObservationState>;

export interface OutdatedIds {
  /** Deleted, hidden or no longer shared with the caller. */
  removedIds: string[];
  /** Still visible, but edited, obscured, anonymised or without their local knowledge. */
  changedIds: string[];
}

/** Compares each of `copies` with what the server shows the caller now. */
export async function findOutdatedCopies(
  api: Api,
  copies: ObservationCopy[],
): Promise<OutdatedIds> {
  const statesById = new Map<string, ObservationState>();
  for (const ids of chunk(uniq(copies.map(({ id }) => id)), REVALIDATION_BATCH_SIZE)) {
    const { items } = await api.request((client) =>
      client.POST('/observations/revalidate', { body: { ids } }),
    );
    items.forEach((state) => statesById.set(state.id, state));
  }

  const removedIds = new Set<string>();
  const changedIds = new Set<string>();
  for (const copy of copies) {
    const state = statesById.get(copy.id);
    if (!state) removedIds.add(copy.id);
    else if (!isMatch(state, pick(copy, Object.keys(state)))) changedIds.add(copy.id);
  }
  return { removedIds: [...removedIds], changedIds: [...changedIds] };
}
