import type { Adapters } from '~/adapters/types';

/** The adapters that the data layer uses. None of them needs React. */
export type ServiceAdapters = Pick<
  Adapters,
  | 'appState'
  | 'clock'
  | 'connectivity'
  | 'database'
  | 'device'
  | 'files'
  | 'http'
  | 'ids'
  | 'offlinePacks'
  | 'secureStorage'
>;
