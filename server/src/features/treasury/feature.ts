import type { Feature } from '../../feature';

export const treasuryFeature: Feature = {};
