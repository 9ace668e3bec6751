import { loanRoutes } from '@bekal/core/loans/routes';
import type { Installment, LoanDetail, LoanPayment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '@/components/account/PayButton';
import { Screen } from '@/components/layout/Screen';
import { DuePill } from '@/components/loans/DuePill';
import { PaymentSubject } from '@/components/loans/PaymentSubject';
import { useLoan } from '@/components/loans/use-loan';
import { usePayoffLabel } from '@/components/loans/use-payoff-label';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { useAccount } from '@/hooks/use-account';
import type { ApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { replaceScreen, returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';

interface PaymentReviewProps {
  query: ApiQuery<LoanDetail>;
  loan: LoanDetail;
  /** The oldest unpaid one. */
  installment: Installment;
  isPayoff: boolean;
}

/** The receipt takes the review's place, so that a reload cannot offer the next installment. */
function useReceiptOpener(loan: LoanDetail): (payment: LoanPayment) => void {
  const { queryClient } = useServices();
  const params = { id: loan.id };
  return (payment) => {
    // The receipt must show even if the loan cannot be fetched again.
    const repayments = [...loan.repayments, payment];
    storeResponse(queryClient, loanRoutes.getLoan, { params }, { ...loan, repayments });
    replaceScreen('LoanReceipt', { ...params, installmentNo: String(payment.firstInstallmentNo) });
  };
}

function PaymentReview({ query, loan, installment, isPayoff }: PaymentReviewProps): ReactNode {
  const { t } = useTranslation('loanPage');
  const { formatDate, formatRupiah } = useFormat();
  const payoffLabel = usePayoffLabel(loan);
  const account = useAccount().data;
  const { id } = loan;
  const { no, dueDate } = installment;
  const remainingAmount = loan.totalAmount - loan.repaidAmount;
  const amount = isPayoff ? remainingAmount : installment.amount;
  const kind = isPayoff ? 'payoff' : 'installment';
  const openReceipt = useReceiptOpener(loan);
  const sendPayment = useMoneyAction(
    isPayoff ? loanRoutes.payOffLoan : loanRoutes.repayInstallment,
    {
      target: { type: 'loan', id },
      onSuccess: openReceipt,
    },
  );
  return (
    <Screen
      title={isPayoff ? payoffLabel : t('repay')}
      query={query}
      footer={
        <PayButton
          label={t('repayment.confirm', { amount })}
          amount={amount}
          onPress={() =>
            sendPayment(
              { params: { id }, body: { installmentNo: no } },
              t(`repayment.${kind}.summary`, { amount }),
            )
          }
        />
      }
    >
      <Hero
        label={t(`repayment.${kind}.label`)}
        amount={formatRupiah(amount)}
        accessory={!isPayoff && <DuePill dueDate={dueDate} />}
      />
      <Card>
        <PaymentSubject loan={loan} firstNo={no} lastNo={isPayoff ? loan.tenor : no} />
        {!isPayoff && <DetailRow label={t('repayment.dueDate')} value={formatDate(dueDate)} />}
        <DetailRow label={t('repayment.fee')} value={formatRupiah(0)} valueColor="good" />
        <DetailRow
          label={t('repayment.leftAfter')}
          value={formatRupiah(remainingAmount - amount)}
        />
      </Card>
      {account && (
        <Card>
          <DetailRow label={t('repayment.balance')} value={formatRupiah(account.balance)} />
          <BalanceAfter balance={account.balance} amount={amount} />
        </Card>
      )}
    </Screen>
  );
}

function PaymentFlow({ id, isPayoff }: { id: string; isPayoff: boolean }): ReactNode {
  const { t } = useTranslation('loanPage');
  const query = useLoan(id);
  const loan = query.data;
  const installment = loan?.installments[loan.paidInstallmentCount];
  if (loan && installment)
    return (
      <PaymentReview query={query} loan={loan} installment={installment} isPayoff={isPayoff} />
    );
  return (
    <Screen title={t('repay')} query={query}>
      <EmptyState
        icon="checkmark-done"
        tone="good"
        title={t('repayment.nothingDue.title')}
        message={t('repayment.nothingDue.message')}
        action={{ label: t('openLoan'), onPress: () => returnToScreen('Loan', { id }) }}
      />
    </Screen>
  );
}

export function RepaymentScreen({ params }: ScreenProps<'Repayment'>): ReactNode {
  return <PaymentFlow id={params.id} isPayoff={false} />;
}

export function PayoffScreen({ params }: ScreenProps<'LoanPayoff'>): ReactNode {
  return <PaymentFlow id={params.id} isPayoff />;
}
