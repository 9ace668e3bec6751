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

export function NextInstallmentCard({
  loan: { id, tenor },
  installment: { no, dueDate, amount },
}: {
  loan: LoanDetail;
  installment: Installment;
}): ReactNode {
  const { t } = useTranslation('loanPage');
  const { formatRupiah } = useFormat();
  return (
    <Card>
      <Row wraps gap="small" justify="space-between">
        <Column gap="none">
          <Text variant="caption" color="secondaryText">
            {t('nextInstallment', { no, dueDate })}
          </Text>
          <Text variant="title">{formatRupiah(amount)}</Text>
        </Column>
        <DuePill dueDate={dueDate} />
      </Row>
      <Row wraps>
        {no < tenor && (
          <Button
            variant="outline"
            fills
            needsConnection
            label={t('payOff')}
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
