import type { CreditScore } from '@bekal/core/score/routes';
import { getToday } from '../../platform/clock';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { findCashFlowAnalysis } from '../statements/cash-flow';
import type { BusinessRow } from '../users/tables';
import { loadAccountDays, loadRepaymentRecord } from './inputs';
import { calculateScore } from './scorecard';
import type { CreditScoreRow } from './tables';

/** Scores `business` as of now and stores the result. It reads no statement rows, so it is quick. */
export async function recordScore(
  context: TransactionContext,
  business: BusinessRow,
  source: CreditScore['source'],
): Promise<CreditScoreRow> {
  const analysis = await findCashFlowAnalysis(context, business.id);
  const result = calculateScore({
    today: getToday(context.clock),
    statementDays: analysis?.days ?? [],
    accountDays: await loadAccountDays(context, business.ownerId),
    repayments: await loadRepaymentRecord(context, business.ownerId),
  });
  return context.db
    .insertInto('creditScores')
    .values({
      ...result,
      id: generateId(),
      businessId: business.id,
      breakdown: JSON.stringify(result.breakdown),
      source,
      cashFlowRevision: analysis?.revision ?? null,
      checkedAt: context.clock.getNow(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
