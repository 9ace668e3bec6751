import type { CardPurpose, VirtualCard } from '@bekal/core/cards/schemas';
import type { CardStatus } from '@bekal/core/cards/status';
import type { IconName } from '@/components/ui/Icon';
import { CARD_FACE_COLORS, INACTIVE_FACE_COLOR } from '@/constants/card-faces';
import type { Tone } from '@/constants/theme';

type DisplayStatus = CardStatus | 'expired';

export const PURPOSE_APPEARANCE: Record<CardPurpose, { icon: IconName; tone: Tone }> = {
  operations: { icon: 'storefront', tone: 'info' },
  marketing: { icon: 'megaphone', tone: 'purple' },
  employee_benefit: { icon: 'people', tone: 'good' },
  other: { icon: 'shapes', tone: 'waiting' },
};

export const CARD_STATUS_TONES: Record<DisplayStatus, Tone> = {
  active: 'good',
  frozen: 'info',
  expired: 'waiting',
  deleted: 'neutral',
};

export function getDisplayStatus({ status, isExpired }: VirtualCard): DisplayStatus {
  return isExpired && status !== 'deleted' ? 'expired' : status;
}

export function getFaceColor(card: VirtualCard): string {
  return getDisplayStatus(card) === 'active' ? CARD_FACE_COLORS[card.purpose] : INACTIVE_FACE_COLOR;
}
