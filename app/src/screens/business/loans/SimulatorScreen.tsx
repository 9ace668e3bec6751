import { simulationInputSchema } from '@bekal/core/loans/inputs';
import { resolveTerms, simulateLoan } from '@bekal/core/loans/simulation';
import { validateInput } from '@bekal/core/refusals/schema-issues';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Screen } from '@/components/layout/Screen';
import { FormTenorField } from '@/components/loans/FormTenorField';
import { FeeBreakdown, InstallmentHero } from '@/components/loans/SimulationFigures';
import { TermsFields } from '@/components/loans/TermsFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { startApplication } from '@/services/loan-application';

const DEFAULT_REQUEST = { product: 'cash', amount: 10_000_000, tenor: 12 } as const;

export function SimulatorScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const [isAdjustingTerms, setIsAdjustingTerms] = useState(false);
  const { control, getValues, reset, handleSubmit } = useSchemaForm(simulationInputSchema, {
    defaultValues: DEFAULT_REQUEST,
    validatesWhileTyping: true,
  });
  const request = validateInput(simulationInputSchema, useWatch({ control }));
  const simulation = request.isValid
    ? simulateLoan({ ...request.value, ...resolveTerms(request.value) })
    : null;
  const apply = handleSubmit((values) => startApplication({ ...values, product: 'cash' }));

  function toggleTerms(): void {
    const { product, amount, tenor } = getValues();
    reset({
      product,
      amount,
      tenor,
      ...(!isAdjustingTerms && resolveTerms(request.isValid ? request.value : DEFAULT_REQUEST)),
    });
    setIsAdjustingTerms(!isAdjustingTerms);
  }

  return (
    <Screen
      title={t('simulator.title')}
      footer={
        <Button
          label={t('simulator.apply')}
          isDisabled={!simulation}
          onPress={() => void apply()}
        />
      }
    >
      <Card>
        <FormAmountField control={control} name="amount" label={t('common:amount')} isLarge />
        <FormTenorField control={control} name="tenor" label={t('loans:tenor')} />
      </Card>
      {simulation && <InstallmentHero simulation={simulation} />}
      <Card>
        <Section
          title={t('simulator.received')}
          action={{
            label: t(isAdjustingTerms ? 'simulator.resetTerms' : 'simulator.adjustTerms'),
            onPress: toggleTerms,
          }}
        />
        {isAdjustingTerms && <TermsFields control={control} />}
        {simulation && <FeeBreakdown simulation={simulation} />}
      </Card>
    </Screen>
  );
}
