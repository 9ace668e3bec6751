import { cardRoutes } from '@bekal/core/cards/routes';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountHero } from '@/components/account/AccountHero';
import { Screen } from '@/components/layout/Screen';
import { LinkRow } from '@/components/payment-links/LinkRow';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { FeatureTiles, type FeatureTile } from '@/components/ui/Tiles';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const SAVED_OFFLINE = { savesOffline: true };
const FIRST_ITEM_ONLY = { query: { limit: 1 } };
const MAX_LISTED_LINKS = 3;

function useTransfersTile(): FeatureTile {
  const { t } = useTranslation('payments');
  const latestTransfer = useApiQuery(
    transferRoutes.listTransfers,
    { query: { status: 'done', limit: 1 } },
    SAVED_OFFLINE,
  ).data?.items[0];
  const { formatCompactRupiah, formatShortDate } = useFormat();
  return {
    icon: 'swap-horizontal',
    tone: 'good',
    label: t('transfers.label'),
    detail: latestTransfer
      ? t('transfers.live', {
          amount: formatCompactRupiah(latestTransfer.amount),
          date: formatShortDate(latestTransfer.effectiveAt),
        })
      : t('transfers.idle'),
    onPress: () => openScreen('Transfers'),
  };
}

function useScheduledTile(): FeatureTile {
  const { t } = useTranslation('payments');
  const nextTransfer = useApiQuery(
    transferRoutes.listScheduledTransfers,
    FIRST_ITEM_ONLY,
    SAVED_OFFLINE,
  ).data?.items[0];
  const { formatCompactRupiah, formatShortDate } = useFormat();
  return {
    icon: 'time',
    tone: 'purple',
    label: t('scheduled.label'),
    detail: nextTransfer
      ? t('scheduled.live', {
          amount: formatCompactRupiah(nextTransfer.amount),
          date: formatShortDate(nextTransfer.effectiveAt),
        })
      : t('scheduled.idle'),
    onPress: () => openScreen('ScheduledTransfers'),
  };
}

function useCardsTile(): FeatureTile {
  const { t } = useTranslation('payments');
  const totals = useApiQuery(cardRoutes.listCards, FIRST_ITEM_ONLY, SAVED_OFFLINE).data;
  const { formatCompactRupiah } = useFormat();
  return {
    icon: 'card',
    tone: 'waiting',
    label: t('cards.label'),
    detail: totals?.cardCount
      ? t('cards.live', {
          count: totals.cardCount,
          amount: formatCompactRupiah(totals.totalBalance),
        })
      : t('cards.idle'),
    onPress: () => openScreen('Cards'),
  };
}

function useLinksTile(): FeatureTile {
  const { t } = useTranslation('payments');
  const totals = useApiQuery(paymentLinkRoutes.getPaymentLinkTotals, {}, SAVED_OFFLINE).data;
  const { formatCompactRupiah } = useFormat();
  return {
    icon: 'link',
    tone: 'info',
    label: t('links.label'),
    detail: totals?.openCount
      ? t('links.live', {
          count: totals.openCount,
          amount: formatCompactRupiah(totals.outstandingAmount),
        })
      : t('links.idle'),
    onPress: () => openScreen('PaymentLinks'),
  };
}

function OpenLinks(): ReactNode {
  const { t } = useTranslation(['payments', 'common']);
  const links = useApiQuery(
    paymentLinkRoutes.listPaymentLinks,
    { query: { status: 'open', limit: MAX_LISTED_LINKS } },
    SAVED_OFFLINE,
  ).data?.items;
  if (!links?.length) return null;
  return (
    <Section
      title={t('awaitingPayment')}
      action={{ label: t('common:seeAll'), onPress: () => openScreen('PaymentLinks') }}
    >
      <RowCard>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
      </RowCard>
    </Section>
  );
}

export function PaymentsHubScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const accountQuery = useAccount();
  const tiles = [useTransfersTile(), useScheduledTile(), useCardsTile(), useLinksTile()];
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} query={accountQuery}>
      {accountQuery.data && (
        <AccountHero
          balance={accountQuery.data.balance}
          secondaryAction={{
            label: t('request'),
            icon: 'link',
            onPress: () => openScreen('NewPaymentLink'),
          }}
        />
      )}
      <FeatureTiles tiles={tiles} />
      <OpenLinks />
    </Screen>
  );
}
