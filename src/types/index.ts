import type { components } from './api';

export type { paths } from './api';

/** The server's request and response types, such as `Schemas['CurrentUser']`. */
export type Schemas = components['schemas'];
