import {
  addDays,
  createJakartaInstant,
  type CalendarDate,
  type Instant,
} from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { ScheduleSummary } from '@bekal/core/transfers/routes';
import { listOccurrenceTimes } from '@bekal/core/transfers/schedule';
import type { DatabaseContext } from '../../../platform/context';
import { getOccurrence } from './series';

export interface ScheduledOccurrence {
  /** The scheduled transfer. Its repeats share this id. */
  transferId: string;
  accountName: string;
  amount: Rupiah;
  scheduledAt: Instant;
}

/** Lists what the user's scheduled transfers will pay through `untilDate`, repeats included, soonest first. */
export async function listScheduledOccurrences(
  { db }: DatabaseContext,
  userId: string,
  untilDate: CalendarDate,
): Promise<ScheduledOccurrence[]> {
  const transfers = await db
    .selectFrom('transfers')
    .selectAll()
    .where('accountId', '=', userId)
    .where('status', '=', 'scheduled')
    .where('effectiveAt', '<', createJakartaInstant(addDays(untilDate, 1)))
    .execute();
  return transfers
    .flatMap((transfer) =>
      listOccurrenceTimes(getOccurrence(transfer), untilDate).map((scheduledAt) => ({
        transferId: transfer.id,
        accountName: transfer.accountName,
        amount: transfer.amount,
        scheduledAt,
      })),
    )
    .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
}

export async function summarizeScheduledTransfers(
  context: DatabaseContext,
  userId: string,
  untilDate: CalendarDate,
): Promise<ScheduleSummary> {
  const occurrences = await listScheduledOccurrences(context, userId, untilDate);
  return { count: occurrences.length, total: sumRupiah(occurrences.map(({ amount }) => amount)) };
}
