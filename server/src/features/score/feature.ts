import type { Feature } from '../../feature';

export const scoreFeature: Feature = {};
