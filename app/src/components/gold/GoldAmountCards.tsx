import type { GoldOrder, GoldPosition, PricedGoldOrder } from '@bekal/core/gold/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import type { SchemaForm } from '@/hooks/use-schema-form';

interface GoldAmountCardsProps {
  control: SchemaForm<GoldOrder>['control'];
  /** The typed amount at the latest price. */
  estimate: PricedGoldOrder;
  holding: GoldPosition;
}

const SUGGESTED_AMOUNTS = [50_000, 250_000, 1_000_000];

export function GoldAmountCards({ control, estimate, holding }: GoldAmountCardsProps): ReactNode {
  const { t } = useTranslation(['gold', 'common', 'money']);
  const { formatCompactNumber, formatRupiah } = useFormat();
  const account = useAccount().data;
  const { side, grams, pricePerGram } = estimate;
  const hint =
    side === 'sell'
      ? t('form.holdingHint', { grams: holding.grams, value: holding.value })
      : account && t('money:balanceHint', { balance: account.balance });
  const presets = SUGGESTED_AMOUNTS.filter((value) => side === 'buy' || value <= holding.value).map(
    (value) => ({ value, label: formatCompactNumber(value) }),
  );
  return (
    <>
      <Card>
        <FormAmountField
          control={control}
          name="idr"
          label={t('common:amount')}
          hint={hint}
          presets={presets.length > 0 ? presets : undefined}
          isLarge
        />
      </Card>
      <Card>
        <DetailRow label={t('pricePerGram')} value={formatRupiah(pricePerGram)} />
        <Divider />
        <DetailRow label={t(`${side}.estimate`)} value={t('grams', { grams })} isTotal />
      </Card>
    </>
  );
}
