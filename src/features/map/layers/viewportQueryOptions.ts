import { keepPreviousData } from '@tanstack/react-query';

/**
 * The viewport is part of each query key, so a late response is cached under its own key and cannot
 * replace a newer one. The previous features stay on the map while the next ones load.
 */
export const VIEWPORT_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: 60_000,
  meta: { isPersisted: false },
};
