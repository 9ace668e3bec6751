import { addDays } from '@bekal/core/dates/calendar';
import { countDaysLate } from '@bekal/core/loans/arrears';
import { DEFAULT_AFTER_DAYS } from '@bekal/core/loans/limits';
import { OVERDUE_LOAN_STATUSES } from '@bekal/core/loans/status';
import { getToday } from '../../../platform/clock';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import { lockLoan } from '../queries';
import { transitionLoan } from '../transition';

async function applyDelinquency(context: TransactionContext, loanId: string): Promise<void> {
  let loan = await lockLoan(context, loanId);
  const daysLate = countDaysLate(loan.nextDueDate, getToday(context.clock));
  if (daysLate > 0 && !OVERDUE_LOAN_STATUSES.includes(loan.status)) {
    loan = await transitionLoan(context, loan, 'mark_late');
  }
  if (daysLate >= DEFAULT_AFTER_DAYS && loan.status === 'late') {
    await transitionLoan(context, loan, 'mark_defaulted', {
      changes: { defaultedAt: context.clock.getNow() },
    });
  }
}

/** Marks loans late and defaulted by the calendar. */
export const delinquencySweep: Sweep<DataContext> = {
  name: 'apply_delinquency',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('loans')
      .select('id')
      .where('nextDueDate', '<', getToday(clock))
      .where((where) =>
        where('status', 'not in', OVERDUE_LOAN_STATUSES).or(
          where('status', '=', 'late').and(
            'nextDueDate',
            '<=',
            addDays(getToday(clock), -DEFAULT_AFTER_DAYS),
          ),
        ),
      )
      .orderBy('nextDueDate')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => applyDelinquency(transaction, id)),
};
