import type { Rupiah } from '@bekal/core/money/rupiah';
import { MAX_TRANSFER_AMOUNT } from '@bekal/core/transfers/limits';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { useFormat } from '@/hooks/use-format';
import type { TermsForm } from './ScheduleFields';

const DEFAULT_PRESETS = [100_000, 500_000, 1_000_000];
const RECENT_PRESET_COUNT = 2;

/** Its presets are the amounts last sent to the payee, or round amounts for a new one. */
export function TransferAmountField({
  form,
  balance,
  payeeTransfers,
}: {
  form: TermsForm;
  balance: Rupiah;
  payeeTransfers: Transfer[];
}): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatNumber, formatCompactNumber } = useFormat();
  const recentAmounts = [...new Set(payeeTransfers.map(({ amount }) => amount))].slice(
    0,
    RECENT_PRESET_COUNT,
  );
  const presets =
    recentAmounts.length > 0
      ? recentAmounts.map((value) => ({ value, label: formatNumber(value) }))
      : DEFAULT_PRESETS.map((value) => ({ value, label: formatCompactNumber(value) }));
  return (
    <FormAmountField
      control={form.control}
      name="amount"
      label={t('common:amount')}
      hint={t('amountHint', { balance, limit: MAX_TRANSFER_AMOUNT })}
      presets={presets}
      isLarge
    />
  );
}
