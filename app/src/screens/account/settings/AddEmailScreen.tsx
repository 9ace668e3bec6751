import { authRoutes } from '@bekal/core/auth/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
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
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useSchemaForm(authRoutes.requestEmailCode.body, {
    defaultValues: { email: '' },
  });
  const codeRequest = useApiAction(authRoutes.requestEmailCode, {
    onSuccess: (response) =>
      sentTo ? showConfirmation(t('auth:code.resent')) : setSentTo(response.sentTo),
  });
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
        onBack={() => setSentTo(null)}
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
      />
    </Screen>
  );
}
