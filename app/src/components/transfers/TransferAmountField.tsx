import type { Rupiah } from '@bekal/core/money/rupiah';
import { MAX_TRANSFER_AMOUNT } from '@bekal/core/transfers/limits';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { useFormat } from '@/hooks/use-format';
import type { TermsForm } from './ScheduleFields';

const DEFAULT_PRESETS = [100_000, 500_000, 1_000_000];
/** The compact format shows multiples of this without rounding. */
const EXACT_COMPACT_UNIT = 100_000;

/** Its presets are the amounts last sent to the payee, filled up with round amounts. */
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
  const amounts = new Set([...payeeTransfers.map(({ amount }) => amount), ...DEFAULT_PRESETS]);
  const presets = [...amounts]
    .slice(0, DEFAULT_PRESETS.length)
    .sort((first, second) => first - second)
    .map((value) => ({
      value,
      label: value % EXACT_COMPACT_UNIT === 0 ? formatCompactNumber(value) : formatNumber(value),
    }));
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
