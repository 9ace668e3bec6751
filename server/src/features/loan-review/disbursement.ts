import { addDays } from '@bekal/core/dates/calendar';
import { REMINDER_LEAD_DAYS } from '@bekal/core/loans/limits';
import { checkDisbursement } from '@bekal/core/loans/review-rules';
import {
  calculateDisbursement,
  getInstallmentDueDate,
  simulateLoan,
} from '@bekal/core/loans/simulation';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal, type JournalEntry } from '../../ledger/post-journal';
import { getToday } from '../../platform/clock';
import type { TransactionContext } from '../../platform/context';
import { throwIfRefused } from '../../platform/refusal-error';
import type { LoanRow } from '../loans/tables';
import { requireNextStatus, transitionLoan } from '../loans/transition';
import { listOtherOpenLoans } from './queries';

function buildDisbursementEntries(loan: LoanRow): JournalEntry[] {
  const { netAmount, originationFee } = calculateDisbursement(loan);
  const entries: JournalEntry[] = [
    { accountId: loan.id, amount: -loan.amount },
    { accountId: loan.borrowerId, amount: netAmount },
    { accountId: OPERATOR_ACCOUNTS.insurance, amount: loan.insurance },
    { accountId: OPERATOR_ACCOUNTS.fees, amount: originationFee + loan.adminFee },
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
  const otherOpenLoans = await listOtherOpenLoans(context, loan);
  throwIfRefused(checkDisbursement({ ...loan, otherOpenLoans }, reviewerId, today));

  await postJournal(context, {
    category: 'loan_proceeds',
    referenceId: loan.id,
    counterparty: loan.beneficiaryName,
    entries: buildDisbursementEntries(loan),
  });
  const installments = simulateLoan(loan).schedule.map(({ no, amount }) => {
    const dueDate = getInstallmentDueDate(today, no);
    return {
      loanId: loan.id,
      no,
      amount,
      dueDate,
      nextReminderDate: addDays(dueDate, -REMINDER_LEAD_DAYS),
    };
  });
  await context.db.insertInto('installments').values(installments).execute();

  const changes = {
    disbursedAt: context.clock.getNow(),
    nextDueDate: getInstallmentDueDate(today, 1),
  };
  return transitionLoan(context, loan, 'disburse', { changes, reviewerId });
}
