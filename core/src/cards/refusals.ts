import type { RefusalDefinitions } from '../refusals/definition';

export const cardRefusals = {} satisfies RefusalDefinitions;
