import { addMonths, type CalendarDate } from '../dates/calendar';
import { ExactDecimal, type Decimal, type DecimalString } from '../money/decimal';
import { calculatePercentage, roundToRupiah, type Rupiah } from '../money/rupiah';
import { calculateYearlyRate } from './internal-rate';
import { MIN_ANNUAL_RATE, MIN_ORIGINATION_RATE, type LoanProduct } from './limits';

export interface LoanTerms {
  annualRate: DecimalString;
  originationRate: DecimalString;
  adminFee: Rupiah;
  insurance: Rupiah;
}

export interface LoanParameters extends LoanTerms {
  amount: Rupiah;
  /** Months. */
  tenor: number;
}

export interface LoanSimulation extends LoanParameters {
  interest: DecimalString;
  total: DecimalString;
  monthlyInstallment: DecimalString;
  originationFee: DecimalString;
  netReceived: DecimalString;
  schedule: { no: number; amount: Rupiah }[];
  /** The borrower's true cost a year, against `netReceived`. Null if nothing is left to receive. */
  yearlyCost: DecimalString | null;
  /** The investor's true yield a year, before tax. */
  investorYield: DecimalString;
}

const DEFAULT_INSURANCE_RATE = '0.1';
const DEFAULT_ADMIN_FEES: Record<LoanProduct, Rupiah> = {
  cash: 150_000,
  invoice: 150_000,
  salary: 5_000,
};

/** Fills the terms that `request` omits with the defaults for its product and amount. */
export function resolveTerms(
  request: Partial<LoanTerms> & { product: LoanProduct; amount: Rupiah },
): LoanTerms {
  return {
    annualRate: request.annualRate ?? MIN_ANNUAL_RATE,
    originationRate: request.originationRate ?? MIN_ORIGINATION_RATE,
    adminFee: request.adminFee ?? DEFAULT_ADMIN_FEES[request.product],
    insurance:
      request.insurance ??
      roundToRupiah(calculatePercentage(request.amount, DEFAULT_INSURANCE_RATE)),
  };
}

function calculateNetReceived({
  amount,
  originationRate,
  adminFee,
  insurance,
}: LoanParameters): Decimal {
  return new ExactDecimal(amount)
    .minus(calculatePercentage(amount, originationRate))
    .minus(adminFee)
    .minus(insurance);
}

/** What a disbursement moves, in whole rupiah. With the admin fee and insurance they sum to `amount`. */
export function calculateDisbursement(parameters: LoanParameters): {
  netAmount: Rupiah;
  originationFee: Rupiah;
} {
  const { amount, adminFee, insurance } = parameters;
  const netAmount = roundToRupiah(calculateNetReceived(parameters));
  return { netAmount, originationFee: amount - netAmount - adminFee - insurance };
}

/** `installmentNo` starts at 1. */
export function getInstallmentDueDate(
  disbursementDate: CalendarDate,
  installmentNo: number,
): CalendarDate {
  return addMonths(disbursementDate, installmentNo);
}

/** The last installment absorbs the rounding remainder. */
function buildInstallmentAmounts(total: Rupiah, installment: Rupiah, tenor: number): Rupiah[] {
  return Array.from({ length: tenor }, (_item, index) =>
    index < tenor - 1 ? installment : total - installment * (tenor - 1),
  );
}

/**
 * The one calculation behind the simulator, the offer, the disbursement and the schedule.
 * Interest is one month's interest whatever the tenor: (annual rate ÷ 12) × amount.
 */
export function simulateLoan(parameters: LoanParameters): LoanSimulation {
  const { amount, tenor, annualRate, originationRate, adminFee, insurance } = parameters;
  const interest = calculatePercentage(amount, annualRate).dividedBy(12);
  const total = interest.plus(amount);
  const monthlyInstallment = total.dividedBy(tenor);
  const originationFee = calculatePercentage(amount, originationRate);
  const netReceived = calculateNetReceived(parameters);
  const installmentAmounts = buildInstallmentAmounts(
    roundToRupiah(total),
    roundToRupiah(monthlyInstallment),
    tenor,
  );

  return {
    amount,
    tenor,
    annualRate,
    originationRate,
    adminFee,
    insurance,
    interest: interest.toFixed(2),
    total: total.toFixed(2),
    monthlyInstallment: monthlyInstallment.toFixed(2),
    originationFee: originationFee.toFixed(2),
    netReceived: netReceived.toFixed(2),
    schedule: installmentAmounts.map((installmentAmount, index) => ({
      no: index + 1,
      amount: installmentAmount,
    })),
    yearlyCost: netReceived.gt(0)
      ? calculateYearlyRate(netReceived.toNumber(), installmentAmounts)
      : null,
    investorYield: calculateYearlyRate(amount, installmentAmounts),
  };
}
