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
} from '@bekal/core/gold/trades';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GoldAmountCards } from '@/components/gold/GoldAmountCards';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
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

const STEPS: FormStep<GoldOrder, 'amount' | 'review'>[] = [
  { name: 'amount', fields: ['idr'] },
  { name: 'review', fields: [] },
];

export function GoldTradeForm({ side, prices, holding }: GoldTradeFormProps): ReactNode {
  const { t } = useTranslation(['gold', 'common']);
  const { queryClient } = useServices();
  const [sellsAll, setSellsAll] = useState(false);
  const draftKey = `gold-${side}`;
  const form = useSchemaForm(goldOrderSchema, {
    defaultValues: { side },
    draftKey,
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
        draftKey={draftKey}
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
      <GoldAmountCards
        control={form.control}
        estimate={priceGoldOrder(typedOrder, prices, holding)}
        holding={holding}
      />
      {side === 'buy' && <Notice message={t('disclosure')} />}
    </Screen>
  );
}
