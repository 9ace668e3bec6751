import type { DeskSection } from './action';

export const transfersSection: DeskSection = { title: 'Transfers', actions: [] };
