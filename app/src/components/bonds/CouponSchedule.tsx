import type { BondOrderDetail } from '@bekal/core/bonds/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';

/** How many paid coupons, and how many coming ones, show before "See all". */
const PREVIEW_COUNT = 3;

export function CouponSchedule({ order }: { order: BondOrderDetail }): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { formatDate, formatRupiah } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { coupons, paidCouponCount } = order;
  if (coupons.length === 0) return null;
  const visibleCoupons = isExpanded
    ? coupons
    : coupons.slice(Math.max(0, paidCouponCount - PREVIEW_COUNT), paidCouponCount + PREVIEW_COUNT);
  const expandAction = { label: t('common:seeAll'), onPress: (): void => setIsExpanded(true) };
  return (
    <Section
      title={t('order.coupons')}
      action={visibleCoupons.length < coupons.length ? expandAction : undefined}
    >
      <RowCard>
        {visibleCoupons.map(({ no, net, dueDate, paidAt }) => {
          const tone = paidAt ? 'good' : 'neutral';
          return (
            <ListRow
              key={no}
              leading={<Disc tone={tone} text={String(no)} size={36} />}
              title={formatRupiah(net)}
              subtitle={formatDate(dueDate)}
              trailing={
                <Pill tone={tone} label={t(paidAt ? 'order.couponPaid' : 'order.couponComing')} />
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
