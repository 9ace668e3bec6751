import { getJakartaMonth } from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { Report } from '@bekal/core/reports/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';

interface SumCardProps {
  rows: [label: string, amount: Rupiah][];
  totalLabel: string;
  note: string;
}

function SumCard({ rows, totalLabel, note }: SumCardProps): ReactNode {
  const { formatRupiah } = useFormat();
  return (
    <Card>
      {rows.map(([label, amount]) => (
        <DetailRow key={label} label={label} value={formatRupiah(amount)} />
      ))}
      <Divider />
      <DetailRow
        isTotal
        label={totalLabel}
        value={formatRupiah(sumRupiah(rows.map(([, amount]) => amount)))}
      />
      <Text variant="caption" color="secondaryText">
        {note}
      </Text>
    </Card>
  );
}

export function LoanCostsCard({ report: { loanCosts } }: { report: Report }): ReactNode {
  const { t } = useTranslation(['reports', 'loans']);
  return (
    <SumCard
      rows={[
        [t('loanCosts.interest'), loanCosts.interest],
        [t('loans:terms.originationRate'), loanCosts.origination],
        [t('loans:terms.adminFee'), loanCosts.adminFee],
        [t('loans:terms.insurance'), loanCosts.insurance],
      ]}
      totalLabel={t('loanCosts.total')}
      note={t('loanCosts.note')}
    />
  );
}

export function ReturnsCard({ report: { returns } }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'returns' });
  return (
    <SumCard
      rows={[
        [t('loanInterest'), returns.loanInterest],
        [t('bondCoupons'), returns.bondCoupons],
        [t('goldGain'), returns.goldGain],
        [t('tax'), -returns.tax],
      ]}
      totalLabel={t('total')}
      note={t('note')}
    />
  );
}

export function BalancesCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const isCurrentMonth = report.month === getJakartaMonth(getServerToday());
  return (
    <SumCard
      rows={[
        [t('balances.opening'), report.openingBalance],
        [t('cashIn'), report.cashIn],
        [t('cashOut'), -report.cashOut],
      ]}
      totalLabel={t(isCurrentMonth ? 'balances.current' : 'balances.closing')}
      note={t('balances.note')}
    />
  );
}
