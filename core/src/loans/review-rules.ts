import type { CalendarDate } from '../dates/calendar';
import { sumRupiah, type Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { MAX_OPEN_PRINCIPAL, SECOND_REVIEWER_THRESHOLD } from './limits';
import { checkInvoiceDue } from './rules';
import { OVERDUE_LOAN_STATUSES, type LoanStatus } from './status';

interface LoanUnderReview {
  amount: Rupiah;
  approvedBy: string | null;
  invoiceDue: CalendarDate | null;
  /** The same business's other loans that count towards `MAX_OPEN_PRINCIPAL`. */
  otherOpenLoans: { status: LoanStatus; amount: Rupiah; repaidPrincipal: Rupiah }[];
}

function checkArrears({ otherOpenLoans }: LoanUnderReview): Refusal | null {
  return otherOpenLoans.some((other) => OVERDUE_LOAN_STATUSES.includes(other.status))
    ? { code: 'business_in_arrears' }
    : null;
}

export function sumOpenPrincipal(loans: LoanUnderReview['otherOpenLoans']): Rupiah {
  return sumRupiah(loans.map((loan) => loan.amount - loan.repaidPrincipal));
}

function checkOpenPrincipal({ amount, otherOpenLoans }: LoanUnderReview): Refusal | null {
  const availableAmount = MAX_OPEN_PRINCIPAL - sumOpenPrincipal(otherOpenLoans);
  return amount > availableAmount
    ? { code: 'open_principal_exceeded', figures: { availableAmount } }
    : null;
}

export function checkApproval(loan: LoanUnderReview): Refusal | null {
  return checkArrears(loan) ?? checkOpenPrincipal(loan);
}

export function checkDisbursement(
  loan: LoanUnderReview,
  reviewerId: string,
  today: CalendarDate,
): Refusal | null {
  if (loan.amount >= SECOND_REVIEWER_THRESHOLD && loan.approvedBy === reviewerId)
    return { code: 'second_reviewer_required' };
  const invoiceRefusal = loan.invoiceDue ? checkInvoiceDue(loan.invoiceDue, today) : null;
  return invoiceRefusal ?? checkArrears(loan);
}
