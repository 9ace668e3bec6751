import { verificationRoutes } from '@bekal/core/verification/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { getProfile } from '../users/profile';
import { decideVerification } from './decision';
import { listPendingVerifications, viewVerification } from './queries';
import { submitVerification } from './submission';

export const verificationFeature: Feature = {
  routes: [
    implementRoute(verificationRoutes.submitVerification, async ({ context, user, body }) => {
      await runInTransaction(context, (transaction) =>
        submitVerification(transaction, user.id, body),
      );
      return getProfile(context, user.id);
    }),

    implementRoute(verificationRoutes.listVerifications, ({ context, query }) =>
      listPendingVerifications(context, query),
    ),

    implementRoute(verificationRoutes.getVerification, ({ context, user, params }) =>
      viewVerification(context, user.id, params.id),
    ),

    implementRoute(verificationRoutes.approveVerification, ({ context, user, params }) =>
      runInTransaction(context, (transaction) =>
        decideVerification(transaction, {
          verificationId: params.id,
          reviewerId: user.id,
          action: 'approve',
        }),
      ),
    ),

    implementRoute(verificationRoutes.rejectVerification, ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        decideVerification(transaction, {
          verificationId: params.id,
          reviewerId: user.id,
          action: 'reject',
          reason: body.reason,
        }),
      ),
    ),
  ],
};
