import { getResponseBody, type ApiClient } from '../../dev/serverClient';
import { buildOwnObservation, type ObservationToSave } from '../factories/buildOwnObservation';

/** Stores a record as another phone of `account` would. */
export function putServerObservation(
  { api }: { api: ApiClient },
  overrides: Partial<ObservationToSave> = {},
) {
  const { id, photos: _photos, ...fields } = buildOwnObservation(overrides);
  const body = { ...fields, photoKeys: [], updatedAt: fields.observedAt };
  return getResponseBody(api.PUT('/observations/{id}', { params: { path: { id } }, body }));
}
