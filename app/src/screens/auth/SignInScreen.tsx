import { CODE_LENGTH } from '@bekal/core/auth/limits';
import { authRoutes, type RecipientInput } from '@bekal/core/auth/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/account/CodeField';
import { Screen } from '@/components/layout/Screen';
import { Button, TextLink } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { TextField } from '@/components/ui/TextField';
import { useApiAction } from '@/hooks/use-api-action';
import { describeError } from '@/i18n/errors';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/services/toast';

function parseRecipient(text: string): RecipientInput {
  return /[@a-z]/i.test(text) ? { email: text } : { phone: text };
}

function CodeStep({ sentTo, onBack }: { sentTo: string; onBack: () => void }): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const recipient = parseRecipient(sentTo);
  const resend = useApiAction(authRoutes.requestSignInCode, {
    onSuccess: () => showConfirmation(t('code.resent')),
  });
  const verification = useApiAction(authRoutes.verifySignInCode, {
    onSuccess: ({ user, ...tokens }) => session.signIn(tokens, user),
    onError: null,
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code)
      verification.run({ body: { ...recipient, code: nextCode } });
  }

  const footer = (
    <Button
      label={t('common:continue')}
      needsConnection
      isLoading={verification.isPending}
      onPress={() => verification.run({ body: { ...recipient, code } })}
    />
  );
  return (
    <Screen title={t('signIn.title')} onBack={onBack} footer={footer}>
      <Intro heading={t('code.heading')} message={t('code.message', { sentTo })} />
      <CodeField
        value={code}
        onChange={changeCode}
        errorMessage={verification.error ? describeError(verification.error) : undefined}
      />
      <TextLink label={t('code.resend')} onPress={() => resend.run({ body: recipient })} />
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const [recipientText, setRecipientText] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const codeRequest = useApiAction(authRoutes.requestSignInCode, {
    onSuccess: (response) => setSentTo(response.sentTo),
    onError: null,
  });
  if (sentTo) return <CodeStep sentTo={sentTo} onBack={() => setSentTo(null)} />;

  const requestCode = (): void => codeRequest.run({ body: parseRecipient(recipientText) });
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
