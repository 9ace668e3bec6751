import type { Rupiah } from '../money/rupiah';

/** The ledger's view of the operator's bank account at one moment. */
export interface CashPosition {
  totalReceived: Rupiah;
  totalPaid: Rupiah;
  /** Processing transfers, which the bank may or may not have paid. */
  inTransit: Rupiah;
}

/**
 * Returns by how much `bankBalance` lies outside the range that the ledger can explain; negative
 * when the bank holds too little. The bank's balance was read between `before` and `after`.
 */
export function calculateUnexplainedDifference(
  bankBalance: Rupiah,
  before: CashPosition,
  after: CashPosition,
): Rupiah {
  const minimum = before.totalReceived - after.totalPaid - after.inTransit;
  const maximum = after.totalReceived - before.totalPaid;
  return bankBalance - Math.min(Math.max(bankBalance, minimum), maximum);
}
