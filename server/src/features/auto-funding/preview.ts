import { decideAllocations } from '@bekal/core/auto-funding/allocation';
import { LOWEST_GRADES } from '@bekal/core/auto-funding/limits';
import type { PlanPreview, PlanSettings } from '@bekal/core/auto-funding/routes';
import type { DecimalString } from '@bekal/core/money/decimal';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext } from '../../platform/context';
import { countListings, selectFundableListings } from '../marketplace/listings';
import { getExpectedLosses } from './expected-losses';
import { listCandidates } from './matching';

const MAX_PREVIEWED_DECISIONS = 10;

export async function previewPlan(
  context: DatabaseContext,
  investorId: string,
  settings: PlanSettings,
): Promise<PlanPreview> {
  const lowestGrade = LOWEST_GRADES[settings.risk];
  const candidates = await listCandidates(context, {
    ...settings,
    id: null,
    investorId,
    lowestGrade,
  });
  const decisions = decideAllocations({
    planAmount: settings.amount,
    unplacedAmount: settings.amount,
    candidates,
    expectedLosses: await getExpectedLosses(context),
  });

  const openListings = selectFundableListings(context, investorId);
  const { lowest, highest } = await openListings
    .clearSelect()
    .select(({ fn }) => [
      fn.min<DecimalString | null>('investorYield').as('lowest'),
      fn.max<DecimalString | null>('investorYield').as('highest'),
    ])
    .where('grade', '<=', lowestGrade)
    .executeTakeFirstOrThrow();
  return {
    openCount: await countListings(openListings),
    yieldRange: lowest && highest ? { lowest, highest } : null,
    matchCount: candidates.length,
    placeableAmount: sumRupiah(decisions.map((decision) => decision.amount)),
    decisions: decisions.slice(0, MAX_PREVIEWED_DECISIONS),
  };
}
