import { transferReviewRoutes as routes } from '@bekal/core/transfers/review-routes';
import { implementRoute, type RouteImplementation } from '../../../feature';
import { attemptPayoutNow } from '../payout/attempt';
import { decideTransfer } from './decision';
import { getReviewedTransfer, listTransferQueue, summarizeBlockedTransfers } from './queue';

export const reviewRouteImplementations: RouteImplementation[] = [
  implementRoute(routes.listTransferQueue, async ({ context, query }) => ({
    ...(await listTransferQueue(context, query)),
    blocked: await summarizeBlockedTransfers(context),
  })),

  implementRoute(routes.getReviewedTransfer, ({ context, params }) =>
    getReviewedTransfer(context, params.id),
  ),

  implementRoute(routes.recheckTransfer, async ({ context, params }) => {
    await attemptPayoutNow(context, params.id);
    return getReviewedTransfer(context, params.id);
  }),

  ...(['settle', 'refund', 'return'] as const).map((action) =>
    implementRoute(routes[`${action}Transfer`], ({ context, user, params, body }) =>
      decideTransfer(context, { ...body, action, transferId: params.id, reviewerId: user.id }),
    ),
  ),
];
