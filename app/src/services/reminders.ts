import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import type { Language } from '@bekal/core/i18n/language';
import { REMINDER_LEAD_DAYS } from '@bekal/core/loans/limits';
import type { UpcomingInstallment } from '@bekal/core/loans/schemas';
import { i18n } from '@/i18n/i18n';
import { getServerNow } from '@/store/connection';
import type { Reminder } from './device/device';

/** iOS keeps only this many scheduled notifications for an app. */
const MAX_SCHEDULED_REMINDERS = 64;
const REMINDER_TIME = '09:00';

/** Returns the soonest future reminders: one ahead of each installment and one on its due date. */
export function buildReminders(
  installments: UpcomingInstallment[],
  language: Language,
): Reminder[] {
  const t = i18n.getFixedT(language, 'inbox', 'reminders');
  const now = getServerNow();
  return installments
    .flatMap(({ loanId, no, amount, dueDate }): Reminder[] => {
      const content = {
        body: t('body', { no, amount }),
        target: { type: 'loan' as const, id: loanId },
      };
      return [
        {
          ...content,
          title: t('upcoming', { dueDate }),
          at: createJakartaInstant(addDays(dueDate, -REMINDER_LEAD_DAYS), REMINDER_TIME),
        },
        { ...content, title: t('dueToday'), at: createJakartaInstant(dueDate, REMINDER_TIME) },
      ];
    })
    .filter((reminder) => reminder.at > now)
    .sort((first, second) => first.at.localeCompare(second.at))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
