import type { CardTransaction } from '@bekal/core/cards/schemas';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useTextFit } from '@/components/ui/use-text-fit';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const KIND_APPEARANCE: Record<
  CardTransaction['kind'],
  { icon: IconName; tone: Tone; sign: 1 | -1 }
> = {
  topup: { icon: 'add', tone: 'good', sign: 1 },
  withdrawal: { icon: 'arrow-undo', tone: 'info', sign: -1 },
  purchase: { icon: 'bag-handle', tone: 'purple', sign: -1 },
  refund: { icon: 'return-down-back', tone: 'good', sign: 1 },
};

/** Keyed by merchant category code. */
const MERCHANT_ICONS: Record<string, IconName> = {
  4121: 'car',
  4215: 'cube',
  4814: 'wifi',
  5734: 'laptop',
  5812: 'restaurant',
  5912: 'medkit',
  7311: 'megaphone',
};

export const CardTransactionRow = memo(function CardTransactionRow({
  transaction,
}: {
  transaction: CardTransaction;
}): ReactNode {
  const { t } = useTranslation('cards');
  const { formatNumber, formatRecentInstant, formatRupiah, formatSignedNumber } = useFormat();
  const { isNarrow } = useTextFit();
  const { kind, amount, overflowAmount, foreignAmount, declineReason } = transaction;
  const title = transaction.merchant ?? t(`kinds.${kind}`);
  const time = formatRecentInstant(transaction.at);

  if (declineReason) {
    const reason = t(`declineReasons.${declineReason}`);
    // Beside the pill, a narrow screen has no room for a large amount.
    const details = isNarrow
      ? { subtitle: `${t('declined')} · ${time}\n${reason}`, value: formatNumber(amount) }
      : {
          subtitle: `${reason}\n${formatRupiah(amount)} · ${time}`,
          trailing: <Pill label={t('declined')} tone="waiting" />,
        };
    return (
      <ListRow icon="close" tone="waiting" title={title} valueColor="secondaryText" {...details} />
    );
  }
  const origin = {
    topup: t('fromBalance'),
    withdrawal: t('toBalance'),
    purchase: transaction.countryName,
    refund: t('kinds.refund'),
  }[kind];
  const subtitleLines = [
    `${origin} · ${time}`,
    foreignAmount && `${transaction.foreignCurrency} ${formatNumber(foreignAmount)}`,
    overflowAmount > 0 && t('refundOverflow', { overflowAmount }),
  ];
  const { icon, tone, sign } = KIND_APPEARANCE[kind];
  return (
    <ListRow
      icon={MERCHANT_ICONS[transaction.merchantCategory ?? ''] ?? icon}
      tone={tone}
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={formatSignedNumber(sign * amount)}
      valueColor={sign > 0 ? 'good' : 'text'}
    />
  );
});
