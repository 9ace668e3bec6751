import type { Listing } from '../funding/schemas';
import { FUNDING_UNIT } from '../loans/limits';
import { ExactDecimal, type DecimalString } from '../money/decimal';
import { calculatePercentage, type Rupiah } from '../money/rupiah';
import type { ExpectedLosses } from './expected-loss';
import { MAX_LOAN_SHARE } from './limits';
import type { AllocationDecision } from './routes';

interface AllocationInput {
  planAmount: Rupiah;
  unplacedAmount: Rupiah;
  /** The open loans that match the plan. Their order breaks ties. */
  candidates: Listing[];
  expectedLosses: ExpectedLosses;
}

/** True if `MAX_LOAN_SHARE` of the plan is below the smallest funding, so each loan gets more. */
export function isLessSpread(planAmount: Rupiah): boolean {
  return calculatePercentage(planAmount, MAX_LOAN_SHARE).lt(FUNDING_UNIT);
}

/** Returns the most that a plan places in one loan. */
export function calculateLoanCap(planAmount: Rupiah): Rupiah {
  const unitCount = calculatePercentage(planAmount, MAX_LOAN_SHARE).dividedToIntegerBy(
    FUNDING_UNIT,
  );
  return Math.max(1, unitCount.toNumber()) * FUNDING_UNIT;
}

export function calculateYieldAfterLoss(
  investorYield: DecimalString,
  expectedLoss: DecimalString,
): DecimalString {
  return new ExactDecimal(investorYield).minus(expectedLoss).toFixed(2);
}

function rankCandidates({ candidates, expectedLosses }: AllocationInput): Listing[] {
  return candidates
    .map((loan) => ({
      loan,
      rankingKey: Number(calculateYieldAfterLoss(loan.investorYield, expectedLosses[loan.grade])),
    }))
    .sort((first, second) => second.rankingKey - first.rankingKey)
    .map(({ loan }) => loan);
}

function sizeAllocation(
  loanCap: Rupiah,
  neededAmount: Rupiah,
  unplacedAmount: Rupiah,
): Pick<AllocationDecision, 'amount' | 'limitedBy'> {
  const amount = Math.min(loanCap, neededAmount, unplacedAmount);
  if (amount === loanCap) return { amount, limitedBy: 'loan_cap' };
  return { amount, limitedBy: amount === neededAmount ? 'needed_amount' : 'unplaced_amount' };
}

/** Returns what a plan would place if it had every turn, highest yield after expected loss first. */
export function decideAllocations(input: AllocationInput): AllocationDecision[] {
  const loanCap = calculateLoanCap(input.planAmount);
  const decisions: AllocationDecision[] = [];
  let { unplacedAmount } = input;
  for (const loan of rankCandidates(input)) {
    if (unplacedAmount === 0) break;
    const size = sizeAllocation(loanCap, loan.amount - loan.fundedAmount, unplacedAmount);
    unplacedAmount -= size.amount;
    decisions.push({
      ...size,
      loanId: loan.id,
      businessName: loan.businessName,
      grade: loan.grade,
      investorYield: loan.investorYield,
      expectedLoss: input.expectedLosses[loan.grade],
      candidateCount: input.candidates.length - decisions.length,
    });
  }
  return decisions;
}
