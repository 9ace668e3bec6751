import { bondRoutes } from '@bekal/core/bonds/routes';
import { getAllotmentDeadline } from '@bekal/core/bonds/status';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPriceTradable } from '@/components/gold/tradable-price';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';
import { LIVE_QUERY_OPTIONS } from '../queue/use-queue-summaries';
import { BankCheckRow, classifyCheck } from '../transfers/BankCheckRow';
import { useLatestBankCheck } from '../transfers/use-latest-bank-check';

/** The work that is in no queue. Renders nothing if there is none. */
export function AttentionSection(): ReactNode {
  const { t } = useTranslation(['review', 'gold', 'bonds']);
  const profile = useProfile().data;
  const { check } = useLatestBankCheck();
  const gold = useApiQuery(goldRoutes.getGoldLiability, {}, LIVE_QUERY_OPTIONS).data;
  const offerings = useApiQuery(
    bondRoutes.listReviewedBondOfferings,
    { query: { status: 'published' } },
    LIVE_QUERY_OPTIONS,
  ).data;
  const closedOfferings = offerings?.items.filter(({ phase }) => phase === 'closed') ?? [];
  const rows = [
    check && classifyCheck(check) !== 'agrees' && (
      <BankCheckRow key="bank" check={check} onPress={() => openScreen('BankChecks')} />
    ),
    profile?.hasPin === false && (
      <ListRow
        key="pin"
        icon="keypad"
        tone="good"
        title={t('overview.attention.pinTitle')}
        subtitle={t('overview.attention.pinMessage')}
        onPress={() => openScreen('PinSetup')}
      />
    ),
    gold && !isPriceTradable(gold.price) && (
      <ListRow
        key="gold"
        icon="diamond"
        tone="waiting"
        title={t('overview.attention.goldTitle')}
        subtitle={t('gold:operations.pausedMessage')}
        onPress={() => openScreen('GoldOperations')}
      />
    ),
    ...closedOfferings.map(({ id, series, closes }) => (
      <ListRow
        key={id}
        icon="ribbon"
        tone="info"
        title={t('overview.attention.bondTitle', { series })}
        subtitle={t('bonds:operations.allotBy', { deadline: getAllotmentDeadline(closes) })}
        onPress={() => openScreen('BondOfferingReview', { id })}
      />
    )),
  ];
  if (!rows.some(Boolean)) return null;
  return (
    <Section title={t('overview.attention.title')}>
      <RowCard>{rows}</RowCard>
    </Section>
  );
}
