import { MAX_CARD_BALANCE } from '@bekal/core/cards/limits';
import { cardRoutes } from '@bekal/core/cards/routes';
import { getRemainingCapacity } from '@bekal/core/cards/rules';
import type { VirtualCard } from '@bekal/core/cards/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_STATUS_TONES, getDisplayStatus } from '@/components/cards/appearance';
import { CardActions } from '@/components/cards/CardActions';
import { CardFace } from '@/components/cards/CardFace';
import { CardTransactionRow } from '@/components/cards/CardTransactionRow';
import { DeleteCardButton } from '@/components/cards/DeleteCardButton';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';

function CardOverview({ card }: { card: VirtualCard }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatRupiah } = useFormat();
  const status = getDisplayStatus(card);
  return (
    <Column gap="card">
      <CardFace card={card} />
      {status !== 'deleted' && <CardActions key={card.id} card={card} />}
      {status === 'active' ? (
        <Card>
          <DetailRow
            label={t('remainingCapacity')}
            value={formatRupiah(getRemainingCapacity(card))}
          />
          <Meter label={t('balance')} fraction={card.balance / MAX_CARD_BALANCE} />
        </Card>
      ) : (
        <Notice
          tone={CARD_STATUS_TONES[status]}
          title={t(`statuses.${status}`)}
          message={t(`statusNotices.${status}`)}
        />
      )}
      <Section title={t('transactions.title')} />
    </Column>
  );
}

export function CardScreen({ params }: ScreenProps<'Card'>): ReactNode {
  const { t } = useTranslation('cards');
  const cardQuery = useApiQuery(cardRoutes.getCard, { params }, { savesOffline: true });
  const transactionQuery = usePagedQuery(
    cardRoutes.listCardTransactions,
    { params, query: {} },
    { savesOffline: true },
  );
  const card = cardQuery.data;
  if (!card) return <Screen title={t('list.title')} query={cardQuery} />;
  return (
    <ListScreen
      title={card.label}
      headerAction={card.status !== 'deleted' && <DeleteCardButton card={card} />}
      query={transactionQuery}
      variant="rows"
      listHeader={<CardOverview card={card} />}
      renderItem={(transaction) => <CardTransactionRow transaction={transaction} />}
      emptyState={{
        icon: 'receipt',
        title: t('transactions.empty.title'),
        message: t('transactions.empty.message'),
      }}
    />
  );
}
