import { FUNDING_UNIT } from '../loans/limits';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';

export function checkFundingMultiple(amount: Rupiah): Refusal | null {
  return amount < FUNDING_UNIT || amount % FUNDING_UNIT !== 0
    ? { code: 'funding_not_multiple', field: 'amount' }
    : null;
}

export function checkFundingAmount(amount: Rupiah, neededAmount: Rupiah): Refusal | null {
  return (
    checkFundingMultiple(amount) ??
    (amount > neededAmount
      ? { code: 'funding_exceeds_needed', figures: { neededAmount }, field: 'amount' }
      : null)
  );
}

export function checkRiskAcknowledgement(
  isFirstFunding: boolean,
  acknowledgesRisk: boolean | undefined,
): Refusal | null {
  return isFirstFunding && !acknowledgesRisk
    ? { code: 'risk_not_acknowledged', field: 'acknowledgesRisk' }
    : null;
}

export function checkFundable(listing: {
  isOpen: boolean;
  isOwnBusiness: boolean;
}): Refusal | null {
  if (!listing.isOpen) return { code: 'listing_closed' };
  return listing.isOwnBusiness ? { code: 'funding_own_business' } : null;
}
