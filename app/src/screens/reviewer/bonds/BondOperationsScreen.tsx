import { bondRoutes } from '@bekal/core/bonds/routes';
import type { ReviewedBondOffering } from '@bekal/core/bonds/schemas';
import {
  BOND_OFFERING_STATUSES,
  getAllotmentDeadline,
  type BondOfferingStatus,
} from '@bekal/core/bonds/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BondHeading } from '@/components/bonds/BondHeading';
import { OfferingPhasePill } from '@/components/bonds/BondPills';
import { ListScreen } from '@/components/layout/ListScreen';
import { Button } from '@/components/ui/Button';
import { CardButton, Inset } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

function ReviewedOfferingCard({ offering }: { offering: ReviewedBondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatNumber, formatRupiah } = useFormat();
  const { id, phase, coupon, opens, closes } = offering;
  return (
    <CardButton
      label={`${offering.series}, ${t(`phases.${phase}`)}`}
      onPress={() => openScreen('BondOfferingReview', { id })}
    >
      <BondHeading offering={offering} accessory={<OfferingPhasePill phase={phase} />} />
      <Inset>
        <Stats
          stats={[
            { label: t('operations.ordered'), value: formatRupiah(offering.orderedAmount) },
            { label: t('operations.orders'), value: formatNumber(offering.orderCount) },
          ]}
        />
      </Inset>
      <Text variant="caption" color="secondaryText">
        {t('operations.termsSummary', { coupon, opens, closes })}
      </Text>
      {phase === 'closed' && (
        <Text variant="label" color="waiting">
          {t('operations.allotBy', { deadline: getAllotmentDeadline(closes) })}
        </Text>
      )}
    </CardButton>
  );
}

export function BondOperationsScreen(): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { formatRupiah } = useFormat();
  const [status, setStatus] = useState<BondOfferingStatus>('published');
  const liability = useApiQuery(bondRoutes.getBondLiability, {}, { savesOffline: false }).data;
  const query = usePagedQuery(
    bondRoutes.listReviewedBondOfferings,
    { query: { status } },
    { savesOffline: false },
  );
  return (
    <ListScreen
      title={t('operations.title')}
      query={query}
      variant="cards"
      footer={
        <Button
          label={t('operations.create')}
          icon="add"
          onPress={() => openScreen('NewBondOffering')}
        />
      }
      listHeader={
        <>
          {liability && (
            <Hero
              label={t('operations.owed')}
              amount={formatRupiah(liability.heldPrincipal)}
              stats={[
                { label: t('overview.reserved'), value: formatRupiah(liability.reservedAmount) },
              ]}
            />
          )}
          <Chips
            label={t('common:filter')}
            layout="fill"
            options={BOND_OFFERING_STATUSES.map((value) => ({
              value,
              label: t(`operations.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      renderItem={(offering) => <ReviewedOfferingCard offering={offering} />}
      emptyState={{
        icon: 'ribbon',
        title: t('operations.empty.title'),
        message: t('operations.empty.message'),
      }}
    />
  );
}
