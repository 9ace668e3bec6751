// The money rules restated in integer arithmetic, without the product's code. Rates are basis points.

const BASIS = 10_000;
const LOAN_TAX_RATE = 1500;
const COUPON_TAX_RATE = 1000;
export const FUNDING_UNIT = 100_000;
export const BOND_UNIT = 1_000_000;
/** Gold is counted in units of 0.0001 g. */
const GOLD_UNITS_PER_GRAM = 10_000n;

/** `value × numerator ÷ denominator`, rounded half up. */
function scaleValue(value: number, numerator: number, denominator: number) {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number(product / divisor) + (2n * (product % divisor) >= divisor ? 1 : 0);
}

export function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function formatRate(basisPoints: number) {
  return (basisPoints / 100).toFixed(2);
}

export function calculateInstallments({ amount, tenor, annualRate }) {
  const yearBasis = 12 * BASIS;
  const total = scaleValue(amount, yearBasis + annualRate, yearBasis);
  const installment = scaleValue(amount, yearBasis + annualRate, yearBasis * tenor);
  return [...Array(tenor - 1).fill(installment), total - installment * (tenor - 1)];
}

export function calculateLoanFees({ amount, originationRate, adminFee }) {
  return scaleValue(amount, originationRate, BASIS) + adminFee;
}

/** Rounds every share down, then gives the rupiah left over to the largest remainders. */
function divideByStake(total: number, stakes: number[]) {
  const stakeSum = BigInt(sumValues(stakes));
  const products = stakes.map((stake) => BigInt(total) * BigInt(stake));
  const shares = products.map((product) => Number(product / stakeSum));
  const remainders = products.map((product) => Number(product % stakeSum));
  while (sumValues(shares) < total) {
    const index = remainders.indexOf(Math.max(...remainders));
    shares[index] += 1;
    remainders[index] = -1;
  }
  return shares;
}

/** What each of `stakes` has earned in all once `repaidAmount` of `totalAmount` is repaid. */
export function calculateInvestorTotals(stakes: number[], repaidAmount, totalAmount) {
  const repaidPrincipal = scaleValue(repaidAmount, sumValues(stakes), totalAmount);
  const principals = divideByStake(repaidPrincipal, stakes);
  return divideByStake(repaidAmount, stakes).map((gross, index) => {
    const tax = scaleValue(gross - principals[index], LOAN_TAX_RATE, BASIS);
    return { net: gross - tax, tax };
  });
}

export function calculateCoupon(amount: number, couponRate: number) {
  const gross = scaleValue(BOND_UNIT, couponRate, 12 * BASIS) * (amount / BOND_UNIT);
  const tax = scaleValue(gross, COUPON_TAX_RATE, BASIS);
  return { net: gross - tax, tax };
}

export function calculateGoldUnits(amount: number, pricePerGram: number) {
  return Number((BigInt(amount) * GOLD_UNITS_PER_GRAM) / BigInt(pricePerGram));
}

/** A purchase rounds up and a sale rounds down. */
export function calculateGoldValue(unitCount: number, pricePerGram: number, side: string) {
  const roundingOffset = side === 'buy' ? GOLD_UNITS_PER_GRAM - 1n : 0n;
  return Number((BigInt(unitCount) * BigInt(pricePerGram) + roundingOffset) / GOLD_UNITS_PER_GRAM);
}
