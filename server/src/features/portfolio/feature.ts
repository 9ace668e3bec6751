import type { Feature } from '../../feature';

export const portfolioFeature: Feature = {};
