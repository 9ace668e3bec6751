import { authRoutes } from '@bekal/core/auth/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { useCodeRequest } from '@/components/account/use-code-request';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { goBack } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function AddEmailScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { control, handleSubmit, showServerError } = useSchemaForm(
    authRoutes.requestEmailCode.body,
    {
      defaultValues: { email: '' },
    },
  );
  const codeRequest = useCodeRequest(authRoutes.requestEmailCode, { onError: showServerError });
  const { sentTo } = codeRequest;
  const confirmation = useApiAction(authRoutes.addEmail, {
    onError: null,
    onSuccess() {
      showConfirmation(t('addEmail.added'));
      goBack();
    },
  });
  const requestCode = (): void => void handleSubmit((body) => codeRequest.run({ body }))();

  if (sentTo) {
    return (
      <CodeEntryScreen
        title={t('addEmail.title')}
        sentTo={sentTo}
        submission={confirmation}
        onSubmit={(code) => confirmation.run({ body: { email: sentTo, code } })}
        onResend={requestCode}
        onBack={codeRequest.clearRecipient}
      />
    );
  }
  return (
    <Screen
      title={t('addEmail.title')}
      footer={
        <Button
          label={t('auth:signIn.sendCode')}
          needsConnection
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <Intro heading={t('addEmail.heading')} message={t('addEmail.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('details.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
    </Screen>
  );
}
