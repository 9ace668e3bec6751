import type { BorrowerSummary, UpcomingInstallment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { useDueStatus } from './DuePill';

function NextInstallmentRow({ installment }: { installment: UpcomingInstallment }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const { loanId, product, amount, dueDate, no, tenor } = installment;
  const { label, tone } = useDueStatus(dueDate);
  return (
    <ListRow
      icon="calendar"
      tone={tone}
      title={`${formatRupiah(amount)} · ${label}`}
      subtitle={`${t(`products.${product}`)} · ${t('installmentPosition', { no, tenor })}`}
      onPress={() => openScreen('Loan', { id: loanId })}
    />
  );
}

/** What waits for the borrower: an offer to answer and the next installment. */
export function BorrowerTasks({
  offer,
  nextInstallment,
}: Pick<BorrowerSummary, 'offer' | 'nextInstallment'>): ReactNode {
  const { t } = useTranslation('borrowing');
  if (!offer && !nextInstallment) return null;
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
    </RowCard>
  );
}
