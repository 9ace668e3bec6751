import { MAX_CARD_BALANCE } from '@bekal/core/cards/limits';
import { cardRoutes } from '@bekal/core/cards/routes';
import type { VirtualCard } from '@bekal/core/cards/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_STATUS_TONES, getDisplayStatus } from '@/components/cards/appearance';
import { CardPreview, CardThumbnail } from '@/components/cards/CardFace';
import { ListScreen } from '@/components/layout/ListScreen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

function CardSummary({ card }: { card: VirtualCard }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatRupiah } = useFormat();
  const status = getDisplayStatus(card);
  const purposeName = t(`purposes.${card.purpose}.name`);
  const statusName = t(`statuses.${status}`);
  const balance = formatRupiah(card.balance);
  return (
    <CardButton
      label={[card.label, purposeName, balance, statusName].join(', ')}
      onPress={() => openScreen('Card', { id: card.id })}
    >
      <Row>
        <CardThumbnail card={card} />
        <Column fills gap="none">
          <Text variant="button">{card.label}</Text>
          <Text variant="caption" color="secondaryText">
            {purposeName}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <Divider />
      <Row justify="space-between" wraps>
        <Text variant="section">{balance}</Text>
        <Pill label={statusName} tone={CARD_STATUS_TONES[status]} />
      </Row>
    </CardButton>
  );
}

export function CardListScreen(): ReactNode {
  const { t } = useTranslation('cards');
  const { formatNumber, formatRupiah } = useFormat();
  const query = usePagedQuery(cardRoutes.listCards, { query: {} }, { savesOffline: true });
  const { cardCount = 0, totalBalance = 0, isAvailable = true } = query.data ?? {};
  const newCardButton: ButtonProps = {
    label: t('form.title'),
    icon: 'add',
    onPress: () => openScreen('NewCard'),
  };
  const unavailableText = {
    title: t('list.unavailable.title'),
    message: t('list.unavailable.message'),
  };
  const emptyText = {
    title: t('list.empty.title'),
    message: t('list.empty.message'),
    action: newCardButton,
  };

  const header = (
    <>
      <Hero
        label={t('list.total')}
        amount={formatRupiah(totalBalance)}
        stats={[
          { label: t('list.count'), value: formatNumber(cardCount) },
          { label: t('list.cap'), value: formatRupiah(MAX_CARD_BALANCE) },
        ]}
      />
      {!isAvailable && <Notice tone="waiting" {...unavailableText} />}
    </>
  );
  const preview = query.data?.isAvailable && (
    <CardPreview label={t('list.empty.previewLabel')} purpose="operations" />
  );
  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      variant="cards"
      listHeader={cardCount > 0 ? header : preview}
      renderItem={(card) => <CardSummary card={card} />}
      emptyState={{ icon: 'card', tone: 'waiting', ...(isAvailable ? emptyText : unavailableText) }}
      footer={cardCount > 0 && isAvailable && <Button {...newCardButton} />}
    />
  );
}
