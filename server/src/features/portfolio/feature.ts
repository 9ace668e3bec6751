import { fundingRoutes } from '@bekal/core/funding/routes';
import { implementRoute, type Feature } from '../../feature';
import { getPosition, listPositions } from './positions';

export const portfolioFeature: Feature = {
  routes: [
    implementRoute(fundingRoutes.listPositions, ({ context, user, query }) =>
      listPositions(context, user.id, query),
    ),
    implementRoute(fundingRoutes.getPosition, ({ context, user, params }) =>
      getPosition(context, user.id, params.id),
    ),
  ],
};
