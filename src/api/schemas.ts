import type { components } from './generated/schema';

export type { paths } from './generated/schema';

/** The server's named schemas: `Schemas['User']`. */
export type Schemas = components['schemas'];
