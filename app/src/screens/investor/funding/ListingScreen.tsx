import { fundingRoutes } from '@bekal/core/funding/routes';
import type { Funding } from '@bekal/core/funding/schemas';
import { checkFundingAmount } from '@bekal/core/funding/rules';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { FormAmountField } from '@/components/form/FormAmountField';
import { ListingSummary } from '@/components/funding/ListingSummary';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Checkbox } from '@/components/ui/Toggles';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

export function ListingScreen({ params }: ScreenProps<'Listing'>): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { formatDateTime, formatRupiah } = useFormat();
  const [funding, setFunding] = useState<Funding | null>(null);
  const account = useAccount().data;
  const query = useApiQuery(fundingRoutes.getListing, { params }, { savesOffline: true });
  const listing = query.data;
  const fundLoan = useMoneyAction(fundingRoutes.fundLoan, {
    target: { type: 'funding', id: params.id },
    onSuccess: setFunding,
  });
  const { control, handleSubmit } = useSchemaForm(fundingRoutes.fundLoan.body, {
    defaultValues: { acknowledgesRisk: false },
    checkRules: (values) => [
      listing && typeof values.amount === 'number'
        ? checkFundingAmount(values.amount, listing.amount - listing.fundedAmount)
        : null,
      listing?.isFirstFunding && !values.acknowledgesRisk
        ? { code: 'risk_not_acknowledged', field: 'acknowledgesRisk' }
        : null,
    ],
  });
  const amount = useWatch({ control, name: 'amount' });
  const risk = useController({ control, name: 'acknowledgesRisk' });
  if (!listing) return <Screen title={t('form.title')} query={query} />;

  const { businessName } = listing;
  if (funding) {
    return (
      <Screen title={t('form.title')} footer={<Button label={t('common:done')} onPress={goBack} />}>
        <ResultHeader
          title={t('form.done', { businessName })}
          amount={formatRupiah(funding.amount)}
          caption={formatDateTime(funding.createdAt)}
        />
      </Screen>
    );
  }
  const submit = handleSubmit((body) =>
    fundLoan({ params, body }, t('form.summary', { businessName, amount: body.amount })),
  );
  return (
    <Screen
      title={t('form.title')}
      query={query}
      footer={
        <Button
          label={t('form.confirm')}
          needsConnection
          isDisabled={listing.status !== 'listed'}
          onPress={() => void submit()}
        />
      }
    >
      <Card>
        <ListingSummary listing={listing} />
      </Card>
      <Card>
        <FormAmountField control={control} name="amount" label={t('common:amount')} isLarge />
        {account && typeof amount === 'number' && (
          <BalanceAfter balance={account.balance} amount={amount} />
        )}
      </Card>
      {listing.isFirstFunding && (
        <Checkbox
          label={t('form.risk')}
          isChecked={risk.field.value === true}
          onChange={risk.field.onChange}
        />
      )}
      {risk.fieldState.error?.message !== undefined && (
        <Notice tone="bad" message={risk.fieldState.error.message} />
      )}
      <DisclosureNotice name="notStocks" />
    </Screen>
  );
}
