import { scoreRoutes } from '@bekal/core/score/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { getBusinessByOwner } from '../users/users';
import { getApplicationScore, getScoreStatus, listScores } from './queries';
import { refreshScore } from './refresh';

export const scoreFeature: Feature = {
  routes: [
    implementRoute(scoreRoutes.getScore, async ({ context, user, language }) => {
      const business = await getBusinessByOwner(context, user.id);
      return getScoreStatus(context, business.id, language);
    }),
    implementRoute(scoreRoutes.refreshScore, ({ context, user, language }) =>
      runInTransaction(context, (transaction) => refreshScore(transaction, user.id, language)),
    ),
    implementRoute(scoreRoutes.listScores, async ({ context, user, query, language }) => {
      const business = await getBusinessByOwner(context, user.id);
      return listScores(context, business.id, query, language);
    }),
    implementRoute(scoreRoutes.getApplicationScore, ({ context, params, language }) =>
      getApplicationScore(context, params.id, language),
    ),
  ],
};
