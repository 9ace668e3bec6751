import { calculateMonthlyCoupon } from '@bekal/core/bonds/coupons';
import { bondRoutes } from '@bekal/core/bonds/routes';
import type { BondOfferingDetail } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingCancellationNotice } from '@/components/bonds/BondNotices';
import { OfferingPhasePill } from '@/components/bonds/BondPills';
import { OfferingTermRows } from '@/components/bonds/OfferingTermRows';
import { isOrderLimitReached } from '@/components/bonds/order-limit';
import { useTenorFormat } from '@/components/bonds/use-tenor-format';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

function OfferingSteps({ offering }: { offering: BondOfferingDetail }): ReactNode {
  const { t } = useTranslation('bonds');
  const { closes, minOrder: amount } = offering;
  const { net } = calculateMonthlyCoupon(amount, offering.coupon, offering.taxRate);
  return (
    <Section title={t('offering.howItWorks')}>
      <RowCard>
        <ListRow
          icon="lock-closed"
          tone="info"
          title={t('offering.orderStep.title')}
          subtitle={t('offering.orderStep.message', { closes })}
        />
        <ListRow
          icon="calendar"
          tone="good"
          title={t('offering.couponStep.title')}
          subtitle={t('offering.couponStep.message', { amount, net })}
        />
        <ListRow
          icon="flag"
          tone="purple"
          title={t('offering.maturityStep.title')}
          subtitle={t('offering.maturityStep.message')}
        />
      </RowCard>
    </Section>
  );
}

export function BondOfferingScreen({ params }: ScreenProps<'BondOffering'>): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatPercent } = useFormat();
  const formatTenor = useTenorFormat();
  const query = useApiQuery(bondRoutes.getBondOffering, { params }, { savesOffline: true });
  const offering = query.data;
  if (!offering) return <Screen title={t('offering.title')} query={query} />;

  const { phase, opens, type } = offering;
  const orderedAmount = offering.maxOrder - offering.availableAmount;
  const isLimitReached = isOrderLimitReached(offering);
  return (
    <Screen
      title={offering.series}
      query={query}
      footer={
        <Button
          label={phase === 'upcoming' ? t('offering.opens', { opens }) : t('offering.order')}
          isDisabled={phase !== 'open' || isLimitReached}
          onPress={() => openScreen('BondPurchase', params)}
        />
      }
    >
      <Hero
        label={t('terms.couponBeforeTax')}
        amount={formatPercent(offering.coupon)}
        accessory={<OfferingPhasePill phase={phase} />}
        stats={[
          { label: t('terms.type'), value: t(`types.${type}`) },
          { label: t('terms.tenor'), value: formatTenor(offering.tenorMonths) },
        ]}
      >
        <Text variant="caption" color="heroLabel">
          {t(`typeDescriptions.${type}`)}
        </Text>
      </Hero>
      <OfferingCancellationNotice offering={offering} />
      {orderedAmount > 0 && (
        <Notice
          tone="good"
          message={
            isLimitReached ? t('offering.limitReached') : t('offering.ordered', { orderedAmount })
          }
        />
      )}
      <OfferingSteps offering={offering} />
      <Section title={t('terms.title')}>
        <Card>
          <OfferingTermRows offering={offering} />
        </Card>
      </Section>
    </Screen>
  );
}
