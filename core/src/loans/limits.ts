import type { Rupiah } from '../money/rupiah';

export const LOAN_PRODUCTS = ['cash', 'invoice', 'salary'] as const;
export type LoanProduct = (typeof LOAN_PRODUCTS)[number];

/** Fundings, and therefore applications, are multiples of this amount. */
export const FUNDING_UNIT = 100_000;

export const MIN_LOAN_AMOUNTS: Record<LoanProduct, Rupiah> = {
  cash: 5_000_000,
  invoice: FUNDING_UNIT,
  salary: FUNDING_UNIT,
};
export const MAX_LOAN_AMOUNT = 2_000_000_000;
export const MAX_OPEN_PRINCIPAL = 2_000_000_000;
/** From this amount, the reviewer who approved a loan cannot also disburse it. */
export const SECOND_REVIEWER_THRESHOLD = 500_000_000;

export const MIN_TENOR = 1;
export const MAX_TENOR = 24;
export const SALARY_ADVANCE_TENOR = 1;

export const MIN_ANNUAL_RATE = '9';
export const MIN_ORIGINATION_RATE = '0.75';
export const MAX_INVESTOR_YIELD = '18';
export const MAX_INVOICE_ADVANCE_RATE = '80';

export const MAX_LOAN_DOCUMENTS = 24;
export const REMINDER_LEAD_DAYS = 3;
export const DEFAULT_AFTER_DAYS = 90;
/** iOS keeps at most this many scheduled notifications. */
export const MAX_UPCOMING_INSTALLMENTS = 64;
