import { estimateLosses, type ExpectedLosses } from '@bekal/core/auto-funding/expected-loss';
import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import type { DecimalString } from '@bekal/core/money/decimal';
import { sql } from 'kysely';
import type { DatabaseContext } from '../../platform/context';

const OUTCOME_WINDOW_MS = 730 * DAY_MS;

/** Estimates each grade's loss from the loans that were paid or defaulted in the last two years. */
export async function getExpectedLosses({ db, clock }: DatabaseContext): Promise<ExpectedLosses> {
  const outcomes = await db
    .selectFrom('loans')
    .select([
      'grade',
      // With equal monthly installments, principal is outstanding for (tenor + 1) / 2 months on average.
      sql<DecimalString>`sum(tenor + 1) / 24.0`.as('loanYears'),
      sql<DecimalString>`sum((amount - repaid_principal)::numeric / amount)`.as('lostFraction'),
    ])
    .where('status', 'in', ['paid', 'defaulted'])
    .where('statusChangedAt', '>', addMilliseconds(clock.getNow(), -OUTCOME_WINDOW_MS))
    .groupBy('grade')
    .execute();
  return estimateLosses(outcomes);
}
