import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useTextFit } from '@/components/ui/use-text-fit';
import { useFormat } from '@/hooks/use-format';

interface LabelledAmount {
  amount: Rupiah;
  /** Follows the amount, as in "Rp 100,000 funded". */
  label: string;
}

/** A meter with the amount of its filled part and of its remainder below. */
export function AmountMeter({
  filled,
  remaining,
}: {
  filled: LabelledAmount;
  remaining: LabelledAmount;
}): ReactNode {
  const { formatCompactRupiah, formatRupiah } = useFormat();
  const formatAmount = useTextFit().isNarrow ? formatCompactRupiah : formatRupiah;
  return (
    <Column gap="small">
      <Meter label={filled.label} fraction={filled.amount / (filled.amount + remaining.amount)} />
      <Row wraps gap="tiny" justify="space-between">
        {[filled, remaining].map(({ amount, label }) => (
          <Text key={label} variant="caption" color="secondaryText">
            <Text variant="label">{formatAmount(amount)}</Text> {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
