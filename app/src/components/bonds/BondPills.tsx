import type { BondOrder } from '@bekal/core/bonds/schemas';
import type { BondOrderStatus, OfferingPhase } from '@bekal/core/bonds/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';

const TONES: Record<OfferingPhase | BondOrderStatus, Tone> = {
  upcoming: 'info',
  open: 'good',
  closed: 'waiting',
  placed: 'waiting',
  allotted: 'good',
  matured: 'neutral',
  cancelled: 'neutral',
};

export function OfferingPhasePill({ phase }: { phase: OfferingPhase }): ReactNode {
  const { t } = useTranslation('bonds');
  return <Pill tone={TONES[phase]} label={t(`phases.${phase}`)} />;
}

export function BondOrderPill({ order }: { order: BondOrder }): ReactNode {
  const { t } = useTranslation('bonds');
  const stage = order.status === 'allotted' && order.endedAt ? 'matured' : order.status;
  return <Pill tone={TONES[stage]} label={t(`stages.${stage}`)} />;
}
