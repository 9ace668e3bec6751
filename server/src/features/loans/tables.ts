import type { CalendarDate, Instant } from '@bekal/core/dates/calendar';
import type { PayoutShare } from '@bekal/core/funding/payout-shares';
import type { LoanProduct } from '@bekal/core/loans/limits';
import type { LoanEvent, LoanPayment } from '@bekal/core/loans/schemas';
import type { LoanParameters, LoanTerms } from '@bekal/core/loans/simulation';
import type { CancelCause, LoanStatus } from '@bekal/core/loans/status';
import type { DecimalString } from '@bekal/core/money/decimal';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Band } from '@bekal/core/score/bands';
import type { Generated, GeneratedAlways, Selectable, Updateable } from 'kysely';
import type { JsonColumn } from '../../platform/database/tables';

interface LoanTable extends LoanParameters {
  /** Also the id of the ledger account that holds the fundings until disbursement. */
  id: string;
  businessId: string;
  borrowerId: string;
  requestId: string | null;
  product: LoanProduct;
  status: LoanStatus;
  purpose: string | null;
  /** The employee who receives a salary advance. */
  beneficiaryId: string | null;
  beneficiaryName: string | null;
  invoiceNo: string | null;
  /** `invoiceNo` without case or punctuation, for detecting a second application. */
  invoiceKey: string | null;
  clientName: string | null;
  invoiceValue: Rupiah | null;
  invoiceDue: CalendarDate | null;
  requestedTerms: JsonColumn<LoanTerms>;
  totalAmount: Rupiah;
  investorYield: DecimalString;
  scoreId: string;
  score: number;
  grade: Band;
  isFastTrack: boolean;
  queueRank: GeneratedAlways<number>;
  approvedBy: string | null;
  agreementId: string | null;
  fundedAmount: Generated<Rupiah>;
  repaidAmount: Generated<Rupiah>;
  repaidPrincipal: Generated<Rupiah>;
  paidInstallmentCount: Generated<number>;
  /** The due date of the oldest unpaid installment. */
  nextDueDate: CalendarDate | null;
  isAutoPayEnabled: Generated<boolean>;
  autoPayAttemptDate: CalendarDate | null;
  isMarkedLate: Generated<boolean>;
  reason: string | null;
  cancelCause: CancelCause | null;
  submittedAt: Instant;
  statusChangedAt: Instant;
  expiresAt: Instant | null;
  disbursedAt: Instant | null;
  defaultedAt: Instant | null;
}
export type LoanRow = Selectable<LoanTable>;
/** Only `transitionLoan` changes `status`. */
export type LoanChanges = Omit<Updateable<LoanTable>, 'status'>;

export interface FundingRow {
  id: string;
  loanId: string;
  investorId: string;
  amount: Rupiah;
  source: 'manual' | 'auto';
  /** The ledger account that is credited if the loan is cancelled. */
  refundAccountId: string;
  refundedAt: Instant | null;
  /** When the loan was paid or cancelled. It finds an investor's open loans without the others. */
  closedAt: Instant | null;
  createdAt: Instant;
}

export interface InstallmentRow {
  loanId: string;
  no: number;
  dueDate: CalendarDate;
  amount: Rupiah;
  repaymentId: string | null;
  paidAt: Instant | null;
  nextReminderDate: CalendarDate | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    loans: LoanTable;
    loanDocuments: { loanId: string; documentId: string };
    loanEvents: LoanEvent & {
      id: Generated<number>;
      loanId: string;
      reviewerId: string | null;
      isAnnouncementPending: boolean;
    };
    fundings: FundingRow;
    installments: InstallmentRow;
    repayments: LoanPayment & { isAnnouncementPending: Generated<boolean> };
    payouts: PayoutShare & {
      repaymentId: string;
      investorId: string;
      loanId: string;
      paidAt: Instant;
    };
  }
}
