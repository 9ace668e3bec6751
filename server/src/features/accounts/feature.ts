import { accountRoutes } from '@bekal/core/accounts/routes';
import { implementRoute, type Feature } from '../../feature';
import { getAccount } from './accounts';
import { listActivity } from './activity';

export const accountsFeature: Feature = {
  routes: [
    implementRoute(accountRoutes.getAccount, ({ context, user }) => getAccount(context, user.id)),
    implementRoute(accountRoutes.listActivity, ({ context, user, query }) =>
      listActivity(context, user.id, query),
    ),
  ],
};
