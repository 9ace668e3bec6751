import { cardRoutes } from '@bekal/core/cards/routes';
import { checkCardWithdrawal, checkTopUp, getRemainingCapacity } from '@bekal/core/cards/rules';
import type { VirtualCard } from '@bekal/core/cards/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardFace, CardThumbnail } from '@/components/cards/CardFace';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

/** `sign` is the direction in which the card's balance changes. */
const MOVEMENTS = {
  topUp: { route: cardRoutes.topUpCard, checkAmount: checkTopUp, sign: 1 },
  withdrawal: { route: cardRoutes.withdrawFromCard, checkAmount: checkCardWithdrawal, sign: -1 },
};
const TOP_UP_PRESETS = [500_000, 1_000_000, 5_000_000, 10_000_000];

interface MovementProps {
  kind: keyof typeof MOVEMENTS;
  card: VirtualCard;
}

function CardBalanceRow({ card }: { card: VirtualCard }): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <RowCard>
      <ListRow
        leading={<CardThumbnail card={card} />}
        title={card.label}
        subtitle={t('holds', { balance: card.balance })}
      />
    </RowCard>
  );
}

function AmountEntry({
  kind,
  card,
  control,
}: MovementProps & Pick<SchemaForm<{ amount: Rupiah }>, 'control'>): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const { formatCompactNumber } = useFormat();
  const presets =
    kind === 'topUp'
      ? TOP_UP_PRESETS.map((value) => ({ value, label: formatCompactNumber(value) }))
      : [{ value: card.balance, label: t('withdrawal.everything') }];
  return (
    <Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        hint={t(`${kind}.hint`, { remainingCapacity: getRemainingCapacity(card) })}
        presets={presets}
        isLarge
      />
    </Card>
  );
}

function MovementReview({ kind, card, amount }: MovementProps & { amount: Rupiah }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatRupiah } = useFormat();
  const account = useAccount().data;
  const { checkAmount, sign } = MOVEMENTS[kind];
  if (checkAmount(card, amount)) return null;
  return (
    <Card>
      <DetailRow label={t('fee')} value={formatRupiah(0)} valueColor="good" />
      <DetailRow label={t('balanceAfter')} value={formatRupiah(card.balance + sign * amount)} />
      {account && <BalanceAfter balance={account.balance} amount={sign * amount} />}
    </Card>
  );
}

function MovementResult({ kind, card, amount }: MovementProps & { amount: Rupiah }): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const { formatRupiah } = useFormat();
  return (
    <Screen
      title={t(`${kind}.title`)}
      footer={
        <Button label={t('common:done')} onPress={() => returnToScreen('Card', { id: card.id })} />
      }
    >
      <ResultHeader title={t(`${kind}.done`)} amount={formatRupiah(amount)} caption={card.label} />
      <CardFace card={card} />
    </Screen>
  );
}

function CardAmountScreen({
  kind,
  params,
}: Pick<MovementProps, 'kind'> & ScreenProps<'Card'>): ReactNode {
  const { t } = useTranslation('cards');
  const { route, checkAmount, sign } = MOVEMENTS[kind];
  const [updatedCard, setUpdatedCard] = useState<VirtualCard | null>(null);
  const account = useAccount().data;
  const query = useApiQuery(cardRoutes.getCard, { params }, { savesOffline: true });
  const card = query.data;
  const draftKey = `card.${kind}.${params.id}`;
  const { control, handleSubmit } = useSchemaForm(route.body, {
    defaultValues: {},
    draftKey,
    validatesWhileTyping: true,
    checkRules: (values) => [
      card && typeof values.amount === 'number' ? checkAmount(card, values.amount) : null,
    ],
  });
  const amount = useWatch({ control, name: 'amount' });
  const moveMoney = useMoneyAction(route, {
    target: { type: 'card', id: params.id },
    draftKey,
    onSuccess: setUpdatedCard,
  });
  if (updatedCard) return <MovementResult kind={kind} card={updatedCard} amount={amount} />;
  if (!card) return <Screen title={t(`${kind}.title`)} query={query} />;

  const submit = handleSubmit((body) =>
    moveMoney({ params, body }, t(`${kind}.summary`, { ...body, label: card.label })),
  );
  const isBalanceInsufficient = account && sign * amount > account.balance;
  return (
    <Screen
      title={t(`${kind}.title`)}
      query={query}
      footer={
        <Button
          label={t(`${kind}.confirm`)}
          needsConnection
          isDisabled={isBalanceInsufficient}
          onPress={() => void submit()}
        />
      }
    >
      <CardBalanceRow card={card} />
      <AmountEntry kind={kind} card={card} control={control} />
      {typeof amount === 'number' && <MovementReview kind={kind} card={card} amount={amount} />}
    </Screen>
  );
}

export function CardTopUpScreen({ params }: ScreenProps<'CardTopUp'>): ReactNode {
  return <CardAmountScreen kind="topUp" params={params} />;
}

export function CardWithdrawalScreen({ params }: ScreenProps<'CardWithdrawal'>): ReactNode {
  return <CardAmountScreen kind="withdrawal" params={params} />;
}
