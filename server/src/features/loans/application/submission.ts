import { isSameRequest } from '@bekal/core/api/request-id';
import { INVOICE_FIELDS, type ApplicationInput } from '@bekal/core/loans/inputs';
import { checkApplicationDocuments, checkInvoiceDue, isFastTrack } from '@bekal/core/loans/rules';
import {
  resolveTerms,
  simulateLoan,
  type LoanParameters,
  type LoanTerms,
} from '@bekal/core/loans/simulation';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { openLedgerAccount } from '../../../ledger/accounts';
import { getToday } from '../../../platform/clock';
import type { TransactionContext } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/errors';
import { generateId } from '../../../platform/ids';
import { RefusalError, throwIfRefused } from '../../../platform/refusal-error';
import { getOwnedDocuments } from '../../documents/storage';
import { recordScore } from '../../score/scoring';
import { getBusinessByOwner, lockBusiness } from '../../users/users';
import type { LoanRow } from '../tables';

type InvoiceColumns = Partial<
  Pick<LoanRow, 'invoiceNo' | 'invoiceKey' | 'clientName' | 'invoiceValue' | 'invoiceDue'>
>;

type NewLoan = Pick<LoanRow, 'id' | 'borrowerId' | 'product' | 'amount' | 'tenor'> &
  Partial<Pick<LoanRow, 'requestId' | 'purpose' | 'beneficiaryId' | 'beneficiaryName'>> &
  InvoiceColumns & { terms: LoanTerms };

const ANSWER_FIELDS = ['product', 'amount', 'tenor', 'purpose'] as const;

/** The stored figures that follow from a loan's terms. */
export function deriveTermColumns(
  parameters: LoanParameters,
): Pick<LoanRow, 'totalAmount' | 'investorYield'> {
  const { schedule, investorYield } = simulateLoan(parameters);
  return {
    totalAmount: sumRupiah(schedule.map((installment) => installment.amount)),
    investorYield,
  };
}

/** Creates a `submitted` loan of any product and scores its business. The caller validates the input. */
export async function createLoan(
  context: TransactionContext,
  { terms, ...newLoan }: NewLoan,
): Promise<LoanRow> {
  const now = context.clock.getNow();
  const business = await getBusinessByOwner(context, newLoan.borrowerId);
  const score = await recordScore(context, business, 'application');
  await openLedgerAccount(context, { id: newLoan.id, kind: 'loan', ownerId: null });
  return context.db
    .insertInto('loans')
    .values({
      ...newLoan,
      ...terms,
      ...deriveTermColumns({ ...newLoan, ...terms }),
      businessId: business.id,
      requestedTerms: JSON.stringify(terms),
      scoreId: score.id,
      score: score.score,
      grade: score.band,
      isFastTrack: isFastTrack(newLoan.product, score.band),
      status: 'submitted',
      submittedAt: now,
      statusChangedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'loans_invoice_key')
        ? new RefusalError('invoice_already_financed', {}, 'invoiceNo')
        : error;
    });
}

function getInvoiceColumns(context: TransactionContext, input: ApplicationInput): InvoiceColumns {
  const { product, invoiceNo, clientName, invoiceValue, invoiceDue } = input;
  if (product !== 'invoice' || !invoiceNo || !invoiceDue) return {};
  throwIfRefused(checkInvoiceDue(invoiceDue, getToday(context.clock)));
  const invoiceKey = invoiceNo.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
  return { invoiceNo, invoiceKey, clientName, invoiceValue, invoiceDue };
}

async function attachDocuments(
  context: TransactionContext,
  loan: LoanRow,
  documentIds: string[],
): Promise<void> {
  const documents = (await getOwnedDocuments(context, loan.borrowerId, documentIds)).filter(
    ({ kind }) => kind === 'statement' || (kind === 'invoice' && loan.product === 'invoice'),
  );
  throwIfRefused(checkApplicationDocuments(loan.product, documents));
  await context.db
    .insertInto('loanDocuments')
    .values(documents.map((document) => ({ loanId: loan.id, documentId: document.id })))
    .execute();
}

/** A `requestId` that is resent with edited answers must not pass for the edited application. */
function requireSameAnswers(loan: LoanRow, input: ApplicationInput): LoanRow {
  const fields = [...ANSWER_FIELDS, ...(loan.product === 'invoice' ? INVOICE_FIELDS : [])];
  if (!isSameRequest(loan, input, fields))
    throw new RefusalError('application_already_submitted', { amount: loan.amount });
  return loan;
}

export async function submitApplication(
  context: TransactionContext,
  borrowerId: string,
  input: ApplicationInput,
): Promise<LoanRow> {
  const { requestId = generateId(), product, amount, tenor, purpose } = input;
  await lockBusiness(context, borrowerId);
  const existingLoan = await context.db
    .selectFrom('loans')
    .selectAll()
    .where('borrowerId', '=', borrowerId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  if (existingLoan) return requireSameAnswers(existingLoan, input);

  const loan = await createLoan(context, {
    ...getInvoiceColumns(context, input),
    id: generateId(),
    borrowerId,
    requestId,
    product,
    amount,
    tenor,
    purpose,
    terms: resolveTerms(input),
  });
  await attachDocuments(context, loan, input.docs);
  return loan;
}
