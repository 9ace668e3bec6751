import type { ScreenVisits } from '../visit';

export const employmentVisits: ScreenVisits = {};
