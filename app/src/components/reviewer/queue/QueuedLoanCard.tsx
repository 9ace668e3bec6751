import type { QueuedLoan } from '@bekal/core/loans/review-routes';
import { PENDING_LOAN_STATUSES, UNDECIDED_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOAN_STATUS_TONES } from '@/components/loans/appearance';
import { useFormat } from '@/hooks/use-format';
import { formatWaitingTime } from './elapsed-time';
import { QueueCard, type QueueCardProps } from './QueueCard';

function useTimingText(loan: QueuedLoan): string {
  const { t } = useTranslation('review');
  const { formatDate, formatShortDate } = useFormat();
  if (UNDECIDED_LOAN_STATUSES.includes(loan.status)) return formatWaitingTime(loan.submittedAt);
  if (loan.status === 'funded') return formatWaitingTime(loan.statusChangedAt);
  if (loan.expiresAt) return t('queue.expires', { date: formatShortDate(loan.expiresAt) });
  if (loan.daysLate > 0) return t('queue.daysLate', { count: loan.daysLate });
  if (loan.nextDueDate) return t('queue.due', { date: formatShortDate(loan.nextDueDate) });
  return formatDate(loan.statusChangedAt);
}

export function QueuedLoanCard({
  loan,
  ...cardProps
}: { loan: QueuedLoan } & Pick<QueueCardProps, 'isSelected' | 'onPress'>): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const timingText = useTimingText(loan);
  const facts = [t(`shortProducts.${loan.product}`), formatRupiah(loan.amount), timingText];
  const statusLabel = t(`statuses.${loan.status}`);
  const showsFastTrack = loan.isFastTrack && PENDING_LOAN_STATUSES.includes(loan.status);
  // The queue implies these two statuses. Any other moves from the pill to the facts.
  const isStatusImplied = loan.status === 'submitted' || loan.status === 'funded';
  return (
    <QueueCard
      {...cardProps}
      title={loan.businessName}
      facts={showsFastTrack && !isStatusImplied ? [statusLabel, ...facts] : facts}
      pill={
        showsFastTrack
          ? { label: t('fastTrack'), tone: 'good' }
          : { label: statusLabel, tone: LOAN_STATUS_TONES[loan.status] }
      }
    />
  );
}
