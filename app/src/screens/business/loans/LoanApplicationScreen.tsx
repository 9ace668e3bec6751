import type { DocumentSummary } from '@bekal/core/documents/routes';
import { applicationInputSchema, type ApplicationInput } from '@bekal/core/loans/inputs';
import { loanRoutes } from '@bekal/core/loans/routes';
import { resolveTerms, simulateLoan } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { FormTenorField } from '@/components/loans/FormTenorField';
import { FeeBreakdown, InstallmentHero } from '@/components/loans/SimulationFigures';
import { StatementUploads } from '@/components/statements/StatementUploads';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { Field } from '@/components/ui/TextField';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import {
  addApplicationDocument,
  APPLICATION_DOCUMENTS_KEY,
  APPLICATION_DRAFT_KEY,
} from '@/services/loan-application';
import { showConfirmation } from '@/services/toast';
import { saveDraft, useUserData } from '@/store/user-data';

interface StepProps {
  form: SchemaForm<ApplicationInput>;
}

const STEPS: FormStep<ApplicationInput, 'loan' | 'documents' | 'review'>[] = [
  { name: 'loan', fields: ['amount', 'tenor', 'purpose'] },
  { name: 'documents', fields: ['docs'] },
  { name: 'review', fields: [] },
];

function LoanStep({ form: { control } }: StepProps): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  return (
    <>
      <Card>
        <FormAmountField control={control} name="amount" label={t('common:amount')} isLarge />
        <FormTenorField control={control} name="tenor" label={t('loans:tenor')} />
      </Card>
      <FormTextField
        control={control}
        name="purpose"
        label={t('loans:purpose')}
        hint={t('application.purposeHint')}
        placeholder={t('application.purposePlaceholder')}
        multiline
      />
    </>
  );
}

function DocumentsStep({ form: { control, getValues } }: StepProps): ReactNode {
  const { t } = useTranslation('documents');
  const { field, fieldState } = useController({ control, name: 'docs' });
  const documents =
    useUserData(
      (state) => state.drafts[APPLICATION_DOCUMENTS_KEY] as DocumentSummary[] | undefined,
    ) ?? [];

  function addDocument(document: DocumentSummary): void {
    addApplicationDocument(document);
    field.onChange([...getValues('docs'), document.id]);
  }

  return (
    <Field label={t('statement.label')} errorMessage={fieldState.error?.message}>
      <StatementUploads
        documents={documents.filter(({ id }) => field.value.includes(id))}
        onAdd={addDocument}
        onRemove={(documentId) => field.onChange(field.value.filter((id) => id !== documentId))}
      />
    </Field>
  );
}

function ReviewStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const { formatRupiah } = useFormat();
  const application = form.getValues();
  const simulation = simulateLoan({ ...application, ...resolveTerms(application) });
  return (
    <>
      <InstallmentHero simulation={simulation} />
      <Card>
        <DetailRow label={t('loans:purpose')} value={application.purpose} />
        <DetailRow
          label={t('loans:tenor')}
          value={t('common:months', { count: application.tenor })}
        />
        <DetailRow label={t('common:amount')} value={formatRupiah(application.amount)} />
        <FeeBreakdown simulation={simulation} />
      </Card>
      <Notice tone="info" message={t('application.estimate')} />
    </>
  );
}

export function LoanApplicationScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const form = useSchemaForm(applicationInputSchema, {
    defaultValues: { requestId: generateUuid(), product: 'cash', tenor: 12, purpose: '', docs: [] },
    draftKey: APPLICATION_DRAFT_KEY,
  });
  const { stepName, stepIndex, isLastStep, goToNextStep, goToPreviousStep, showServerError } =
    useFormSteps(form, STEPS);
  const submission = useApiAction(loanRoutes.applyForLoan, {
    onError: showServerError,
    onSuccess({ id }) {
      form.clearDraft();
      saveDraft(APPLICATION_DOCUMENTS_KEY, undefined);
      showConfirmation(t('application.submitted'));
      replaceScreen('Loan', { id });
    },
  });
  const submit = form.handleSubmit((body) => submission.run({ body }));

  const footer = isLastStep ? (
    <Button
      label={t('application.submit')}
      needsConnection
      isLoading={submission.isPending}
      onPress={() => void submit()}
    />
  ) : (
    <Button label={t('common:continue')} onPress={goToNextStep} />
  );
  return (
    <Screen
      title={t('application.title')}
      onBack={goToPreviousStep}
      contentKey={stepName}
      footer={footer}
    >
      <StepPills
        labels={STEPS.map(({ name }) => t(`application.steps.${name}`))}
        currentIndex={stepIndex}
      />
      {stepName === 'loan' && <LoanStep form={form} />}
      {stepName === 'documents' && <DocumentsStep form={form} />}
      {stepName === 'review' && <ReviewStep form={form} />}
    </Screen>
  );
}
