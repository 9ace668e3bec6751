import { authRoutes, type RecipientInput } from '@bekal/core/auth/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { useCodeRequest } from '@/components/account/use-code-request';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { TextField } from '@/components/ui/TextField';
import { useApiAction } from '@/hooks/use-api-action';
import { describeError } from '@/i18n/errors';
import { useServices } from '@/services/services';

function parseRecipient(text: string): RecipientInput {
  return /[@a-z]/i.test(text) ? { email: text } : { phone: text };
}

export function SignInScreen(): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation('auth');
  const [recipientText, setRecipientText] = useState('');
  const codeRequest = useCodeRequest(authRoutes.requestSignInCode, { onError: null });
  const verification = useApiAction(authRoutes.verifySignInCode, {
    onSuccess: ({ user, ...tokens }) => session.signIn(tokens, user),
    onError: null,
  });
  const recipient = parseRecipient(recipientText);
  const requestCode = (): void => codeRequest.run({ body: recipient });

  if (codeRequest.sentTo) {
    return (
      <CodeEntryScreen
        title={t('signIn.title')}
        sentTo={codeRequest.sentTo}
        submission={verification}
        onSubmit={(code) => verification.run({ body: { ...recipient, code } })}
        onResend={requestCode}
        onBack={codeRequest.clearRecipient}
      />
    );
  }
  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          needsConnection
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <Intro heading={t('signIn.heading')} message={t('signIn.message')} />
      <TextField
        label={t('signIn.field')}
        placeholder={t('signIn.placeholder')}
        value={recipientText}
        onChangeText={setRecipientText}
        onSubmitEditing={requestCode}
        errorMessage={codeRequest.error ? describeError(codeRequest.error) : undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        inputMode="email"
        enterKeyHint="send"
      />
    </Screen>
  );
}
