import { ExactDecimal, type DecimalString } from '../money/decimal';
import type { Band } from '../score/bands';

/** Percent of outstanding principal lost a year, by grade. */
export type ExpectedLosses = Record<Band, DecimalString>;

/** The paid and defaulted loans of one grade. Every loan has the same weight, whatever its size. */
interface GradeOutcomes {
  grade: Band;
  /** The sum of the years for which each loan's principal was outstanding on average. */
  loanYears: DecimalString;
  /** The sum of each loan's unpaid fraction of principal. */
  lostFraction: DecimalString;
}

/** The operator's starting assumptions. They are not measurements. */
export const ASSUMED_LOSSES: ExpectedLosses = {
  A: '0.50',
  B: '1.00',
  C: '2.00',
  D: '4.00',
  E: '6.00',
};

/** The number of observed loan-years at which the outcomes weigh as much as the assumption. */
const ASSUMPTION_LOAN_YEARS = 50;

function estimateLoss({ grade, loanYears, lostFraction }: GradeOutcomes): DecimalString {
  return new ExactDecimal(ASSUMED_LOSSES[grade])
    .times(ASSUMPTION_LOAN_YEARS)
    .plus(new ExactDecimal(lostFraction).times(100))
    .dividedBy(new ExactDecimal(loanYears).plus(ASSUMPTION_LOAN_YEARS))
    .toFixed(2);
}

/** Returns the weighted average of each grade's assumed loss and its observed loss. */
export function estimateLosses(outcomes: GradeOutcomes[]): ExpectedLosses {
  const losses = { ...ASSUMED_LOSSES };
  for (const outcome of outcomes) losses[outcome.grade] = estimateLoss(outcome);
  return losses;
}
