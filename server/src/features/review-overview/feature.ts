import { reviewOverviewRoutes } from '@bekal/core/review-overview/routes';
import { implementRoute, type Feature } from '../../feature';
import { getLoanBook } from '../loan-review/loan-book';
import { getQueueSummaries } from './queue-summaries';

export const reviewOverviewFeature: Feature = {
  routes: [
    implementRoute(reviewOverviewRoutes.getQueueSummaries, ({ context }) =>
      getQueueSummaries(context),
    ),

    implementRoute(reviewOverviewRoutes.getLoanBook, ({ context }) => getLoanBook(context)),
  ],
};
