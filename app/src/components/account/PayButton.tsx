import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAccount } from '@/hooks/use-account';

/** Disabled while offline or while the balance is below `amount`. */
export function PayButton({
  amount,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'onPress'> & { amount: Rupiah }): ReactNode {
  const account = useAccount().data;
  return (
    <Button {...buttonProps} needsConnection isDisabled={account && account.balance < amount} />
  );
}
