import type { BondOfferingDetail } from '@bekal/core/bonds/schemas';

/** True if the user's earlier orders leave no room for another. */
export function isOrderLimitReached({ availableAmount, minOrder }: BondOfferingDetail): boolean {
  return availableAmount < minOrder;
}
