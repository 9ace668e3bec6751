import { HOUR_MS } from '@bekal/core/dates/calendar';
import { PIN_RESET_BLOCK_DURATION_MS } from '@bekal/core/pin/limits';
import { pinRoutes } from '@bekal/core/pin/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField, CodeIntro } from '@/components/account/CodeField';
import { useCodeRequest } from '@/components/account/use-code-request';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { NewPinPad } from '@/components/money/NewPinPad';
import { Button, TextLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useFormSteps } from '@/hooks/use-form-steps';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { goBack } from '@/navigation/actions';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/services/toast';

const proofSchema = pinRoutes.resetPin.body.omit({ newPinHash: true });

interface ResetFormProps {
  sentTo: string;
  pinSalt: string;
  onResend: () => void;
}

function ResetForm({ sentTo, pinSalt, onResend }: ResetFormProps): ReactNode {
  const { api, queryClient } = useServices();
  const { t } = useTranslation(['money', 'auth', 'verification', 'common']);
  const form = useSchemaForm(proofSchema, { defaultValues: { code: '', idNumber: '' } });
  const code = useController({ control: form.control, name: 'code' });
  const { stepName, goToNextStep, goToPreviousStep, showServerError } = useFormSteps(form, [
    { name: 'proof', fields: ['code', 'idNumber'] },
    { name: 'newPin', fields: [] },
  ]);

  async function resetPin(newPinHash: string): Promise<void> {
    await api.callRoute(pinRoutes.resetPin, { body: { ...form.getValues(), newPinHash } });
    void queryClient.invalidateQueries();
    showConfirmation(t('reset.done'));
    goBack();
  }

  if (stepName === 'newPin') {
    return (
      <Screen title={t('reset.title')} onBack={goToPreviousStep}>
        <NewPinPad
          pinSalt={pinSalt}
          onSubmit={(newPinHash) => resetPin(newPinHash).catch(showServerError)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('reset.title')}
      footer={<Button label={t('common:continue')} onPress={goToNextStep} />}
    >
      <CodeIntro sentTo={sentTo} />
      <CodeField
        value={code.field.value}
        onChange={code.field.onChange}
        errorMessage={code.fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="idNumber"
        label={t('verification:identity.idNumber')}
        inputMode="numeric"
        autoComplete="off"
      />
      <TextLink label={t('auth:code.resend')} onPress={onResend} />
    </Screen>
  );
}

export function PinResetScreen(): ReactNode {
  const { t } = useTranslation('money');
  const query = useProfile();
  const { sentTo, ...codeRequest } = useCodeRequest(pinRoutes.requestPinResetCode);
  const requestCode = (): void => codeRequest.run({});

  if (sentTo && query.data)
    return <ResetForm sentTo={sentTo} pinSalt={query.data.pinSalt} onResend={requestCode} />;
  return (
    <Screen
      title={t('reset.title')}
      query={query}
      footer={
        <Button
          label={t('reset.sendCode')}
          needsConnection
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <EmptyState icon="key" title={t('reset.heading')} message={t('reset.message')} />
      <Notice
        tone="waiting"
        message={t('reset.warning', { hourCount: PIN_RESET_BLOCK_DURATION_MS / HOUR_MS })}
      />
    </Screen>
  );
}
