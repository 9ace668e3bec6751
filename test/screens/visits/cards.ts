import type { ScreenVisits } from '../visit';

export const cardsVisits: ScreenVisits = {};
