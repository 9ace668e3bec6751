import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { COLLECTED_PERIOD_DAYS } from '@bekal/core/payment-links/limits';
import type { OpenLinkTotals } from '@bekal/core/payment-links/schemas';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';

/** Counts the open links of `ownerId`, and sums what is still due on them. */
export async function getOpenLinkTotals(
  { db, clock }: DatabaseContext,
  ownerId: string,
): Promise<OpenLinkTotals> {
  const { openCount, billedAmount, receivedAmount } = await db
    .selectFrom('paymentLinks')
    .select(({ fn }) => [
      fn.countAll<number>().as('openCount'),
      sumAmounts('amount').as('billedAmount'),
      sumAmounts('receivedAmount').as('receivedAmount'),
    ])
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'open')
    .where('dueDate', '>=', getToday(clock))
    .executeTakeFirstOrThrow();
  return { openCount, outstandingAmount: billedAmount - receivedAmount };
}

export async function sumRecentPayments(
  { db, clock }: DatabaseContext,
  ownerId: string,
): Promise<Rupiah> {
  const { total } = await db
    .selectFrom('linkPayments')
    .select(sumAmounts('amount').as('total'))
    .where('ownerId', '=', ownerId)
    .where('receivedAt', '>', addMilliseconds(clock.getNow(), -COLLECTED_PERIOD_DAYS * DAY_MS))
    .executeTakeFirstOrThrow();
  return total;
}
