import { addDays, getJakartaDate } from '@bekal/core/dates/calendar';
import { OUTLOOK_DAY_COUNT, projectBalance } from '@bekal/core/reports/outlook';
import type { Outlook } from '@bekal/core/reports/routes';
import { getBalance } from '../../ledger/accounts';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { listScheduledOccurrences } from '../transfers/scheduling/outlook';

type PlannedPayment = Omit<Outlook['payments'][number], 'balanceAfter'>;

export async function projectPayments(
  context: DatabaseContext,
  userId: string,
): Promise<Omit<Outlook, 'openLinks'>> {
  const today = getToday(context.clock);
  const endDate = addDays(today, OUTLOOK_DAY_COUNT);
  const balance = await getBalance(context, userId);
  const transfers = await listScheduledOccurrences(context, userId, endDate);
  const installments = await context.db
    .selectFrom('loans')
    .innerJoin('installments', 'installments.loanId', 'loans.id')
    .select(['loanId', 'dueDate', 'installments.amount'])
    .where('borrowerId', '=', userId)
    .where('nextDueDate', '<=', endDate)
    .where('dueDate', '<=', endDate)
    .where('paidAt', 'is', null)
    .orderBy('dueDate')
    .execute();

  const payments = [
    ...transfers.map(({ transferId, accountName, amount, scheduledAt }): PlannedPayment => ({
      date: getJakartaDate(scheduledAt),
      amount,
      payeeName: accountName,
      target: { type: 'transfer', id: transferId },
    })),
    ...installments.map(({ loanId, dueDate, amount }): PlannedPayment => ({
      date: dueDate < today ? today : dueDate,
      amount,
      payeeName: null,
      target: { type: 'loan', id: loanId },
    })),
  ];
  return { balance, endDate, ...projectBalance(balance, payments) };
}
