import type { RefusalDefinitions } from '../refusals/definition';

export const bondRefusals = {} satisfies RefusalDefinitions;
