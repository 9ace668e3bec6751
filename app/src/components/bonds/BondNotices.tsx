import type { BondOffering, BondOrder } from '@bekal/core/bonds/schemas';
import { getAllotmentDeadline } from '@bekal/core/bonds/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Renders nothing unless `offering` was cancelled. */
export function OfferingCancellationNotice({ offering }: { offering: BondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  if (offering.phase !== 'cancelled') return null;
  return (
    <Notice
      tone="waiting"
      title={t('offering.cancelled')}
      message={offering.reason ?? t('offering.expired')}
    />
  );
}

/** Says where the money of `order` is. Renders nothing while the bond is held. */
export function BondOrderNotice({ order }: { order: BondOrder }): ReactNode {
  const { t } = useTranslation('bonds');
  const { amount, cancelCause, endedAt, offering } = order;
  if (order.status === 'placed') {
    const deadline = getAllotmentDeadline(offering.closes);
    return <Notice tone="info" icon="time" message={t('order.awaiting', { deadline })} />;
  }
  if (!endedAt) return null;
  return (
    <Notice
      tone={cancelCause ? 'info' : 'good'}
      title={
        cancelCause
          ? t(`order.cancelCauses.${cancelCause}`, { reason: offering.reason })
          : t('order.matured')
      }
      message={t('order.returned', { amount, endedAt })}
    />
  );
}
