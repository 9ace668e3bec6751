import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext } from '../../platform/context';
import { findLatestPlan } from '../auto-funding/queries';
import { getLoanPrincipal } from './loan-holdings';

/** The total value of a user's investments. Defaulted principal is left out. */
export async function getPortfolioValue(context: DatabaseContext, userId: string): Promise<Rupiah> {
  const { undisbursed, current, late } = await getLoanPrincipal(context, userId);
  const plan = await findLatestPlan(context, userId);
  return sumRupiah([undisbursed, current, late, plan?.unplacedAmount ?? 0]);
}
