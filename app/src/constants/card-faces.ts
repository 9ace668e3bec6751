import type { CardPurpose } from '@bekal/core/cards/schemas';

/** A face is dark in both appearances, so that white text on it meets WCAG AA. */
export const CARD_FACE_COLORS: Record<CardPurpose, string> = {
  operations: '#1E3A8A',
  marketing: '#4C1D95',
  employee_benefit: '#065F46',
  other: '#7C2D12',
};

/** The face of a frozen, expired or deleted card. */
export const INACTIVE_FACE_COLOR = '#334155';
