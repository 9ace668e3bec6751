import type { DeskSection } from './action';

export const paymentLinksSection: DeskSection = { title: 'Payment links', actions: [] };
