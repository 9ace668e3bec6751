import type { RefusalDefinitions } from '../refusals/definition';

export const autoFundingRefusals = {} satisfies RefusalDefinitions;
