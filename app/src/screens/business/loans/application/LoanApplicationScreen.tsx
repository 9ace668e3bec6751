import { INVOICE_FIELDS, TERM_FIELDS, type ApplicationInput } from '@bekal/core/loans/inputs';
import { MAX_INVOICE_ADVANCE_RATE } from '@bekal/core/loans/limits';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { renewUsedRequestId } from '@/components/form/request-id';
import { Screen } from '@/components/layout/Screen';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { Button } from '@/components/ui/Button';
import { ChoiceCards } from '@/components/ui/ChoiceCards';
import { StepPills } from '@/components/ui/StepPills';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { replaceScreen } from '@/navigation/actions';
import { clearApplication } from '@/services/loan-application';
import { showConfirmation } from '@/services/toast';
import { DocumentsStep } from './DocumentsStep';
import { InvoiceStep } from './InvoiceStep';
import { LoanStep } from './LoanStep';
import { ReviewStep } from './ReviewStep';
import { useApplicationForm, type StepProps } from './use-application-form';

type ApplicationStep = FormStep<ApplicationInput, 'invoice' | 'loan' | 'documents' | 'review'>;

const CASH_STEPS: ApplicationStep[] = [
  { name: 'loan', fields: ['amount', 'tenor', 'purpose', ...TERM_FIELDS] },
  { name: 'documents', fields: ['docs'] },
  { name: 'review', fields: [] },
];
const STEPS_BY_PRODUCT: Record<ApplicationInput['product'], ApplicationStep[]> = {
  cash: CASH_STEPS,
  invoice: [{ name: 'invoice', fields: [...INVOICE_FIELDS] }, ...CASH_STEPS],
};

function ProductChoice({ form: { control, clearErrors } }: StepProps): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans']);
  const { field } = useController({ control, name: 'product' });
  return (
    <ChoiceCards
      label={t('loans:product')}
      options={(['cash', 'invoice'] as const).map((value) => ({
        ...PRODUCT_APPEARANCE[value],
        value,
        label: t(`loans:products.${value}`),
        description: t(`application.products.${value}`, { maxRate: MAX_INVOICE_ADVANCE_RATE }),
      }))}
      value={field.value}
      onChange={(product) => {
        clearErrors();
        field.onChange(product);
      }}
    />
  );
}

interface SubmitButtonProps extends StepProps {
  onInvalid: (errors: object) => void;
  onError: (error: Error) => void;
}

function SubmitButton({ form, onInvalid, onError }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation('borrowing');
  const submission = useApiAction(loanRoutes.applyForLoan, {
    onError(error) {
      renewUsedRequestId(error, form.setValue);
      onError(error);
    },
    onSuccess({ id }) {
      clearApplication();
      showConfirmation(t('application.submitted'));
      replaceScreen('Loan', { id });
    },
  });
  const submit = form.handleSubmit((body) => submission.run({ body }), onInvalid);
  return (
    <Button
      label={t('application.submit')}
      needsConnection
      isLoading={submission.isPending}
      onPress={() => void submit()}
    />
  );
}

export function LoanApplicationScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const form = useApplicationForm();
  const steps = STEPS_BY_PRODUCT[useWatch({ control: form.control, name: 'product' })];
  const {
    stepName,
    stepIndex,
    isLastStep,
    goToStep,
    goToNextStep,
    goToPreviousStep,
    showServerError,
  } = useFormSteps(form, steps);

  function goToInvalidStep(errors: object): void {
    goToStep(
      Math.max(
        0,
        steps.findIndex(({ fields }) => fields.some((field) => field in errors)),
      ),
    );
  }

  const footer = isLastStep ? (
    <SubmitButton form={form} onInvalid={goToInvalidStep} onError={showServerError} />
  ) : (
    <Button label={t('common:continue')} onPress={goToNextStep} />
  );
  return (
    <Screen
      title={t('application.title')}
      onBack={goToPreviousStep}
      contentKey={stepIndex}
      footer={footer}
    >
      <StepPills
        labels={steps.map(({ name }) => t(`application.steps.${name}`))}
        currentIndex={stepIndex}
      />
      {stepIndex === 0 && <ProductChoice form={form} />}
      {stepName === 'invoice' && <InvoiceStep form={form} />}
      {stepName === 'loan' && <LoanStep form={form} />}
      {stepName === 'documents' && <DocumentsStep form={form} />}
      {stepName === 'review' && <ReviewStep form={form} onEdit={() => goToStep(0)} />}
    </Screen>
  );
}
