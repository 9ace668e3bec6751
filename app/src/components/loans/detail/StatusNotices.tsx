import { addDays } from '@bekal/core/dates/calendar';
import { DEFAULT_AFTER_DAYS } from '@bekal/core/loans/limits';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOAN_STATUS_TONES } from '@/components/loans/appearance';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** Returns null while the loan runs on schedule. */
function useStatusText(loan: LoanDetail): { title: string; message: string } | null {
  const { t } = useTranslation('loanPage');
  const { status, cancelCause, nextDueDate, expiresAt, statusChangedAt, defaultedAt } = loan;
  if (status === 'disbursed' || status === 'repaying') return null;
  const lateInstallments = loan.installments.filter((installment) => installment.status === 'late');
  const figures = {
    expiresAt,
    statusChangedAt,
    defaultedAt,
    overdueAmount: sumRupiah(lateInstallments.map(({ amount }) => amount)),
    defaultDate: nextDueDate && addDays(nextDueDate, DEFAULT_AFTER_DAYS),
  };
  if (status === 'late' && lateInstallments.length === 0)
    return { title: t('status.markedLate.title'), message: t('status.markedLate.message') };
  const title = t(`status.${status}.title`, figures);
  if (status === 'cancelled')
    return { title, message: t(`cancelCauses.${cancelCause ?? 'withdrawn'}`) };
  if (status === 'paid' && defaultedAt)
    return { title, message: t('status.paid.recovered', figures) };
  return { title, message: t(`status.${status}.message`, figures) };
}

/** Says where the loan stands, what happens next, and any reason that a reviewer gave. */
export function StatusNotices({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans']);
  const statusText = useStatusText(loan);
  const isQueued = loan.status === 'submitted' || loan.status === 'funded';
  return (
    <>
      {statusText && (
        <Notice
          {...statusText}
          tone={LOAN_STATUS_TONES[loan.status]}
          icon={PENDING_LOAN_STATUSES.includes(loan.status) ? 'time' : undefined}
        />
      )}
      {isQueued && loan.isFastTrack && (
        <Notice tone="good" icon="flash" title={t('loans:fastTrack')} message={t('fastTrack')} />
      )}
      {loan.reason !== null && (
        <Card>
          <Column gap="tiny">
            <Text variant="caption" color="secondaryText">
              {t('reason')}
            </Text>
            <Text variant="strong">{loan.reason}</Text>
          </Column>
        </Card>
      )}
    </>
  );
}
