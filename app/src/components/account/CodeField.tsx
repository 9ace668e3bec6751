import { CODE_LENGTH } from '@bekal/core/auth/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';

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
