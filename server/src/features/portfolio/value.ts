import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { Portfolio } from '@bekal/core/portfolio/routes';
import type { DatabaseContext } from '../../platform/context';
import { findLatestPlan, listUnplacedAmountsAt } from '../auto-funding/queries';
import { getBondPosition, listBondValuesAt } from '../bonds/position';
import { getGoldPosition, listGoldValuesAt } from '../gold/position';
import { getLoanPrincipal, listLoanValuesAt } from './loan-holdings';

const HISTORY_WEEK_COUNT = 26;

/** Values a user's investments. Defaulted principal is left out of `totalValue`. */
export async function getValuation(
  context: DatabaseContext,
  userId: string,
): Promise<Pick<Portfolio, 'totalValue' | 'holdings' | 'loanPrincipal'>> {
  const [loanPrincipal, plan, gold, bonds] = await Promise.all([
    getLoanPrincipal(context, userId),
    findLatestPlan(context, userId),
    getGoldPosition(context, userId),
    getBondPosition(context, userId),
  ]);
  const holdings = {
    loans: loanPrincipal.undisbursed + loanPrincipal.current + loanPrincipal.late,
    plan: plan?.unplacedAmount ?? 0,
    gold: gold.value,
    bonds: bonds.heldPrincipal + bonds.reservedAmount,
  };
  return { totalValue: sumRupiah(Object.values(holdings)), holdings, loanPrincipal };
}

export async function getValueHistory(
  context: DatabaseContext,
  userId: string,
): Promise<Portfolio['history']> {
  const now = context.clock.getNow();
  const instants = Array.from({ length: HISTORY_WEEK_COUNT + 1 }, (_item, index) =>
    addMilliseconds(now, (index - HISTORY_WEEK_COUNT) * 7 * DAY_MS),
  );
  const valuesByAsset = await Promise.all([
    listLoanValuesAt(context, userId, instants),
    listUnplacedAmountsAt(context, userId, instants),
    listGoldValuesAt(context, userId, instants),
    listBondValuesAt(context, userId, instants),
  ]);
  return instants.map((at, index) => ({
    at,
    value: sumRupiah(valuesByAsset.map((values) => values[index] ?? 0)),
  }));
}
