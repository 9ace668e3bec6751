import type { QueuedLoan } from '@bekal/core/loans/review-routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOAN_STATUS_TONES } from '@/components/loans/appearance';
import { useFormat } from '@/hooks/use-format';
import { formatWaitingTime } from './elapsed-time';
import { QueueCard, type QueueCardProps } from './QueueCard';

function useTimingText(loan: QueuedLoan): string {
  const { t } = useTranslation('review');
  const { formatDate, formatShortDate } = useFormat();
  if (loan.status === 'submitted' || loan.status === 'review')
    return formatWaitingTime(loan.submittedAt);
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
  // In these two statuses the queue already implies the status, so the pill shows the priority.
  const showsFastTrack =
    loan.isFastTrack && (loan.status === 'submitted' || loan.status === 'funded');
  return (
    <QueueCard
      {...cardProps}
      title={loan.businessName}
      facts={[t(`shortProducts.${loan.product}`), formatRupiah(loan.amount), timingText]}
      pill={
        showsFastTrack
          ? { label: t('fastTrack'), tone: 'good' }
          : { label: t(`statuses.${loan.status}`), tone: LOAN_STATUS_TONES[loan.status] }
      }
    />
  );
}
