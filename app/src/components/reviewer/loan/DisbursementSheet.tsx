import { SECOND_REVIEWER_THRESHOLD } from '@bekal/core/loans/limits';
import { loanReviewRoutes, type ReviewedLoan } from '@bekal/core/loans/review-routes';
import { calculateDisbursement, getInstallmentDueDate } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inset } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { getServerToday } from '@/store/connection';

interface DisbursementSheetProps {
  loan: ReviewedLoan;
  isOpen: boolean;
  onClose: () => void;
  onDisbursed: (loan: ReviewedLoan) => void;
}

function getRecipientName(loan: ReviewedLoan): string {
  return loan.beneficiaryName ?? loan.business.name;
}

export function DisbursementSheet({
  loan,
  isOpen,
  onClose,
  onDisbursed,
}: DisbursementSheetProps): ReactNode {
  const { t } = useTranslation(['review', 'loans', 'common']);
  const { formatDate, formatRupiah } = useFormat();
  const disburseLoan = useMoneyAction(loanReviewRoutes.disburseLoan, { onSuccess: onDisbursed });
  const { netAmount, originationFee } = calculateDisbursement(loan);
  const recipientName = getRecipientName(loan);

  function requestPin(): void {
    onClose();
    disburseLoan(
      { params: { id: loan.id } },
      t('loan.disbursement.summary', { netAmount, recipientName }),
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('loan.disbursement.title')}
      subtitle={t('loan.disbursement.subtitle')}
      confirmButton={{
        label: t('loan.disbursement.confirm'),
        icon: 'lock-closed',
        onPress: requestPin,
      }}
    >
      <Inset>
        <DetailRow label={t('loan.disbursement.funded')} value={formatRupiah(loan.amount)} />
        <DetailRow label={t('loans:terms.originationRate')} value={formatRupiah(-originationFee)} />
        <DetailRow label={t('loans:terms.adminFee')} value={formatRupiah(-loan.adminFee)} />
        <DetailRow label={t('loans:terms.insurance')} value={formatRupiah(-loan.insurance)} />
        <Divider />
        <DetailRow isTotal label={t('loans:figures.netReceived')} value={formatRupiah(netAmount)} />
      </Inset>
      <DetailRow label={t('loan.disbursement.recipient')} value={recipientName} />
      {loan.beneficiaryName !== null && (
        <DetailRow label={t('loan.disbursement.repaidBy')} value={loan.business.name} />
      )}
      <DetailRow
        label={t('loan.disbursement.firstDue')}
        value={formatDate(getInstallmentDueDate(getServerToday(), 1))}
      />
      {loan.amount >= SECOND_REVIEWER_THRESHOLD && (
        <Notice
          tone="info"
          icon="people"
          message={t('loan.disbursement.secondReviewer', { threshold: SECOND_REVIEWER_THRESHOLD })}
        />
      )}
    </ConfirmSheet>
  );
}

export function DisbursementResult({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation('review');
  const { formatRupiah } = useFormat();
  return (
    <Card>
      <ResultHeader
        title={t('loan.disbursement.done')}
        amount={formatRupiah(calculateDisbursement(loan).netAmount)}
        caption={t('loan.disbursement.credited', { recipientName: getRecipientName(loan) })}
      />
    </Card>
  );
}
