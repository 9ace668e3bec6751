import type { Feature } from '../../feature';

export const transfersFeature: Feature = {};
