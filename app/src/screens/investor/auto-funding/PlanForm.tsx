import { isLessSpread } from '@bekal/core/auto-funding/allocation';
import {
  MAX_LOAN_SHARE,
  MAX_TARGET_YIELD,
  MIN_TARGET_YIELD,
} from '@bekal/core/auto-funding/limits';
import {
  autoFundingRoutes,
  type AutoPlan,
  type PlanSettings,
} from '@bekal/core/auto-funding/routes';
import { YIELD_BAND_FIELDS } from '@bekal/core/auto-funding/rules';
import { checkRiskAcknowledgement } from '@bekal/core/funding/rules';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { PayButton } from '@/components/account/PayButton';
import { FormRiskCheckbox } from '@/components/funding/FormRiskCheckbox';
import { PlanFields } from '@/components/funding/plan/PlanFields';
import { PlanPreviewSection } from '@/components/funding/plan/PlanPreviewSection';
import { PlanSettingsRows } from '@/components/funding/plan/PlanSettingsRows';
import { RankingButton } from '@/components/funding/plan/RankingButton';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { useAccount } from '@/hooks/use-account';
import { useFormSteps } from '@/hooks/use-form-steps';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface PlanFormProps {
  isFirstFunding: boolean;
  onStarted: (plan: AutoPlan) => void;
}

const DRAFT_KEY = 'auto-funding-plan';

function PlanReview({ settings }: { settings: PlanSettings }): ReactNode {
  const { t } = useTranslation('autoFunding');
  const account = useAccount().data;
  return (
    <>
      <Card>
        <PlanSettingsRows settings={settings} />
        {account && <BalanceAfter balance={account.balance} amount={settings.amount} />}
      </Card>
      {isLessSpread(settings.amount) && (
        <Notice
          tone="waiting"
          message={t('form.lessSpread', { unit: FUNDING_UNIT, share: MAX_LOAN_SHARE })}
        />
      )}
      <PlanPreviewSection settings={settings} />
      <DisclosureNotice name="notDeposit" />
    </>
  );
}

export function PlanForm({ isFirstFunding, onStarted }: PlanFormProps): ReactNode {
  const { t } = useTranslation(['autoFunding', 'funding']);
  const form = useSchemaForm(autoFundingRoutes.startPlan.body, {
    defaultValues: {
      risk: 'low',
      minYield: MIN_TARGET_YIELD,
      maxYield: MAX_TARGET_YIELD,
    },
    prefilledValues: { acknowledgesRisk: false },
    draftKey: DRAFT_KEY,
    checkRules: (values) => [checkRiskAcknowledgement(isFirstFunding, values.acknowledgesRisk)],
  });
  const steps = useFormSteps(form, [
    { name: 'settings', fields: ['amount', 'risk', ...YIELD_BAND_FIELDS] },
    { name: 'review', fields: ['acknowledgesRisk'] },
  ]);
  const startPlan = useMoneyAction(autoFundingRoutes.startPlan, {
    target: { type: 'auto_plan', id: null },
    draftKey: DRAFT_KEY,
    onSuccess: onStarted,
  });
  const submit = form.handleSubmit((body) =>
    startPlan({ body }, t('form.summary', { amount: body.amount })),
  );
  const { acknowledgesRisk, ...settings } = form.getValues();

  const reviewFooter = (
    <>
      {isFirstFunding && (
        <FormRiskCheckbox
          control={form.control}
          name="acknowledgesRisk"
          label={t('funding:form.risk')}
        />
      )}
      <PayButton label={t('form.confirm')} amount={settings.amount} onPress={() => void submit()} />
    </>
  );
  return (
    <Screen
      title={t('form.title')}
      headerAction={<RankingButton />}
      onBack={steps.goToPreviousStep}
      contentKey={steps.stepName}
      footer={
        steps.isLastStep ? (
          reviewFooter
        ) : (
          <Button label={t('form.preview')} onPress={steps.goToNextStep} />
        )
      }
    >
      <StepPills
        labels={[t('form.settings'), t('funding:form.review')]}
        currentIndex={steps.stepIndex}
      />
      {steps.isLastStep ? (
        <PlanReview settings={settings} />
      ) : (
        <PlanFields control={form.control} />
      )}
    </Screen>
  );
}
