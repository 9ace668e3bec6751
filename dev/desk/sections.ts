import { accountsSection } from './accounts';
import type { DeskSection } from './action';
import { cardsSection } from './cards';
import { goldSection } from './gold';
import { loansSection } from './loans';
import { paymentLinksSection } from './payment-links';
import { transfersSection } from './transfers';

export const DESK_SECTIONS: DeskSection[] = [
  accountsSection,
  loansSection,
  transfersSection,
  cardsSection,
  paymentLinksSection,
  goldSection,
];
