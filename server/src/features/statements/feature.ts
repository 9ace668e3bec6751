import { statementRoutes } from '@bekal/core/statements/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { getOwnedStatement, listOwnedStatements } from './queries';
import { readStatement } from './reading';
import { removeStatement } from './removal';
import { getCashFlowReview, listStatementRows } from './review';

export const statementsFeature: Feature = {
  routes: [
    implementRoute(statementRoutes.readStatement, ({ context, user, params, body }) =>
      readStatement(context, user.id, params.id, body.password),
    ),
    implementRoute(statementRoutes.listStatements, ({ context, user, query }) =>
      listOwnedStatements(context, user.id, query),
    ),
    implementRoute(statementRoutes.getStatement, ({ context, user, params }) =>
      getOwnedStatement(context, user.id, params.id),
    ),
    implementRoute(statementRoutes.removeStatement, async ({ context, user, params }) => {
      await runInTransaction(context, (transaction) =>
        removeStatement(transaction, user.id, params.id),
      );
      return {};
    }),
    implementRoute(statementRoutes.getCashFlowReview, ({ context, params }) =>
      getCashFlowReview(context, params.id),
    ),
    implementRoute(statementRoutes.listStatementRows, ({ context, user, params, query }) =>
      listStatementRows(context, user.id, params.id, query),
    ),
  ],
};
