import { calculateSpreadPercent, type GoldPrices } from '@bekal/core/gold/prices';
import { goldRoutes } from '@bekal/core/gold/routes';
import { goldPriceInputSchema, type CurrentGoldPrice } from '@bekal/core/gold/schemas';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { findRefusal } from '@/services/api/problem';
import { showConfirmation } from '@/services/toast';

const PRICE_FIELDS = ['buyPrice', 'sellPrice'] as const;

interface PriceJump {
  prices: GoldPrices;
  /** The server's description of the jump. */
  message: string;
}

/** Starts from `currentPrices`, so that unchanged prices are renewed with one press. */
export function GoldPriceForm({
  currentPrices,
}: {
  currentPrices: CurrentGoldPrice | null;
}): ReactNode {
  const { t } = useTranslation('gold');
  const { formatPercent } = useFormat();
  const [jump, setJump] = useState<PriceJump | null>(null);
  const form = useSchemaForm(goldPriceInputSchema, {
    defaultValues: { buyPrice: currentPrices?.buyPrice, sellPrice: currentPrices?.sellPrice },
    // A draft from before the latest publication would silently undo it.
    draftKey: `gold-prices:${currentPrices?.publishedAt ?? 'first'}`,
  });
  const typedPrices = goldPriceInputSchema.safeParse(useWatch({ control: form.control })).data;

  function handlePublished(): void {
    setJump(null);
    form.clearDraft();
    showConfirmation(t('operations.published'));
  }

  function handleError(error: Error): void {
    const refusal = findRefusal(error);
    if (refusal?.code === 'gold_price_jump_unconfirmed' && typedPrices)
      setJump({ prices: typedPrices, message: refusal.message });
    else form.showServerError(error);
  }

  const publication = useApiAction(goldRoutes.publishGoldPrice, {
    onSuccess: handlePublished,
    onError: handleError,
  });
  const confirmation = useApiAction(goldRoutes.publishGoldPrice, {
    onSuccess: handlePublished,
    onError: null,
  });
  const submit = form.handleSubmit((body) => publication.run({ body }));
  return (
    <Card>
      <FormAmountField
        control={form.control}
        name="buyPrice"
        label={t('buyPrice')}
        hint={t('operations.buyHint')}
      />
      <FormAmountField
        control={form.control}
        name="sellPrice"
        label={t('sellPrice')}
        hint={t('operations.sellHint')}
      />
      {typedPrices && (
        <DetailRow label={t('spread')} value={formatPercent(calculateSpreadPercent(typedPrices))} />
      )}
      <Button
        label={t('operations.publish')}
        needsConnection
        isLoading={publication.isPending}
        onPress={() => void submit()}
      />
      <ConfirmSheet
        isOpen={jump !== null}
        onClose={() => setJump(null)}
        title={t('operations.jumpTitle')}
        subtitle={jump?.message}
        error={confirmation.error}
        confirmButton={{
          label: t('operations.confirmJump'),
          isLoading: confirmation.isPending,
          onPress: () => jump && confirmation.run({ body: { ...jump.prices, confirmsJump: true } }),
        }}
      >
        {jump &&
          currentPrices &&
          PRICE_FIELDS.filter((field) => jump.prices[field] !== currentPrices[field]).map(
            (field) => (
              <DetailRow
                key={field}
                label={t(field)}
                value={t('operations.priceChange', {
                  oldPrice: currentPrices[field],
                  newPrice: jump.prices[field],
                })}
              />
            ),
          )}
      </ConfirmSheet>
    </Card>
  );
}
