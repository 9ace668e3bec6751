import type { Installment, LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DuePill } from '@/components/loans/DuePill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { usePayoffLabel } from '../use-payoff-label';

export function NextInstallmentCard({
  loan,
  installment: { no, dueDate, amount },
}: {
  loan: LoanDetail;
  installment: Installment;
}): ReactNode {
  const { t } = useTranslation('loanPage');
  const { formatRupiah, formatShortDate } = useFormat();
  const payoffLabel = usePayoffLabel(loan);
  const { id, tenor } = loan;
  return (
    <Card>
      <Column gap="none">
        <Row wraps gap="tiny" justify="space-between">
          <Text variant="caption" color="secondaryText">
            {t('nextInstallment', { no, date: formatShortDate(dueDate) })}
          </Text>
          <DuePill dueDate={dueDate} />
        </Row>
        <Text variant="title">{formatRupiah(amount)}</Text>
      </Column>
      <Row wraps>
        {no < tenor && (
          <Button
            variant="outline"
            fills
            needsConnection
            label={payoffLabel}
            onPress={() => openScreen('LoanPayoff', { id })}
          />
        )}
        <Button
          fills
          needsConnection
          label={t('repay')}
          onPress={() => openScreen('Repayment', { id })}
        />
      </Row>
    </Card>
  );
}
