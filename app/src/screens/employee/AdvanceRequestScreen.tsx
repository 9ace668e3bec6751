import { employmentRoutes } from '@bekal/core/employment/routes';
import { checkAdvanceAmount, quoteAdvance } from '@bekal/core/employment/rules';
import type { AdvanceDetail } from '@bekal/core/employment/schemas';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AdvanceFigures } from '@/components/employment/AdvanceFigures';
import { AdvanceResult } from '@/components/employment/AdvanceResult';
import { useEmploymentOverview } from '@/components/employment/use-employment-overview';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ChoiceOption } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';

const DRAFT_KEY = 'advance-request';
const SUGGESTED_AMOUNTS = [500_000, 1_000_000];

interface RequestFormProps {
  businessName: string;
  availableAmount: Rupiah;
  onRequested: (advance: AdvanceDetail) => void;
}

function useAmountPresets(availableAmount: Rupiah): ChoiceOption<Rupiah>[] | undefined {
  const { t } = useTranslation('advances');
  const { formatCompactNumber } = useFormat();
  if (availableAmount === 0) return undefined;
  const smallerAmounts = SUGGESTED_AMOUNTS.filter((value) => value < availableAmount);
  return [
    ...smallerAmounts.map((value) => ({ value, label: formatCompactNumber(value) })),
    { value: availableAmount, label: t('request.maximum') },
  ];
}

function RequestForm({ businessName, availableAmount, onRequested }: RequestFormProps): ReactNode {
  const { t } = useTranslation(['advances', 'common']);
  const presets = useAmountPresets(availableAmount);
  const { control, handleSubmit } = useSchemaForm(employmentRoutes.requestAdvance.body, {
    defaultValues: { note: '' },
    draftKey: DRAFT_KEY,
    validatesWhileTyping: true,
    checkRules: ({ amount }) => [
      typeof amount === 'number' ? checkAdvanceAmount(amount, availableAmount) : null,
    ],
  });
  const requestAdvance = useMoneyAction(employmentRoutes.requestAdvance, {
    target: { type: 'advance', id: null },
    draftKey: DRAFT_KEY,
    onSuccess: onRequested,
  });
  const amount = useWatch({ control, name: 'amount' });
  const isAmountValid = typeof amount === 'number' && !checkAdvanceAmount(amount, availableAmount);
  const submit = handleSubmit((body) =>
    requestAdvance({ body }, t('request.summary', quoteAdvance(body.amount))),
  );
  return (
    <Screen
      title={t('request.title')}
      footer={<Button label={t('request.submit')} needsConnection onPress={() => void submit()} />}
    >
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          label={t('common:amount')}
          hint={t('request.available', { availableAmount, unitAmount: FUNDING_UNIT })}
          presets={presets}
          isLarge
        />
        <FormTextField
          control={control}
          name="note"
          label={t('request.note')}
          placeholder={t('request.notePlaceholder')}
        />
      </Card>
      {isAmountValid && <AdvanceFigures quote={quoteAdvance(amount)} viewer="employee" />}
      <Notice tone="info" message={t('request.explanation', { businessName })} />
    </Screen>
  );
}

export function AdvanceRequestScreen(): ReactNode {
  const { t } = useTranslation('advances');
  const { formatRefusal } = useFormat();
  const [advance, setAdvance] = useState<AdvanceDetail | null>(null);
  const query = useEmploymentOverview();
  if (advance) {
    const openAdvance = (): void => replaceScreen('Advance', { id: advance.id });
    return <AdvanceResult advance={advance} viewer="employee" onContinue={openAdvance} />;
  }
  if (query.data?.employment)
    return <RequestForm {...query.data.employment} onRequested={setAdvance} />;
  return (
    <Screen title={t('request.title')} query={query}>
      <Notice tone="info" message={formatRefusal({ code: 'employment_required' })} />
    </Screen>
  );
}
