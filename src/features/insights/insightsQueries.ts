import { useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import type { Schemas } from '~/api/schemas';
import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay } from '~/lib/dates';
import { listSavedResponses } from '~/services/listSavedResponses';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useServices } from '~/services/useServices';

import { toInsightsInput, type InsightsSelection } from './selection';

const INSIGHTS_QUERY_NAME = 'insights';
const MAX_RECENT_COUNT = 5;

export interface SavedInsights {
  selection: InsightsSelection;
  input: Schemas['InsightsInput'];
  insights: Schemas['Insights'];
}

export function useInsights(selection: InsightsSelection) {
  const { api } = useServices();
  const { clock } = useAdapters();
  return useQuery({
    queryKey: [INSIGHTS_QUERY_NAME, selection],
    queryFn: async ({ signal }): Promise<SavedInsights> => {
      const input = toInsightsInput(selection, getIndiaDay(clock.now()));
      const insights = await api.request((client) => client.POST('/insights', { body: input }), {
        signal,
      });
      return { selection, input, insights };
    },
  });
}

/** Takes the input of the figures on screen, so that both cover the same days. */
export function useInsightDetails(input: Schemas['InsightsInput']) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['insight-details', input],
    queryFn: ({ signal }) =>
      api.request((client) => client.POST('/insights/details', { body: input }), { signal }),
  });
}

/** The latest saved figures of each area, which open without a connection. */
export function useRecentInsights(): SavedInsights[] {
  const { data = [] } = useDatabaseQuery({
    queryKey: ['recent-insights'],
    tables: ['cached_queries'],
    queryFn: (db, accountId) =>
      listSavedResponses<SavedInsights>(db, accountId, INSIGHTS_QUERY_NAME),
  });
  return uniqBy(data, ({ selection }) => JSON.stringify(selection.area)).slice(0, MAX_RECENT_COUNT);
}
