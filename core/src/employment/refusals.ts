import type { RefusalDefinitions } from '../refusals/definition';

export const employmentRefusals = {} satisfies RefusalDefinitions;
