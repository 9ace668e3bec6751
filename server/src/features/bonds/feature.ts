import type { Feature } from '../../feature';

export const bondsFeature: Feature = {};
