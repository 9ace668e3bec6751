import { FUNDING_UNIT } from '../loans/limits';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';

export function checkFundingAmount(amount: Rupiah, neededAmount: Rupiah): Refusal | null {
  if (amount < FUNDING_UNIT || amount % FUNDING_UNIT !== 0)
    return { code: 'funding_not_multiple', field: 'amount' };
  return amount > neededAmount
    ? { code: 'funding_exceeds_needed', figures: { neededAmount }, field: 'amount' }
    : null;
}
