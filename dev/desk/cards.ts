import type { DeskSection } from './action';

export const cardsSection: DeskSection = { title: 'Cards', actions: [] };
