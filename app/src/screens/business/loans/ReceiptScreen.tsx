import { getLoanReference } from '@bekal/core/loans/reference';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail, LoanPayment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { PaymentSubject } from '@/components/loans/PaymentSubject';
import { useLoan } from '@/components/loans/use-loan';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider, Row } from '@/components/ui/Layout';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useFileShare } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

interface ReceiptProps {
  loan: LoanDetail;
  payment: LoanPayment;
}

function ReceiptButtons({ loan: { id }, payment }: ReceiptProps): ReactNode {
  const { t } = useTranslation(['loanPage', 'common']);
  const download = useFileShare(loanRoutes.downloadLoanReceipt);
  const installmentNo = payment.firstInstallmentNo;
  const fileName = `${t('receipt.title')} ${getLoanReference(id)}-${installmentNo}.pdf`;
  return (
    <Row wraps>
      <Button
        variant="outline"
        icon="share-outline"
        fills
        needsConnection
        label={t('receipt.share')}
        isLoading={download.isPending}
        onPress={() => download.run({ params: { id, installmentNo }, fileName })}
      />
      <Button fills label={t('common:done')} onPress={() => returnToScreen('Loan', { id })} />
    </Row>
  );
}

function Receipt({ loan, payment }: ReceiptProps): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans']);
  const { formatDateTime, formatRupiah } = useFormat();
  return (
    <Screen title={t('receipt.title')} footer={<ReceiptButtons loan={loan} payment={payment} />}>
      <ResultHeader
        title={t(payment.remainingAmount === 0 ? 'receipt.paidOff' : 'receipt.paid')}
        amount={formatRupiah(payment.amount)}
        caption={formatDateTime(payment.paidAt)}
      />
      <Card>
        <PaymentSubject
          loan={loan}
          firstNo={payment.firstInstallmentNo}
          lastNo={payment.lastInstallmentNo}
        />
        <DetailRow label={t('receipt.principal')} value={formatRupiah(payment.principal)} />
        <DetailRow label={t('receipt.interest')} value={formatRupiah(payment.interest)} />
        <DetailRow
          label={t('receipt.method')}
          value={t(payment.isAutomatic ? 'autoPay.title' : 'repayment.balance')}
        />
        <DetailRow label={t('reference')} value={getLoanReference(loan.id)} />
        <Divider />
        <DetailRow
          isTotal
          label={t('loans:leftToRepay')}
          value={formatRupiah(payment.remainingAmount)}
        />
      </Card>
    </Screen>
  );
}

export function ReceiptScreen({
  params: { id, installmentNo },
}: ScreenProps<'LoanReceipt'>): ReactNode {
  const { t } = useTranslation('loanPage');
  const query = useLoan(id);
  const loan = query.data;
  const no = Number(installmentNo);
  const payment = loan?.repayments.find(
    ({ firstInstallmentNo, lastInstallmentNo }) =>
      firstInstallmentNo <= no && no <= lastInstallmentNo,
  );
  if (loan && payment) return <Receipt loan={loan} payment={payment} />;
  return (
    <Screen title={t('receipt.title')} query={query}>
      <EmptyState
        icon="receipt"
        title={t('receipt.missing.title')}
        message={t('receipt.missing.message')}
        action={{ label: t('openLoan'), onPress: () => returnToScreen('Loan', { id }) }}
      />
    </Screen>
  );
}
