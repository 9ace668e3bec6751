import type { Feature } from '../../feature';

export const reviewOverviewFeature: Feature = {};
