import type { Rupiah } from '@bekal/core/money/rupiah';
import {
  transferTermsSchema,
  type TransferTerms,
  type TransferTermsInput,
} from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { checkScheduledTime } from '@bekal/core/transfers/rules';
import type { Transfer } from '@bekal/core/transfers/schemas';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/use-account';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { getServerNow } from '@/store/connection';
import { getDefaultScheduledAt } from './schedule-defaults';
import { ScheduleFields, type TermsForm } from './ScheduleFields';
import { SendSteps } from './SendSteps';
import { TransferAmountField } from './TransferAmountField';
import { DuplicateWarning, ReviewNotices, ReviewRows } from './TransferReview';

/**
 * - `quick` starts on a review that also takes the amount, which saves a step for a known payee.
 * - `full` takes the amount, note and timing, then shows the review.
 * - `later` is `full` with tomorrow as the default date.
 */
export type FormMode = 'quick' | 'full' | 'later';

interface TransferFormProps {
  payeeId: string;
  payeeHeader: ReactNode;
  draftKey: string;
  mode: FormMode;
  /** The scheduled transfer whose terms are being replaced. */
  editedTransfer?: Transfer;
  isSubmitDisabled?: boolean;
  onSubmit: (terms: TransferTerms) => void;
}

interface StepProps {
  form: TermsForm;
  terms: TransferTermsInput;
  balance: Rupiah;
  payeeHeader: ReactNode;
  payeeTransfers: Transfer[];
}

type Steps = FormStep<TransferTermsInput, 'details' | 'review' | 'single'>[];

const TWO_STEPS: Steps = [
  { name: 'details', fields: ['amount', 'note', 'scheduledAt', 'endDate'] },
  { name: 'review', fields: [] },
];
const SINGLE_STEP: Steps = [{ name: 'single', fields: ['amount'] }];

function DetailsStep({ canSendNow, ...props }: StepProps & { canSendNow: boolean }): ReactNode {
  const { t } = useTranslation('transfers');
  const { form, terms, balance, payeeHeader } = props;
  return (
    <>
      <Card>
        {payeeHeader}
        <Divider />
        <TransferAmountField {...props} />
        {isBalanceShort(props) && <BalanceAfter balance={balance} amount={terms.amount} />}
        <FormTextField
          control={form.control}
          name="note"
          label={t('fields.note')}
          placeholder={t('notePlaceholder')}
        />
      </Card>
      <ScheduleFields form={form} canSendNow={canSendNow} />
    </>
  );
}

function ReviewStep({
  amountControl,
  ...props
}: StepProps & { amountControl?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  return (
    <>
      <Card>
        {props.payeeHeader}
        <Divider />
        {amountControl ?? (
          <DetailRow label={t('amount')} value={formatRupiah(props.terms.amount)} />
        )}
        <ReviewRows {...props} />
      </Card>
      <ReviewNotices {...props} />
    </>
  );
}

function SingleStep({
  onShowDetails,
  ...props
}: StepProps & { onShowDetails: () => void }): ReactNode {
  const { t } = useTranslation('transfers');
  return (
    <>
      <ReviewStep {...props} amountControl={<TransferAmountField {...props} />} />
      <RowCard>
        <ListRow
          icon="calendar"
          tone="purple"
          title={t('review.moreOptions.title')}
          subtitle={t('review.moreOptions.message')}
          onPress={onShowDetails}
        />
      </RowCard>
    </>
  );
}

function isBalanceShort({ terms, balance }: StepProps): boolean {
  return !terms.scheduledAt && terms.amount > balance;
}

function useStepProps(
  { payeeId, payeeHeader, draftKey, mode, editedTransfer }: TransferFormProps,
  balance: Rupiah,
): StepProps {
  const form = useSchemaForm(transferTermsSchema, {
    defaultValues: {
      amount: editedTransfer?.amount,
      note: editedTransfer?.note ?? '',
      scheduledAt:
        editedTransfer?.scheduledAt ?? (mode === 'later' ? getDefaultScheduledAt() : undefined),
      recurrence: editedTransfer?.recurrence ?? 'none',
      endDate: editedTransfer?.endDate ?? undefined,
    },
    draftKey,
    checkRules: ({ scheduledAt }) => [checkScheduledTime(scheduledAt, getServerNow())],
  });
  const { amount, ...values } = useWatch({ control: form.control });
  const { items } = usePagedQuery(
    transferRoutes.listTransfers,
    { query: { payeeId } },
    { savesOffline: false },
  );
  return {
    form,
    terms: { ...values, amount: typeof amount === 'number' ? amount : 0 },
    balance,
    payeeHeader,
    payeeTransfers: items.filter(({ id }) => id !== editedTransfer?.id),
  };
}

function chooseSubmitLabel(
  terms: TransferTermsInput,
  isEdit: boolean,
): 'save' | 'schedule' | 'sendAmount' | 'send' {
  if (isEdit) return 'save';
  if (terms.scheduledAt) return 'schedule';
  return terms.amount > 0 ? 'sendAmount' : 'send';
}

/** Takes and reviews the amount, note and timing of a new or a scheduled transfer. */
export function TransferForm(props: TransferFormProps): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const accountQuery = useAccount();
  const stepProps = useStepProps(props, accountQuery.data?.balance ?? 0);
  const { form, terms } = stepProps;
  const [isSingleStep, setIsSingleStep] = useState(props.mode === 'quick');
  const { stepName, isLastStep, goToStep, goToNextStep, goToPreviousStep } = useFormSteps(
    form,
    isSingleStep ? SINGLE_STEP : TWO_STEPS,
  );
  const isEdit = props.editedTransfer !== undefined;

  const submit = form.handleSubmit(props.onSubmit, (errors) => {
    if (!errors.amount) setIsSingleStep(false);
    goToStep(0);
  });
  const footer = isLastStep ? (
    <>
      <DuplicateWarning {...stepProps} />
      <Button
        label={t(`submit.${chooseSubmitLabel(terms, isEdit)}`, { amount: terms.amount })}
        needsConnection
        isDisabled={props.isSubmitDisabled || isBalanceShort(stepProps)}
        onPress={() => void submit()}
      />
    </>
  ) : (
    <Button label={t('common:continue')} onPress={goToNextStep} />
  );

  const formTitle = isEdit ? t('edit.title') : t('send.title');
  return (
    <Screen
      title={stepName === 'review' ? t('review.title') : formTitle}
      query={accountQuery}
      onBack={goToPreviousStep}
      contentKey={stepName}
      footer={footer}
    >
      {stepName !== 'single' && !isEdit && <SendSteps current={stepName} />}
      {stepName === 'details' && <DetailsStep {...stepProps} canSendNow={!isEdit} />}
      {stepName === 'review' && <ReviewStep {...stepProps} />}
      {stepName === 'single' && (
        <SingleStep {...stepProps} onShowDetails={() => setIsSingleStep(false)} />
      )}
    </Screen>
  );
}
