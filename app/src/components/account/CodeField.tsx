import { CODE_LENGTH, CODE_LIFETIME_MS } from '@bekal/core/auth/limits';
import { MINUTE_MS } from '@bekal/core/dates/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Intro } from '@/components/ui/Intro';
import { TextField } from '@/components/ui/TextField';

export function CodeIntro({ sentTo }: { sentTo: string }): ReactNode {
  const { t } = useTranslation('auth');
  const figures = { sentTo, digitCount: CODE_LENGTH, minuteCount: CODE_LIFETIME_MS / MINUTE_MS };
  return <Intro heading={t('code.heading')} message={t('code.message', figures)} />;
}

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  errorMessage?: string;
}

export function CodeField({ value, onChange, errorMessage }: CodeFieldProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('code.field')}
      value={value}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      errorMessage={errorMessage}
      isLarge
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      placeholder="000000"
    />
  );
}
