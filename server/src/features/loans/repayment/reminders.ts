import { addDays, type CalendarDate } from '@bekal/core/dates/calendar';
import { getToday } from '../../../platform/clock';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import { notifyUser, type NotificationTemplate } from '../../notifications/notify';
import { lockLoan } from '../queries';
import { repaymentNotifications } from './notifications';

interface Reminder {
  template: NotificationTemplate;
  nextReminderDate: CalendarDate | null;
}

/** Chooses by today's date, so that reminders missed during downtime are not sent out of date. */
function chooseReminder(dueDate: CalendarDate, today: CalendarDate): Reminder {
  if (today < dueDate)
    return { template: repaymentNotifications.upcoming, nextReminderDate: dueDate };
  if (today === dueDate)
    return { template: repaymentNotifications.dueToday, nextReminderDate: addDays(dueDate, 1) };
  return { template: repaymentNotifications.late, nextReminderDate: null };
}

async function sendDueReminders(context: TransactionContext, loanId: string): Promise<void> {
  const { db } = context;
  const today = getToday(context.clock);
  const loan = await lockLoan(context, loanId);
  const installments = await db
    .selectFrom('installments')
    .select(['no', 'amount', 'dueDate'])
    .where('loanId', '=', loanId)
    .where('nextReminderDate', '<=', today)
    .orderBy('no')
    .execute();

  for (const installment of installments) {
    const { template, nextReminderDate } = chooseReminder(installment.dueDate, today);
    await db
      .updateTable('installments')
      .set({ nextReminderDate })
      .where('loanId', '=', loanId)
      .where('no', '=', installment.no)
      .execute();
    await notifyUser(context, template, {
      userId: loan.borrowerId,
      target: { type: 'loan', id: loanId },
      figures: { ...installment, tenor: loan.tenor },
    });
  }
}

export const reminderSweep: Sweep<DataContext> = {
  name: 'send_installment_reminders',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('installments')
      .select('loanId as id')
      .distinct()
      .where('nextReminderDate', '<=', getToday(clock))
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => sendDueReminders(transaction, id)),
};
