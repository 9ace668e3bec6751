import type { ScreenVisits } from '../visit';

export const reportsVisits: ScreenVisits = {};
