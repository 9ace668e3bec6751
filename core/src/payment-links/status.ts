import type { LocalizedText } from '../i18n/language';
import type { TransitionTable } from '../status/transitions';

export const LINK_STATUSES = ['open', 'paid', 'expired', 'cancelled'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];
export type LinkAction = 'settle' | 'expire' | 'cancel';

/** An expired link offers no payment method, but a payment that arrives late still settles it. */
export const LINK_TRANSITIONS: TransitionTable<LinkStatus, LinkAction> = {
  open: { settle: 'paid', expire: 'expired', cancel: 'cancelled' },
  expired: { settle: 'paid' },
  paid: {},
  cancelled: {},
};

export const LINK_STATUS_NAMES: Record<LinkStatus, LocalizedText> = {
  open: { en: 'Open', id: 'Belum dibayar' },
  paid: { en: 'Paid', id: 'Lunas' },
  expired: { en: 'Expired', id: 'Kedaluwarsa' },
  cancelled: { en: 'Cancelled', id: 'Dibatalkan' },
};
