import type { RefusalDefinitions } from '../refusals/definition';

export const goldRefusals = {} satisfies RefusalDefinitions;
