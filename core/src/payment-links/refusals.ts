import type { RefusalDefinitions } from '../refusals/definition';

export const paymentLinkRefusals = {} satisfies RefusalDefinitions;
