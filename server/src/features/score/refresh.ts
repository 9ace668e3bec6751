import type { Language } from '@bekal/core/i18n/language';
import type { ScoreStatus } from '@bekal/core/score/routes';
import { checkScoreRefresh } from '@bekal/core/score/rules';
import type { TransactionContext } from '../../platform/context';
import { throwIfRefused } from '../../platform/refusal-error';
import { getBusinessByOwner, lockBusiness } from '../users/users';
import { getScoreStatus } from './queries';
import { recordScore } from './scoring';

/** The first check starts no waiting period, so that its advice can be followed at once. */
export async function refreshScore(
  context: TransactionContext,
  ownerId: string,
  language: Language,
): Promise<ScoreStatus> {
  await lockBusiness(context, ownerId);
  const business = await getBusinessByOwner(context, ownerId);
  const { current, nextRefreshDate } = await getScoreStatus(context, business.id, language);
  throwIfRefused(checkScoreRefresh(nextRefreshDate));
  await recordScore(context, business, current ? 'refresh' : 'first_check');
  return getScoreStatus(context, business.id, language);
}
