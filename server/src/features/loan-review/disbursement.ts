import { addDays, addMonths } from '@bekal/core/dates/calendar';
import { REMINDER_LEAD_DAYS, SECOND_REVIEWER_THRESHOLD } from '@bekal/core/loans/limits';
import { checkInvoiceDue } from '@bekal/core/loans/rules';
import { simulateLoan } from '@bekal/core/loans/simulation';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal, type JournalEntry } from '../../ledger/post-journal';
import { getToday } from '../../platform/clock';
import type { TransactionContext } from '../../platform/context';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import type { LoanRow } from '../loans/tables';
import { requireNextStatus, transitionLoan } from '../loans/transition';
import { assertNoArrears, listOtherOpenLoans } from './credit-limits';

function buildDisbursementEntries(loan: LoanRow, netAmount: Rupiah): JournalEntry[] {
  const entries: JournalEntry[] = [
    { accountId: loan.id, amount: -loan.amount },
    { accountId: loan.borrowerId, amount: netAmount },
    { accountId: OPERATOR_ACCOUNTS.insurance, amount: loan.insurance },
    { accountId: OPERATOR_ACCOUNTS.fees, amount: loan.amount - netAmount - loan.insurance },
  ];
  if (loan.beneficiaryId) {
    entries.push(
      { accountId: loan.borrowerId, amount: -netAmount, category: 'salary_advance' },
      { accountId: loan.beneficiaryId, amount: netAmount, category: 'salary_advance' },
    );
  }
  return entries;
}

export async function disburseLoan(
  context: TransactionContext,
  loan: LoanRow,
  reviewerId: string,
): Promise<LoanRow> {
  const today = getToday(context.clock);
  requireNextStatus(context, loan, 'disburse');
  if (loan.amount >= SECOND_REVIEWER_THRESHOLD && loan.approvedBy === reviewerId)
    throw new RefusalError('second_reviewer_required');
  if (loan.invoiceDue) throwIfRefused(checkInvoiceDue(loan.invoiceDue, today));
  assertNoArrears(await listOtherOpenLoans(context, loan));

  const { netReceived, schedule } = simulateLoan(loan);
  await postJournal(context, {
    category: 'loan_proceeds',
    referenceId: loan.id,
    counterparty: loan.beneficiaryName,
    entries: buildDisbursementEntries(loan, roundToRupiah(netReceived)),
  });
  const installments = schedule.map(({ no, amount }) => {
    const dueDate = addMonths(today, no);
    return {
      loanId: loan.id,
      no,
      amount,
      dueDate,
      nextReminderDate: addDays(dueDate, -REMINDER_LEAD_DAYS),
    };
  });
  await context.db.insertInto('installments').values(installments).execute();

  const changes = { disbursedAt: context.clock.getNow(), nextDueDate: addMonths(today, 1) };
  return transitionLoan(context, loan, 'disburse', { changes, reviewerId });
}
