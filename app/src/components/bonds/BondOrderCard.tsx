import type { BondOrder } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardButton, Inset } from '@/components/ui/Card';
import { Stats, type Stat } from '@/components/ui/Stats';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { BondHeading } from './BondHeading';
import { BondOrderPill } from './BondPills';
import { CouponProgress } from './CouponProgress';

export function BondOrderCard({ order }: { order: BondOrder }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate, formatRupiah } = useFormat();
  const amount = formatRupiah(order.amount);
  const outcome: Stat = order.endedAt
    ? { label: t('order.returnedOn'), value: formatDate(order.endedAt) }
    : {
        label: t('overview.monthlyIncome'),
        value: formatRupiah(order.monthlyCoupon.net),
        color: 'good',
      };
  return (
    <CardButton
      label={`${order.offering.series}, ${amount}`}
      onPress={() => openScreen('BondOrder', { id: order.id })}
    >
      <BondHeading offering={order.offering} accessory={<BondOrderPill order={order} />} />
      <Inset>
        <Stats stats={[{ label: t('order.principal'), value: amount }, outcome]} />
      </Inset>
      <CouponProgress order={order} />
    </CardButton>
  );
}
