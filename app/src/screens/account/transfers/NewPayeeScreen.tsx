import { bankAccountSchema } from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import type { Payee } from '@bekal/core/transfers/schemas';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { BeneficiaryHeader } from '@/components/transfers/BeneficiaryHeader';
import { FormBankField } from '@/components/transfers/FormBankField';
import { SendSteps } from '@/components/transfers/SendSteps';
import { saveTermsDraft } from '@/components/transfers/transfer-draft';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Reveal } from '@/components/ui/Reveal';
import { Checkbox } from '@/components/ui/Toggles';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

export function NewPayeeScreen({ params }: ScreenProps<'NewPayee'>): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const form = useSchemaForm(bankAccountSchema, {
    defaultValues: { bankCode: '', accountNo: '' },
    draftKey: 'new-payee',
  });
  const [foundPayee, setFoundPayee] = useState<Payee>();
  const lookup = useApiAction(transferRoutes.lookUpPayee, {
    onSuccess: setFoundPayee,
    onError: form.showServerError,
  });
  const update = useApiAction(transferRoutes.updatePayee, {
    onSuccess({ id }) {
      form.clearDraft();
      saveTermsDraft(id, {});
      openScreen('SendToPayee', { id, mode: params?.mode ?? 'full' });
    },
  });
  const submitLookup = form.handleSubmit((body) => {
    Keyboard.dismiss();
    lookup.run({ body });
  });

  // A name is shown only while the fields still hold the account that it belongs to.
  const account = bankAccountSchema.safeParse(useWatch({ control: form.control })).data;
  const isCurrent =
    foundPayee?.bankCode === account?.bankCode && foundPayee?.accountNo === account?.accountNo;
  const payee = isCurrent ? foundPayee : undefined;

  const footer = payee ? (
    <Button
      label={t('common:continue')}
      needsConnection
      isLoading={update.isPending}
      onPress={() => update.run({ params: { id: payee.id }, body: { isSaved: payee.isSaved } })}
    />
  ) : (
    <Button
      label={t('newPayee.check')}
      needsConnection
      isLoading={lookup.isPending}
      onPress={() => void submitLookup()}
    />
  );
  return (
    <Screen title={t('newPayee.title')} footer={footer}>
      <SendSteps current="payee" />
      <FormBankField control={form.control} />
      <FormTextField
        control={form.control}
        name="accountNo"
        label={t('fields.accountNo')}
        hint={payee ? undefined : t('newPayee.hint')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => void submitLookup()}
      />
      {payee && (
        <Reveal>
          <Card>
            <BeneficiaryHeader
              beneficiary={payee}
              accessory={<Pill label={t('payees.confirmed')} tone="good" />}
            />
            <Notice message={t('newPayee.verifyName')} />
            <Checkbox
              label={t('payees.save')}
              isChecked={payee.isSaved}
              onChange={(isSaved) => setFoundPayee({ ...payee, isSaved })}
            />
          </Card>
        </Reveal>
      )}
    </Screen>
  );
}
