import type { Finding } from '@bekal/core/score/findings';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

const SEVERE_POINTS = -50;

export const FINDING_ICONS: Record<Finding, IconName> = {
  repayments: 'checkmark-done',
  repayments_none: 'checkmark-done',
  loan_late: 'alarm',
  loan_defaulted: 'alert-circle',
  cushion: 'shield-checkmark',
  steadiness: 'pulse',
  balances_missing: 'document-text',
  cash_flow: 'trending-up',
  short_history: 'hourglass',
  account_income: 'wallet',
};

export function getPointsTone(points: number): Tone {
  if (points === 0) return 'neutral';
  if (points > 0) return 'good';
  return points > SEVERE_POINTS ? 'waiting' : 'bad';
}
