import { fundingRoutes } from '@bekal/core/funding/routes';
import { checkFundingAmount, checkRiskAcknowledgement } from '@bekal/core/funding/rules';
import type { FactSheet, Funding } from '@bekal/core/funding/schemas';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PayButton } from '@/components/account/PayButton';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormRiskCheckbox } from '@/components/funding/FormRiskCheckbox';
import { FundingProjection } from '@/components/funding/FundingProjection';
import { BusinessHeading } from '@/components/funding/LoanHeading';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StepPills } from '@/components/ui/StepPills';
import { useFormSteps } from '@/hooks/use-form-steps';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface FundingFormProps {
  listing: FactSheet;
  onFunded: (funding: Funding) => void;
}

const AMOUNT_OPTIONS = [100_000, 500_000, 1_000_000, 5_000_000];

export function FundingForm({ listing, onFunded }: FundingFormProps): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { formatCompactNumber } = useFormat();
  const { id, businessName, grade, investorYield, isFirstFunding } = listing;
  const neededAmount = listing.amount - listing.fundedAmount;
  const draftKey = `funding:${id}`;
  const form = useSchemaForm(fundingRoutes.fundLoan.body, {
    defaultValues: {},
    prefilledValues: { acknowledgesRisk: false },
    draftKey,
    checkRules: ({ amount, acknowledgesRisk }) => [
      typeof amount === 'number' ? checkFundingAmount(amount, neededAmount) : null,
      checkRiskAcknowledgement(isFirstFunding, acknowledgesRisk),
    ],
  });
  const { control } = form;
  const steps = useFormSteps(form, [
    { name: 'amount', fields: ['amount'] },
    { name: 'review', fields: ['acknowledgesRisk'] },
  ]);
  const fundLoan = useMoneyAction(fundingRoutes.fundLoan, {
    target: { type: 'funding', id },
    draftKey,
    onSuccess: onFunded,
  });
  const submit = form.handleSubmit(
    (body) =>
      fundLoan({ params: { id }, body }, t('form.summary', { businessName, amount: body.amount })),
    (errors) => errors.amount && steps.goToStep(0),
  );
  const amount = useWatch({ control, name: 'amount' });
  const isAmountValid = typeof amount === 'number' && !checkFundingAmount(amount, neededAmount);

  function renderFooter(): ReactNode {
    if (!steps.isLastStep)
      return <Button label={t('common:continue')} onPress={steps.goToNextStep} />;
    return (
      <>
        {isFirstFunding && (
          <FormRiskCheckbox control={control} name="acknowledgesRisk" label={t('form.risk')} />
        )}
        <PayButton
          label={t('form.confirm', { amount })}
          amount={amount}
          onPress={() => void submit()}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('form.title')}
      onBack={steps.goToPreviousStep}
      contentKey={steps.stepName}
      footer={renderFooter()}
    >
      <StepPills labels={[t('common:amount'), t('form.review')]} currentIndex={steps.stepIndex} />
      <Card>
        <BusinessHeading
          businessName={businessName}
          grade={grade}
          caption={t('form.caption', { investorYield, neededAmount })}
        />
        {!steps.isLastStep && (
          <FormAmountField
            control={control}
            name="amount"
            label={t('common:amount')}
            hint={t('form.amountHint', { unit: FUNDING_UNIT })}
            presets={[
              ...AMOUNT_OPTIONS.filter((value) => value < neededAmount).map((value) => ({
                value,
                label: formatCompactNumber(value),
              })),
              { value: neededAmount, label: t('form.allNeeded') },
            ]}
            isLarge
          />
        )}
      </Card>
      {(isAmountValid || steps.isLastStep) && (
        <FundingProjection listing={listing} amount={amount} showsSchedule={steps.isLastStep} />
      )}
    </Screen>
  );
}
