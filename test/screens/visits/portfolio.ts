import type { ScreenVisits } from '../visit';

export const portfolioVisits: ScreenVisits = {};
