import type { Feature } from '../../feature';

export const goldFeature: Feature = {};
