import type { BondOrder } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedMeter } from '@/components/ui/CaptionedMeter';

/** Renders nothing unless `order` was allotted. */
export function CouponProgress({
  order,
  isOnHero,
}: {
  order: BondOrder;
  isOnHero?: boolean;
}): ReactNode {
  const { t } = useTranslation('bonds');
  if (order.status !== 'allotted') return null;
  const { paidCouponCount, nextCouponDate } = order;
  const { tenorMonths } = order.offering;
  return (
    <CaptionedMeter
      label={t('order.progress', { paidCouponCount, tenorMonths })}
      caption={nextCouponDate ? t('order.nextCoupon', { nextCouponDate }) : undefined}
      fraction={paidCouponCount / tenorMonths}
      isOnHero={isOnHero}
    />
  );
}
