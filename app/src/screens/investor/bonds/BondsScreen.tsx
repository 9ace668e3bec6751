import { bondRoutes } from '@bekal/core/bonds/routes';
import type { BondOffering, BondOrder } from '@bekal/core/bonds/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BondOrderCard } from '@/components/bonds/BondOrderCard';
import { OfferingCard } from '@/components/bonds/OfferingCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const VIEWS = ['offerings', 'active', 'ended'] as const;

function OverviewHero(): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatRupiah } = useFormat();
  const overview = useApiQuery(bondRoutes.getBondOverview, {}, { savesOffline: true }).data;
  if (!overview) return null;
  return (
    <Hero
      label={t('overview.held')}
      amount={formatRupiah(overview.heldPrincipal)}
      stats={[
        { label: t('overview.monthlyIncome'), value: formatRupiah(overview.monthlyIncome) },
        { label: t('overview.reserved'), value: formatRupiah(overview.reservedAmount) },
      ]}
    />
  );
}

export function BondsScreen(): ReactNode {
  const { t } = useTranslation(['bonds', 'portfolio', 'common']);
  const [view, setView] = useState<(typeof VIEWS)[number]>('offerings');
  const showsOfferings = view === 'offerings';
  const offeringQuery = usePagedQuery(
    bondRoutes.listBondOfferings,
    { query: {} },
    { savesOffline: true },
  );
  const orderQuery = usePagedQuery(
    bondRoutes.listBondOrders,
    { query: { group: showsOfferings ? 'active' : view } },
    { savesOffline: true },
  );
  const emptyAction = showsOfferings
    ? { label: t('portfolio:hub.otherInvestments'), onPress: (): void => openScreen('InvestHub') }
    : { label: t('empty.action'), onPress: (): void => setView('offerings') };
  return (
    <ListScreen<BondOffering | BondOrder>
      title={t('title')}
      query={showsOfferings ? offeringQuery : orderQuery}
      variant="cards"
      listHeader={
        <>
          <OverviewHero />
          <Chips
            label={t('common:filter')}
            layout="fill"
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      renderItem={(item) =>
        'offering' in item ? <BondOrderCard order={item} /> : <OfferingCard offering={item} />
      }
      emptyState={{
        icon: 'ribbon',
        title: t(`empty.${view}.title`),
        message: t(`empty.${view}.message`),
        action: emptyAction,
      }}
    />
  );
}
