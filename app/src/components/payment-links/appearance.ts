import type { PaymentMethod } from '@bekal/core/payment-links/methods';
import type { LinkStatus } from '@bekal/core/payment-links/status';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const LINK_STATUS_APPEARANCE: Record<LinkStatus, Appearance> = {
  open: { icon: 'link', tone: 'waiting' },
  paid: { icon: 'checkmark', tone: 'good' },
  expired: { icon: 'time', tone: 'bad' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export const METHOD_APPEARANCE: Record<PaymentMethod, Appearance> = {
  bank_transfer: { icon: 'business', tone: 'info' },
  e_wallet: { icon: 'qr-code', tone: 'good' },
  credit_card: { icon: 'card', tone: 'waiting' },
  debit_card: { icon: 'card', tone: 'purple' },
};
