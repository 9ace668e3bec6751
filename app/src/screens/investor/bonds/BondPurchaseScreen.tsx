import { bondRoutes } from '@bekal/core/bonds/routes';
import { checkWindowOpen } from '@bekal/core/bonds/rules';
import type { BondOrder } from '@bekal/core/bonds/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BondHeading } from '@/components/bonds/BondHeading';
import { BondOrderNotice } from '@/components/bonds/BondNotices';
import { BondOrderPill } from '@/components/bonds/BondPills';
import { CouponFigures } from '@/components/bonds/CouponFigures';
import { isOrderLimitReached } from '@/components/bonds/order-limit';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider, Row } from '@/components/ui/Layout';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { replaceScreen, returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { BondPurchaseForm } from './BondPurchaseForm';

function PurchaseResult({ order }: { order: BondOrder }): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { formatDateTime, formatRupiah } = useFormat();
  return (
    <Screen
      title={t('purchase.title')}
      footer={
        <Row>
          <Button
            label={t('purchase.viewOrder')}
            variant="outline"
            fills
            onPress={() => replaceScreen('BondOrder', { id: order.id })}
          />
          <Button label={t('common:done')} fills onPress={() => returnToScreen('Bonds')} />
        </Row>
      }
    >
      <ResultHeader
        title={t('purchase.done')}
        amount={formatRupiah(order.amount)}
        caption={formatDateTime(order.placedAt)}
      />
      <Card>
        <BondHeading offering={order.offering} accessory={<BondOrderPill order={order} />} />
        <Divider />
        <CouponFigures coupon={order.monthlyCoupon} />
      </Card>
      <BondOrderNotice order={order} />
    </Screen>
  );
}

export function BondPurchaseScreen({ params }: ScreenProps<'BondPurchase'>): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatRefusal } = useFormat();
  const [order, setOrder] = useState<BondOrder | null>(null);
  const query = useApiQuery(bondRoutes.getBondOffering, { params }, { savesOffline: true });
  if (order) return <PurchaseResult order={order} />;
  if (!query.data) return <Screen title={t('purchase.title')} query={query} />;

  const refusal = checkWindowOpen(query.data);
  if (!refusal && !isOrderLimitReached(query.data))
    return <BondPurchaseForm offering={query.data} onPlaced={setOrder} />;
  return (
    <Screen title={t('purchase.title')} query={query}>
      <EmptyState
        icon="calendar"
        title={query.data.series}
        message={refusal ? formatRefusal(refusal) : t('offering.limitReached')}
        action={{ label: t('empty.action'), onPress: () => returnToScreen('Bonds') }}
      />
    </Screen>
  );
}
