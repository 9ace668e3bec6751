import { addMonths, type CalendarDate } from '../dates/calendar';
import type { DocumentKind } from '../documents/limits';
import { ExactDecimal } from '../money/decimal';
import { calculatePercentage, type Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { isHealthyBand, type Band } from '../score/bands';
import {
  FUNDING_UNIT,
  MAX_INVESTOR_YIELD,
  MAX_INVOICE_ADVANCE_RATE,
  MAX_LOAN_AMOUNT,
  MAX_TENOR,
  MIN_ANNUAL_RATE,
  MIN_LOAN_AMOUNTS,
  MIN_ORIGINATION_RATE,
  MIN_TENOR,
  type LoanProduct,
} from './limits';
import { resolveTerms, simulateLoan, type LoanParameters, type LoanTerms } from './simulation';

interface RequestedAmount {
  product: LoanProduct;
  amount: Rupiah;
  invoiceValue?: Rupiah;
}

function getMaxInvoiceAdvance(invoiceValue: Rupiah): Rupiah {
  return calculatePercentage(invoiceValue, MAX_INVOICE_ADVANCE_RATE).floor().toNumber();
}

/** Returns the smallest invoice value that allows an advance of `amount`. */
export function getMinInvoiceValue(amount: Rupiah): Rupiah {
  return new ExactDecimal(amount).times(100).dividedBy(MAX_INVOICE_ADVANCE_RATE).ceil().toNumber();
}

export function roundDownToFundingUnit(amount: Rupiah): Rupiah {
  return amount - (amount % FUNDING_UNIT);
}

export function getMaxAmount({ product, invoiceValue }: Omit<RequestedAmount, 'amount'>): Rupiah {
  if (product !== 'invoice' || invoiceValue === undefined) return MAX_LOAN_AMOUNT;
  return Math.min(getMaxInvoiceAdvance(invoiceValue), MAX_LOAN_AMOUNT);
}

/** The limits that also apply in the simulator. */
export function checkAmountLimits(request: RequestedAmount): Refusal | null {
  const minAmount = MIN_LOAN_AMOUNTS[request.product];
  if (request.amount < minAmount)
    return { code: 'loan_amount_too_small', figures: { minAmount }, field: 'amount' };
  const maxAmount = getMaxAmount(request);
  if (request.amount <= maxAmount) return null;
  const code = maxAmount < MAX_LOAN_AMOUNT ? 'invoice_advance_too_large' : 'loan_amount_too_large';
  return { code, figures: { maxAmount }, field: 'amount' };
}

/** Returns the closest amount that an application may have, or null if the invoice is too small for any. */
export function findNearestValidAmount(request: RequestedAmount): Rupiah | null {
  const minAmount = MIN_LOAN_AMOUNTS[request.product];
  const nearestAmount = roundDownToFundingUnit(
    Math.min(Math.max(request.amount + FUNDING_UNIT / 2, minAmount), getMaxAmount(request)),
  );
  return nearestAmount < minAmount ? null : nearestAmount;
}

/** The limits come first, so that theirs is the message shown. */
export function checkApplicationAmount(request: RequestedAmount): Refusal | null {
  const limitRefusal = checkAmountLimits(request);
  const nearestAmount = findNearestValidAmount(request);
  if (limitRefusal || nearestAmount === null || nearestAmount === request.amount)
    return limitRefusal;
  return { code: 'loan_amount_not_multiple', figures: { nearestAmount }, field: 'amount' };
}

export function checkTerms(parameters: LoanParameters): Refusal | null {
  if (new ExactDecimal(parameters.annualRate).lt(MIN_ANNUAL_RATE))
    return { code: 'annual_rate_too_low', field: 'annualRate' };
  if (new ExactDecimal(parameters.originationRate).lt(MIN_ORIGINATION_RATE)) {
    return { code: 'origination_rate_too_low', field: 'originationRate' };
  }
  const { investorYield, yearlyCost } = simulateLoan(parameters);
  if (new ExactDecimal(investorYield).gt(MAX_INVESTOR_YIELD)) {
    return { code: 'yield_too_high', figures: { investorYield }, field: 'annualRate' };
  }
  return yearlyCost === null ? { code: 'fees_exceed_amount', field: 'amount' } : null;
}

/** The defaults stand in for the terms that `request` omits. */
export function checkRequestedTerms(
  request: RequestedAmount & Partial<LoanTerms> & { tenor: number },
): Refusal | null {
  return checkTerms({ ...request, ...resolveTerms(request) });
}

export function checkApplicationDocuments(
  product: LoanProduct,
  documents: { kind: DocumentKind }[],
): Refusal | null {
  const kinds = documents.map((document) => document.kind);
  if (!kinds.includes('statement')) return { code: 'statement_required', field: 'docs' };
  return product === 'invoice' && !kinds.includes('invoice')
    ? { code: 'invoice_document_required', field: 'docs' }
    : null;
}

export function checkInvoiceDue(invoiceDue: CalendarDate, today: CalendarDate): Refusal | null {
  return invoiceDue > today ? null : { code: 'invoice_already_due', field: 'invoiceDue' };
}

/** Returns the shortest tenor whose last installment is not before `invoiceDue`. */
export function suggestInvoiceTenor(invoiceDue: CalendarDate, today: CalendarDate): number {
  let tenor = MIN_TENOR;
  while (tenor < MAX_TENOR && addMonths(today, tenor) < invoiceDue) tenor += 1;
  return tenor;
}

export function isFastTrack(product: LoanProduct, grade: Band): boolean {
  return product === 'salary' || (product === 'cash' && isHealthyBand(grade));
}
