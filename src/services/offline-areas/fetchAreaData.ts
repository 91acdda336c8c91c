import type { Api } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import type { OfflineAreaData } from '~/db/offlineAreaData';
import type { Bounds } from '~/lib/mercator';

/** An area keeps its newest records up to this number. */
const MAX_OBSERVATION_COUNT = 5000;
const PAGE_SIZE = 200;
const FULL_DETAIL_ZOOM = 10;
const OUTLINE_KINDS = ['zone', 'habitat', 'district'] as const;

export async function fetchAreaData(
  api: Api,
  bounds: Bounds,
  signal: AbortSignal,
): Promise<OfflineAreaData> {
  const bbox = bounds.join();
  const outlines: Schemas['Area'][] = [];
  for (const kind of OUTLINE_KINDS) {
    const query = { kind, bbox, zoom: FULL_DETAIL_ZOOM };
    const { items } = await api.request((client) => client.GET('/areas', { params: { query } }), {
      signal,
    });
    outlines.push(...items);
  }

  const observations: Schemas['Observation'][] = [];
  let cursor: string | undefined;
  do {
    const query = { bbox, limit: PAGE_SIZE, cursor };
    const page = await api.request((client) => client.GET('/observations', { params: { query } }), {
      signal,
    });
    observations.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && observations.length < MAX_OBSERVATION_COUNT);

  return { outlines, observations };
}
