import type { ScreenVisits } from '../visit';

export const bondsVisits: ScreenVisits = {};
