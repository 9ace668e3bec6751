import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanPayment } from '@bekal/core/loans/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

function PaymentResult({ payment }: { payment: LoanPayment }): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const { formatDateTime, formatRupiah } = useFormat();
  return (
    <Screen
      title={t('repayment.title')}
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <ResultHeader
        title={t(payment.remainingAmount === 0 ? 'repayment.paidOff' : 'repayment.paid')}
        amount={formatRupiah(payment.amount)}
        caption={formatDateTime(payment.paidAt)}
      />
      <Card>
        <DetailRow label={t('loan.leftToRepay')} value={formatRupiah(payment.remainingAmount)} />
      </Card>
    </Screen>
  );
}

export function RepaymentScreen({ params }: ScreenProps<'Repayment'>): ReactNode {
  const { t } = useTranslation('borrowing');
  const { formatDate, formatRupiah } = useFormat();
  const [payment, setPayment] = useState<LoanPayment | null>(null);
  const account = useAccount().data;
  const query = useApiQuery(loanRoutes.getLoan, { params }, { savesOffline: true });
  const repayInstallment = useMoneyAction(loanRoutes.repayInstallment, {
    target: { type: 'loan', id: params.id },
    onSuccess: setPayment,
  });
  if (payment) return <PaymentResult payment={payment} />;

  const loan = query.data;
  const installment = loan?.installments.find(({ status }) => status !== 'paid');
  if (!loan || !installment)
    return (
      <Screen title={t('repayment.title')} query={query}>
        <ResultHeader title={t('repayment.paidOff')} />
      </Screen>
    );

  const { no, amount, dueDate } = installment;
  const confirm = (): void =>
    repayInstallment({ params, body: { installmentNo: no } }, t('repayment.summary', { amount }));
  return (
    <Screen
      title={t('repayment.title')}
      query={query}
      footer={
        <Button
          label={t('repayment.confirm', { amount })}
          needsConnection
          isDisabled={account && account.balance < amount}
          onPress={confirm}
        />
      }
    >
      <Hero
        label={t('repayment.installment', { no, tenor: loan.tenor })}
        amount={formatRupiah(amount)}
      />
      <Card>
        <DetailRow label={t('repayment.dueDate')} value={formatDate(dueDate)} />
        <DetailRow
          label={t('repayment.leftAfter')}
          value={formatRupiah(loan.totalAmount - loan.repaidAmount - amount)}
        />
        {account && <BalanceAfter balance={account.balance} amount={amount} />}
      </Card>
    </Screen>
  );
}
