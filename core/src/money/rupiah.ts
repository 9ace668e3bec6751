import { ExactDecimal, type Decimal, type DecimalString } from './decimal';

/** A whole number of rupiah, within JavaScript's safe integer range. */
export type Rupiah = number;

export function assertRupiah(amount: number): void {
  if (!Number.isSafeInteger(amount)) {
    throw new RangeError(`amount must be a safe integer, received ${amount}`);
  }
}

export function sumRupiah(amounts: readonly Rupiah[]): Rupiah {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  assertRupiah(total);
  return total;
}

/** Rounds half up. */
export function roundToRupiah(value: Decimal | DecimalString): Rupiah {
  const amount = new ExactDecimal(value).toDecimalPlaces(0).toNumber();
  assertRupiah(amount);
  return amount;
}

/** Returns `ratePercent` percent of `amount`, unrounded. */
export function calculatePercentage(amount: Rupiah, ratePercent: DecimalString): Decimal {
  return new ExactDecimal(amount).times(ratePercent).dividedBy(100);
}
