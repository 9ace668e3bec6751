import { bondRoutes } from '@bekal/core/bonds/routes';
import { getAllotmentDeadline } from '@bekal/core/bonds/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingCancellationNotice } from '@/components/bonds/BondNotices';
import { OfferingPhasePill } from '@/components/bonds/BondPills';
import { BondRateRows } from '@/components/bonds/BondRateRows';
import { OfferingTermRows } from '@/components/bonds/OfferingTermRows';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';
import { AllotOfferingButton, CancelOfferingButton } from './OfferingDecisions';

export function BondOfferingReviewScreen({ params }: ScreenProps<'BondOfferingReview'>): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatNumber, formatRupiah } = useFormat();
  const query = useApiQuery(
    bondRoutes.getReviewedBondOffering,
    { params },
    { savesOffline: false },
  );
  const offering = query.data;
  if (!offering) return <Screen title={t('offering.title')} query={query} />;

  const { phase, closes } = offering;
  const isBeforeClosing = phase === 'upcoming' || phase === 'open';
  const isAwaitingAllotment = phase === 'closed';
  return (
    <Screen
      title={offering.series}
      query={query}
      footer={
        (isBeforeClosing || isAwaitingAllotment) && (
          <Row>
            <CancelOfferingButton offering={offering} />
            {isAwaitingAllotment && <AllotOfferingButton offering={offering} />}
          </Row>
        )
      }
    >
      <Hero
        label={t('operations.ordered')}
        amount={formatRupiah(offering.orderedAmount)}
        accessory={<OfferingPhasePill phase={phase} />}
        stats={[
          { label: t('terms.type'), value: t(`types.${offering.type}`) },
          { label: t('operations.orders'), value: formatNumber(offering.orderCount) },
        ]}
      />
      {isBeforeClosing && <Notice message={t('operations.allotLater', { closes })} />}
      {isAwaitingAllotment && (
        <Notice
          tone="waiting"
          message={t('operations.allotBy', { deadline: getAllotmentDeadline(closes) })}
        />
      )}
      <OfferingCancellationNotice offering={offering} />
      <Section title={t('terms.title')}>
        <Card>
          <BondRateRows offering={offering} />
          <OfferingTermRows offering={offering} />
        </Card>
      </Section>
    </Screen>
  );
}
