import { isGuessablePin } from '@bekal/core/pin/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { describeError } from '@/i18n/errors';
import { useServices } from '@/services/services';
import { PinPad } from './PinPad';

interface NewPinPadProps {
  pinSalt: string;
  /** A rejection is shown on the pad, which then starts again. */
  onSubmit: (newPinHash: string) => Promise<unknown> | void;
}

/** Asks for a new PIN twice and hashes it. */
export function NewPinPad({ pinSalt, onSubmit }: NewPinPadProps): ReactNode {
  const { device } = useServices();
  const { t } = useTranslation('money');
  const { formatRefusal } = useFormat();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useMutation({
    mutationFn: async (pin: string) => onSubmit(await device.hashPin(pin, pinSalt)),
    onError: (error) => setErrorMessage(describeError(error)),
    onSettled: () => setFirstPin(null),
  });

  function handleFirstEntry(pin: string): void {
    const isGuessable = isGuessablePin(pin);
    setErrorMessage(isGuessable ? formatRefusal({ code: 'pin_guessable' }) : undefined);
    if (!isGuessable) setFirstPin(pin);
  }

  function handleSecondEntry(pin: string): void {
    if (pin === firstPin) return submission.mutate(pin);
    setFirstPin(null);
    setErrorMessage(t('newPin.mismatch'));
  }

  const step = firstPin === null ? 'choose' : 'repeat';
  return (
    <Column fills justify="space-between">
      <Column fills align="center" justify="center" gap="small">
        <Disc icon="lock-closed" tone="good" size={64} />
        <Text variant="title" align="center" aria-live="polite">
          {t(`newPin.${step}.title`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t(`newPin.${step}.message`)}
        </Text>
      </Column>
      <PinPad
        onComplete={step === 'choose' ? handleFirstEntry : handleSecondEntry}
        isBusy={submission.isPending}
        errorMessage={errorMessage}
      />
    </Column>
  );
}
