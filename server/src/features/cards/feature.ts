import type { Feature } from '../../feature';

export const cardsFeature: Feature = {};
