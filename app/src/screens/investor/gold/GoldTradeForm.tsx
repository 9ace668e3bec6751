import type { GoldPrices } from '@bekal/core/gold/prices';
import { goldRoutes } from '@bekal/core/gold/routes';
import { goldOrderSchema, type GoldTrade } from '@bekal/core/gold/schemas';
import {
  checkGoldOrder,
  getPricePerGram,
  isHoldingEmpty,
  priceGoldOrder,
  type GoldOrder,
  type GoldPosition,
  type GoldSide,
  type PricedGoldOrder,
} from '@bekal/core/gold/trades';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { useAccount } from '@/hooks/use-account';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { GoldTradeReview } from './GoldTradeReview';

interface GoldTradeFormProps {
  side: GoldSide;
  prices: GoldPrices;
  holding: GoldPosition;
}

const PRESET_AMOUNTS = [50_000, 100_000, 500_000, 1_000_000];
const STEPS: FormStep<GoldOrder, 'amount' | 'review'>[] = [
  { name: 'amount', fields: ['idr'] },
  { name: 'review', fields: [] },
];

function EstimateCard({ trade }: { trade: PricedGoldOrder }): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRupiah } = useFormat();
  return (
    <Card>
      <DetailRow label={t('pricePerGram')} value={formatRupiah(trade.pricePerGram)} />
      <Divider />
      <DetailRow
        label={t(`${trade.side}.estimate`)}
        value={t('grams', { grams: trade.grams })}
        isTotal
      />
    </Card>
  );
}

export function GoldTradeForm({ side, prices, holding }: GoldTradeFormProps): ReactNode {
  const { t } = useTranslation(['gold', 'common', 'money']);
  const { formatCompactNumber } = useFormat();
  const { queryClient } = useServices();
  const account = useAccount().data;
  const [sellsAll, setSellsAll] = useState(false);
  const form = useSchemaForm(goldOrderSchema, {
    defaultValues: { side },
    draftKey: `gold-${side}`,
    checkRules: ({ idr }) => [
      typeof idr === 'number' ? checkGoldOrder({ side, idr }, prices, holding) : null,
    ],
  });
  const steps = useFormSteps(form, STEPS);
  const typedAmount = useWatch({ control: form.control, name: 'idr' });
  const typedOrder = { side, idr: typeof typedAmount === 'number' ? typedAmount : 0 };

  function reviewTypedAmount(): void {
    setSellsAll(false);
    steps.goToNextStep();
  }

  function reviewWholeHolding(): void {
    setSellsAll(true);
    steps.goToStep(1);
  }

  function showReceipt(trade: GoldTrade): void {
    const params = { id: trade.id };
    form.clearDraft();
    storeResponse(queryClient, goldRoutes.getGoldTrade, { params }, trade);
    replaceScreen('GoldReceipt', params);
  }

  const stepPills = (
    <StepPills labels={[t('common:amount'), t('form.review')]} currentIndex={steps.stepIndex} />
  );
  if (steps.isLastStep) {
    return (
      <GoldTradeReview
        order={sellsAll ? { side, sellAll: true } : typedOrder}
        holding={holding}
        estimatedPrice={getPricePerGram(side, prices)}
        stepPills={stepPills}
        onBack={steps.goToPreviousStep}
        onTraded={showReceipt}
      />
    );
  }
  return (
    <Screen
      title={t(`${side}.title`)}
      footer={
        <Row>
          {side === 'sell' && !isHoldingEmpty(holding) && (
            <Button
              label={t('form.sellAll')}
              variant="outline"
              fills
              needsConnection
              onPress={reviewWholeHolding}
            />
          )}
          <Button label={t('common:continue')} fills needsConnection onPress={reviewTypedAmount} />
        </Row>
      }
    >
      {stepPills}
      <Card>
        <FormAmountField
          control={form.control}
          name="idr"
          label={t('common:amount')}
          hint={
            side === 'sell'
              ? t('form.holdingHint', { grams: holding.grams, value: holding.value })
              : account && t('money:balanceHint', { balance: account.balance })
          }
          presets={PRESET_AMOUNTS.map((value) => ({ value, label: formatCompactNumber(value) }))}
          isLarge
        />
      </Card>
      <EstimateCard trade={priceGoldOrder(typedOrder, prices, holding)} />
      {side === 'buy' && <Notice message={t('disclosure')} />}
    </Screen>
  );
}
