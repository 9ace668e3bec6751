import type { Feature } from '../../feature';

export const employmentFeature: Feature = {};
