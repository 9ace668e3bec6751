import { ExactDecimal, type DecimalString } from '../money/decimal';

const BISECTION_STEP_COUNT = 100;

function calculatePresentValue(payments: number[], monthlyRate: number): number {
  return payments.reduceRight((value, payment) => (value + payment) / (1 + monthlyRate), 0);
}

/**
 * Returns 12 × the monthly internal rate of return of `monthlyPayments` against a positive
 * `principal`, as a percentage with two decimals. The root is irrational and decides no amount,
 * so it is found in floating point.
 */
export function calculateYearlyRate(principal: number, monthlyPayments: number[]): DecimalString {
  let lowerRate = 0;
  let upperRate = calculatePresentValue(monthlyPayments, 0) / principal;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middleRate = (lowerRate + upperRate) / 2;
    if (calculatePresentValue(monthlyPayments, middleRate) > principal) lowerRate = middleRate;
    else upperRate = middleRate;
  }
  // Rounding to eight places first removes floating-point noise at an exact half, such as 9.005.
  return new ExactDecimal(lowerRate * 1200).toDecimalPlaces(8).toFixed(2);
}
