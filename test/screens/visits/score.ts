import type { ScreenVisits } from '../visit';

export const scoreVisits: ScreenVisits = {};
