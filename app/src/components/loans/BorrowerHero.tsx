import { loanRoutes } from '@bekal/core/loans/routes';
import type { BorrowerSummary } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';

export function useBorrowerSummary(): ApiQuery<BorrowerSummary> {
  return useApiQuery(loanRoutes.getBorrowerSummary, {}, { savesOffline: true });
}

/** What the business owes across all its loans. */
export function BorrowerHero({
  summary,
  children,
}: {
  summary: BorrowerSummary;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans']);
  const { formatNumber, formatRupiah, formatShortDate } = useFormat();
  const { activeLoanCount, pendingLoanCount, remainingAmount, nextInstallment } = summary;
  const stats = [
    { label: t('list.groups.outstanding'), value: formatNumber(activeLoanCount) },
    { label: t('list.groups.pending'), value: formatNumber(pendingLoanCount) },
  ];
  if (nextInstallment)
    stats.push({ label: t('hub.nextDue'), value: formatShortDate(nextInstallment.dueDate) });
  return (
    <Hero label={t('loans:leftToRepay')} amount={formatRupiah(remainingAmount)} stats={stats}>
      {children}
    </Hero>
  );
}
