import type { ScreenVisits } from '../visit';

export const paymentLinksVisits: ScreenVisits = {};
