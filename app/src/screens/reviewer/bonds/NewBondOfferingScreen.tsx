import { BOND_TYPES, BOND_UNIT } from '@bekal/core/bonds/limits';
import { bondRoutes } from '@bekal/core/bonds/routes';
import { checkClosingDate } from '@bekal/core/bonds/rules';
import { bondOfferingInputSchema } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTenorFormat } from '@/components/bonds/use-tenor-format';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormChips } from '@/components/form/FormChips';
import { FormDateField } from '@/components/form/FormDateField';
import { FormPercentField } from '@/components/form/FormPercentField';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';
import { getServerToday } from '@/store/connection';

const TENOR_OPTIONS_MONTHS = [12, 24, 36, 48, 60, 72];

export function NewBondOfferingScreen(): ReactNode {
  const { t } = useTranslation('bonds');
  const formatTenor = useTenorFormat();
  const today = getServerToday();
  const form = useSchemaForm(bondOfferingInputSchema, {
    defaultValues: { type: 'retail', series: '', tenorMonths: 36, minOrder: BOND_UNIT },
    draftKey: 'bond-offering',
    checkRules: ({ closes }) => [closes ? checkClosingDate(closes, today) : null],
  });
  const { control } = form;
  const opens = useWatch({ control, name: 'opens' });
  const publication = useApiAction(bondRoutes.publishBondOffering, {
    onSuccess({ id }) {
      form.clearDraft();
      showConfirmation(t('operations.published'));
      replaceScreen('BondOfferingReview', { id });
    },
    onError: form.showServerError,
  });
  const submit = form.handleSubmit((body) => publication.run({ body }));
  return (
    <Screen
      title={t('operations.create')}
      footer={
        <Button
          label={t('operations.publish')}
          needsConnection
          isLoading={publication.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="series"
          label={t('operations.series')}
          hint={t('operations.seriesHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormChips
          control={control}
          name="type"
          label={t('terms.type')}
          layout="wrap"
          options={BOND_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
        <FormPercentField control={control} name="coupon" label={t('terms.couponBeforeTax')} />
        <FormChips
          control={control}
          name="tenorMonths"
          label={t('terms.tenor')}
          layout="wrap"
          options={TENOR_OPTIONS_MONTHS.map((value) => ({ value, label: formatTenor(value) }))}
        />
      </Card>
      <Card>
        <FormDateField control={control} name="opens" label={t('terms.opens')} minDate={today} />
        <FormDateField
          control={control}
          name="closes"
          label={t('terms.closes')}
          minDate={opens > today ? opens : today}
        />
        <FormAmountField
          control={control}
          name="minOrder"
          label={t('terms.minOrder')}
          hint={t('operations.minOrderHint')}
        />
        <FormAmountField control={control} name="maxOrder" label={t('terms.maxOrder')} />
      </Card>
      <Notice message={t('operations.finalTerms')} />
    </Screen>
  );
}
