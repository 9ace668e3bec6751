import { loanRoutes } from '@bekal/core/loans/routes';
import type { BorrowerSummary, LoanSummary, UpcomingInstallment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { LOAN_STATUS_TONES } from './appearance';
import { useDueStatus } from './DuePill';

const PREVIEW_APPLICATION_COUNT = 2;

function NextInstallmentRow({ installment }: { installment: UpcomingInstallment }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const { loanId, product, amount, dueDate, no, tenor } = installment;
  const { label, tone } = useDueStatus(dueDate);
  return (
    <ListRow
      icon="calendar"
      tone={tone}
      title={label}
      value={formatRupiah(amount)}
      subtitle={`${t(`shortProducts.${product}`)} · ${t('installmentPosition', { no, tenor })}`}
      onPress={() => openScreen('Loan', { id: loanId })}
    />
  );
}

function ApplicationRow({
  loan: { id, product, status, amount },
}: {
  loan: LoanSummary;
}): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  return (
    <ListRow
      icon="time"
      tone={LOAN_STATUS_TONES[status]}
      title={t(`statuses.${status}`)}
      value={formatRupiah(amount)}
      subtitle={t(`products.${product}`)}
      onPress={() => openScreen('Loan', { id })}
    />
  );
}

/** What the borrower has in hand: an offer to answer, the next installment and the newest applications. */
export function BorrowerTasks({
  offer,
  nextInstallment,
  pendingLoanCount,
}: BorrowerSummary): ReactNode {
  const { t } = useTranslation('borrowing');
  const { data: page } = useApiQuery(
    loanRoutes.listLoans,
    { query: { group: 'pending', limit: PREVIEW_APPLICATION_COUNT } },
    { savesOffline: true, isEnabled: pendingLoanCount > 0 },
  );
  // A disabled query keeps its last page.
  const applications =
    page && pendingLoanCount > 0 ? page.items.filter(({ id }) => id !== offer?.loanId) : [];
  if (!offer && !nextInstallment && applications.length === 0) return null;
  return (
    <RowCard>
      {offer && (
        <ListRow
          icon="mail-unread"
          tone="purple"
          title={t('hub.offerTitle', { amount: offer.amount })}
          subtitle={t('hub.offerDeadline', { expiresAt: offer.expiresAt })}
          onPress={() => openScreen('Loan', { id: offer.loanId })}
        />
      )}
      {nextInstallment && <NextInstallmentRow installment={nextInstallment} />}
      {applications.map((loan) => (
        <ApplicationRow key={loan.id} loan={loan} />
      ))}
    </RowCard>
  );
}
