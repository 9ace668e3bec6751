import { CODE_LENGTH } from '@bekal/core/auth/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button, TextLink } from '@/components/ui/Button';
import { describeError } from '@/i18n/errors';
import { CodeField, CodeIntro } from './CodeField';

interface CodeEntryScreenProps {
  title: string;
  sentTo: string;
  /** The state of the request that `onSubmit` starts. */
  submission: { isPending: boolean; error: Error | null };
  onSubmit: (code: string) => void;
  onResend: () => void;
  onBack: () => void;
}

/** Asks for a one-time code and submits it with its last digit. */
export function CodeEntryScreen({
  title,
  sentTo,
  submission,
  onSubmit,
  onResend,
  onBack,
}: CodeEntryScreenProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string | null>(null);

  function submitCode(completeCode: string): void {
    setSubmittedCode(completeCode);
    onSubmit(completeCode);
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          needsConnection
          isLoading={submission.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeIntro sentTo={sentTo} />
      <CodeField
        value={code}
        onChange={changeCode}
        errorMessage={
          submission.error && code === submittedCode ? describeError(submission.error) : undefined
        }
      />
      <TextLink label={t('code.resend')} onPress={onResend} />
    </Screen>
  );
}
