/** A form starts from the server's current copy, never a cached one, and reads it only once. */
export const FORM_QUERY_OPTIONS = {
  staleTime: 'static',
  gcTime: 0,
  meta: { isPersisted: false },
} as const;
