import { bondRoutes } from '@bekal/core/bonds/routes';
import { checkWindowOpen } from '@bekal/core/bonds/rules';
import type { BondOrderDetail } from '@bekal/core/bonds/schemas';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BondOrderNotice } from '@/components/bonds/BondNotices';
import { BondOrderPill } from '@/components/bonds/BondPills';
import { BondRateRows } from '@/components/bonds/BondRateRows';
import { CouponFigures } from '@/components/bonds/CouponFigures';
import { CouponProgress } from '@/components/bonds/CouponProgress';
import { CouponSchedule } from '@/components/bonds/CouponSchedule';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Milestones } from '@/components/ui/Milestones';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';

function CancelOrderButton({ order }: { order: BondOrderDetail }): ReactNode {
  const { t } = useTranslation('bonds');
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, amount, offering } = order;
  const cancelOrder = useMoneyAction(bondRoutes.cancelBondOrder, {
    target: { type: 'bond_order', id },
    onSuccess: () => showConfirmation(t('order.cancelled')),
  });

  function confirmCancellation(): void {
    setIsConfirming(false);
    cancelOrder({ params: { id } }, t('order.cancelSummary', { amount, series: offering.series }));
  }

  return (
    <>
      <Button
        label={t('order.cancel')}
        variant="danger"
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('order.cancelTitle')}
        subtitle={t('order.cancelMessage', { amount })}
        confirmButton={{
          label: t('order.cancelConfirm'),
          variant: 'danger',
          onPress: confirmCancellation,
        }}
      />
    </>
  );
}

function OrderHero({ order }: { order: BondOrderDetail }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate, formatRupiah } = useFormat();
  const { type, maturityDate } = order.offering;
  const paidAmounts = order.coupons.filter((coupon) => coupon.paidAt).map((coupon) => coupon.net);
  const stats =
    order.status === 'allotted' && maturityDate
      ? [
          { label: t('order.received'), value: formatRupiah(sumRupiah(paidAmounts)) },
          { label: t('terms.maturityDate'), value: formatDate(maturityDate) },
        ]
      : undefined;
  return (
    <Hero
      label={t(`types.${type}`)}
      amount={formatRupiah(order.amount)}
      accessory={<BondOrderPill order={order} />}
      stats={stats}
    >
      <CouponProgress order={order} isOnHero />
    </Hero>
  );
}

function OrderMilestones({ order }: { order: BondOrderDetail }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate } = useFormat();
  const milestones = [
    { label: t('order.milestones.placed'), date: order.placedAt },
    { label: t('order.milestones.allotted'), date: order.offering.allotmentDate },
    { label: t('order.milestones.matured'), date: order.endedAt },
  ];
  return (
    <Milestones
      milestones={milestones.map(({ label, date }) => ({
        label,
        reachedOn: date ? formatDate(date) : undefined,
      }))}
    />
  );
}

export function BondOrderScreen({ params }: ScreenProps<'BondOrder'>): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate } = useFormat();
  const query = useApiQuery(bondRoutes.getBondOrder, { params }, { savesOffline: true });
  const order = query.data;
  if (!order) return <Screen title={t('order.title')} query={query} />;

  const isCancellable = order.status === 'placed' && !checkWindowOpen(order.offering);
  return (
    <Screen
      title={order.offering.series}
      query={query}
      footer={isCancellable && <CancelOrderButton order={order} />}
    >
      <OrderHero order={order} />
      <BondOrderNotice order={order} />
      {order.status !== 'cancelled' && (
        <Card>
          <OrderMilestones order={order} />
        </Card>
      )}
      <Card>
        {order.status === 'cancelled' && (
          <DetailRow label={t('order.milestones.placed')} value={formatDate(order.placedAt)} />
        )}
        <BondRateRows offering={order.offering} />
        {order.endedAt === null && <CouponFigures coupon={order.monthlyCoupon} />}
      </Card>
      <CouponSchedule order={order} />
    </Screen>
  );
}
