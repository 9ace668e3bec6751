import type { DeskSection } from './action';

export const goldSection: DeskSection = { title: 'Gold', actions: [] };
