import { calculateChangePercent } from '@bekal/core/gold/prices';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/use-format';
import { getChangeTone } from './appearance';

interface ChangePillProps {
  /** Must be positive. */
  startAmount: Rupiah;
  endAmount: Rupiah;
}

export function ChangePill({ startAmount, endAmount }: ChangePillProps): ReactNode {
  const { formatSignedNumber } = useFormat();
  return (
    <Pill
      tone={getChangeTone(endAmount - startAmount)}
      label={`${formatSignedNumber(calculateChangePercent(startAmount, endAmount))}%`}
    />
  );
}
