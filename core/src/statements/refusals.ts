import type { RefusalDefinitions } from '../refusals/definition';

export const statementRefusals = {} satisfies RefusalDefinitions;
