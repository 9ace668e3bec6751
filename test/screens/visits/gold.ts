import type { ScreenVisits } from '../visit';

export const goldVisits: ScreenVisits = {};
