import type { BondOrder } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';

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
  const progress = t('order.progress', { paidCouponCount, tenorMonths });
  const color = isOnHero ? 'heroLabel' : 'secondaryText';
  return (
    <>
      <Meter label={progress} fraction={paidCouponCount / tenorMonths} isOnHero={isOnHero} />
      <Row wraps gap="tiny" justify="space-between">
        <Text variant="caption" color={color}>
          {progress}
        </Text>
        {nextCouponDate !== null && (
          <Text variant="caption" color={color}>
            {t('order.nextCoupon', { nextCouponDate })}
          </Text>
        )}
      </Row>
    </>
  );
}
