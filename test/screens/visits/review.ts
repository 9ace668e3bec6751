import { verificationRoutes } from '@bekal/core/verification/routes';
import type { ScreenVisits } from '../visit';

export const reviewVisits: ScreenVisits = {
  'review-verifications': ({ users, openPath }) => openPath(users.reviewer, 'review/verifications'),
  async 'review-verification'({ users, openPath }) {
    const { items } = await users.reviewer.callRoute(verificationRoutes.listVerifications, {
      query: {},
    });
    await openPath(users.reviewer, `review/verifications/${items[0].id}`);
  },
};
