import { simulationInputSchema, type SimulationInput } from '@bekal/core/loans/inputs';
import {
  LOAN_PRODUCTS,
  MAX_INVOICE_ADVANCE_RATE,
  SALARY_ADVANCE_TENOR,
  type LoanProduct,
} from '@bekal/core/loans/limits';
import { getMinInvoiceValue } from '@bekal/core/loans/rules';
import { resolveTerms, simulateLoan, type LoanSimulation } from '@bekal/core/loans/simulation';
import { validateInput } from '@bekal/core/refusals/schema-issues';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Screen } from '@/components/layout/Screen';
import { FormTenorField } from '@/components/loans/FormTenorField';
import { PlannedSchedule } from '@/components/loans/PlannedSchedule';
import { FeeBreakdown, InstallmentHero } from '@/components/loans/SimulationFigures';
import { TermsFields } from '@/components/loans/TermsFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { openScreen } from '@/navigation/actions';
import { startApplication } from '@/services/loan-application';

const DEFAULT_REQUESTS: Record<LoanProduct, SimulationInput> = {
  cash: { product: 'cash', amount: 10_000_000, tenor: 12 },
  invoice: { product: 'invoice', amount: 40_000_000, tenor: 3 },
  salary: { product: 'salary', amount: 2_000_000, tenor: SALARY_ADVANCE_TENOR },
};

/** One field can invalidate another, as a fee does the amount, and a change validates only its own field. */
function useFullRevalidation({ control, trigger }: SchemaForm<SimulationInput>): void {
  const serializedValues = JSON.stringify(useWatch({ control }));
  useEffect(() => void trigger(), [serializedValues, trigger]);
}

interface ReceivedCardProps {
  form: SchemaForm<SimulationInput>;
  simulation: LoanSimulation | null;
}

function ReceivedCard({
  form: { control, getValues, reset },
  simulation,
}: ReceivedCardProps): ReactNode {
  const { t } = useTranslation('borrowing');
  const isAdjustingTerms = useWatch({ control }).annualRate !== undefined;
  if (!simulation && !isAdjustingTerms) return null;

  function toggleTerms(): void {
    const { product, amount, tenor } = getValues();
    reset({ product, amount, tenor, ...(!isAdjustingTerms && resolveTerms({ product, amount })) });
  }

  return (
    <Card>
      <Section
        title={t(
          getValues('product') === 'salary' ? 'simulator.employeeReceives' : 'simulator.received',
        )}
        action={{
          label: t(isAdjustingTerms ? 'simulator.resetTerms' : 'simulator.adjustTerms'),
          onPress: toggleTerms,
        }}
      />
      {isAdjustingTerms && <TermsFields control={control} />}
      {isAdjustingTerms && simulation && <Divider />}
      {simulation && <FeeBreakdown simulation={simulation} />}
    </Card>
  );
}

function ResultHero({ simulation }: { simulation: LoanSimulation | null }): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans']);
  if (simulation) return <InstallmentHero simulation={simulation} />;
  return (
    <Hero label={t('loans:figures.installment')} amount="Rp –">
      <Text variant="caption" color="heroLabel">
        {t('simulator.invalid')}
      </Text>
    </Hero>
  );
}

/** Calculates on the device, so it also works offline. */
export function SimulatorScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const form = useSchemaForm(simulationInputSchema, {
    defaultValues: DEFAULT_REQUESTS.cash,
    draftKey: 'loanSimulation',
    validatesWhileTyping: true,
  });
  const { control } = form;
  const values = useWatch({ control });
  const request = validateInput(simulationInputSchema, values);
  const simulation = request.isValid
    ? simulateLoan({ ...request.value, ...resolveTerms(request.value) })
    : null;
  const isSalary = values.product === 'salary';
  useFullRevalidation(form);
  const apply = form.handleSubmit(({ product, ...figures }) =>
    product === 'salary' ? openScreen('Employees') : startApplication({ product, ...figures }),
  );

  return (
    <Screen
      title={t('simulator.title')}
      footer={
        <Button
          label={t(isSalary ? 'simulator.openEmployees' : 'simulator.apply')}
          isDisabled={!simulation}
          onPress={() => void apply()}
        />
      }
    >
      <Chips<LoanProduct>
        label={t('loans:product')}
        layout="fill"
        options={LOAN_PRODUCTS.map((value) => ({
          value,
          label: t(`loans:shortProducts.${value}`),
        }))}
        value={values.product}
        onChange={(product) => product !== values.product && form.reset(DEFAULT_REQUESTS[product])}
      />
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          label={t('common:amount')}
          hint={
            values.product === 'invoice' && simulation
              ? t('simulator.invoiceHint', {
                  maxRate: MAX_INVOICE_ADVANCE_RATE,
                  invoiceValue: getMinInvoiceValue(simulation.amount),
                })
              : undefined
          }
          isLarge
        />
        {isSalary ? (
          <Notice tone="purple" message={t('simulator.salaryNote')} />
        ) : (
          <FormTenorField control={control} name="tenor" label={t('loans:tenor')} />
        )}
      </Card>
      <ResultHero simulation={simulation} />
      <ReceivedCard form={form} simulation={simulation} />
      {simulation && <PlannedSchedule schedule={simulation.schedule} />}
    </Screen>
  );
}
