import type { CalendarDate } from '../dates/calendar';
import type { ApplicationInput } from '../loans/inputs';
import {
  checkApplicationAmount,
  checkInvoiceDue,
  checkRequestedTerms,
  getMaxAmount,
  roundDownToFundingUnit,
  suggestInvoiceTenor,
} from '../loans/rules';
import { checkLinkOpen, getAmountDue } from './rules';
import type { PaymentLink } from './schemas';

type FinancingRequest = Omit<ApplicationInput, 'purpose' | 'docs'>;

/** Returns the largest invoice-financing request for `link`, or null if it would be refused. */
export function buildFinancingRequest(
  link: PaymentLink,
  today: CalendarDate,
): FinancingRequest | null {
  const invoiceValue = getAmountDue(link);
  const request: FinancingRequest = {
    product: 'invoice',
    invoiceNo: link.invoiceNo,
    clientName: link.customerName,
    invoiceValue,
    invoiceDue: link.dueDate,
    amount: roundDownToFundingUnit(getMaxAmount({ product: 'invoice', invoiceValue })),
    tenor: suggestInvoiceTenor(link.dueDate, today),
  };
  const refusal =
    checkLinkOpen(link) ??
    checkInvoiceDue(link.dueDate, today) ??
    checkApplicationAmount(request) ??
    checkRequestedTerms(request);
  return refusal ? null : request;
}
