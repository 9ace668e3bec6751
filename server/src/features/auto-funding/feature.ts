import type { Feature } from '../../feature';

export const autoFundingFeature: Feature = {};
