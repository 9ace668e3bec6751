import type { RefusalDefinitions } from '../refusals/definition';

export const transferRefusals = {} satisfies RefusalDefinitions;
