import type { Feature } from '../../feature';

export const paymentLinksFeature: Feature = {};
