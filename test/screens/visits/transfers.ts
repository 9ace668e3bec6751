import type { ScreenVisits } from '../visit';

export const transfersVisits: ScreenVisits = {};
