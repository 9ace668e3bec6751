import type { RefusalDefinitions } from '../refusals/definition';

export const scoreRefusals = {} satisfies RefusalDefinitions;
