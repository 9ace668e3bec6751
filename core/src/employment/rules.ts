import { SALARY_ADVANCE_TENOR } from '../loans/limits';
import { checkApplicationAmount, roundDownToFundingUnit } from '../loans/rules';
import {
  calculateDisbursement,
  resolveTerms,
  simulateLoan,
  type LoanTerms,
} from '../loans/simulation';
import { calculatePercentage, roundToRupiah, type Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { MAX_ADVANCE_RATE } from './limits';
import type { AdvanceAllowance, AdvanceQuote } from './schemas';

/** `openAmount` is the sum of the pending and unpaid advances. */
export function calculateAllowance(monthlySalary: Rupiah, openAmount: Rupiah): AdvanceAllowance {
  const limitAmount = calculatePercentage(monthlySalary, MAX_ADVANCE_RATE).floor().toNumber();
  const availableAmount = roundDownToFundingUnit(Math.max(0, limitAmount - openAmount));
  return { monthlySalary, limitAmount, openAmount, availableAmount };
}

/** The salary limit comes first, so that its message is the one shown. */
export function checkAdvanceAmount(amount: Rupiah, availableAmount: Rupiah): Refusal | null {
  if (amount > availableAmount)
    return { code: 'advance_limit_exceeded', figures: { availableAmount }, field: 'amount' };
  return checkApplicationAmount({ product: 'salary', amount });
}

/** The figures of an advance in whole rupiah, as the disbursement and the repayment move them. */
export function quoteAdvance(
  amount: Rupiah,
  terms: LoanTerms = resolveTerms({ product: 'salary', amount }),
): AdvanceQuote {
  const parameters = { ...terms, amount, tenor: SALARY_ADVANCE_TENOR };
  const simulation = simulateLoan(parameters);
  return {
    amount,
    terms,
    ...calculateDisbursement(parameters),
    totalAmount: roundToRupiah(simulation.total),
    yearlyCost: simulation.yearlyCost,
  };
}
