import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

/** The last line of a review card: the balance after paying `amount`, or what is missing. */
export function BalanceAfter({ balance, amount }: { balance: Rupiah; amount: Rupiah }): ReactNode {
  const { t } = useTranslation('money');
  const { formatRupiah, formatRefusal } = useFormat();
  if (balance >= amount)
    return <DetailRow label={t('balanceAfter')} value={formatRupiah(balance - amount)} />;
  return (
    <Notice
      tone="waiting"
      message={formatRefusal({
        code: 'insufficient_balance',
        figures: { missingAmount: amount - balance },
      })}
      action={{ label: t('addMoney'), onPress: () => openScreen('AddMoney') }}
    />
  );
}
