import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import { sumOpenPrincipal } from '@bekal/core/loans/review-rules';
import { PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRADE_TONES } from '@/components/loans/appearance';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { AmountText } from '@/components/ui/AmountText';
import { Hero } from '@/components/ui/Hero';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Stats, type Stat } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useTextFit } from '@/components/ui/use-text-fit';
import { useFormat } from '@/hooks/use-format';
import { useHasTwoColumns } from '../console/use-console';

interface LoanReviewHeroProps {
  loan: ReviewedLoan;
  installment: Rupiah;
}

/** A full amount does not fit a cell of `StatGrid` on a narrow phone. */
function useAmountFormat(): (amount: Rupiah) => string {
  const { formatCompactRupiah, formatRupiah } = useFormat();
  return useTextFit().isNarrow ? formatCompactRupiah : formatRupiah;
}

function useAffordabilityStats({ loan, installment }: LoanReviewHeroProps): Stat[] {
  const { t } = useTranslation('review');
  const { formatCompactRupiah, formatPercent } = useFormat();
  const formatAmount = useAmountFormat();
  const { monthlyRevenue } = loan.business;
  const openPrincipal = sumOpenPrincipal(loan.otherOpenLoans);
  return [
    {
      label: t('loan.stats.inflow'),
      value: monthlyRevenue === null ? t('loan.stats.unknown') : formatAmount(monthlyRevenue),
    },
    {
      label: t('loan.stats.installmentToInflow'),
      value: monthlyRevenue
        ? formatPercent(Math.round((100 * installment) / monthlyRevenue))
        : t('loan.stats.unknown'),
    },
    {
      label: t('loan.otherLoans'),
      value: openPrincipal > 0 ? formatCompactRupiah(openPrincipal) : t('loan.stats.none'),
    },
  ];
}

function useRepaymentStats(loan: ReviewedLoan): Stat[] {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormat();
  const formatAmount = useAmountFormat();
  return [
    { label: t('loan.stats.remaining'), value: formatAmount(loan.totalAmount - loan.repaidAmount) },
    {
      label: t('loan.stats.paid'),
      value: t('loan.stats.paidCount', { paidCount: loan.paidInstallmentCount, tenor: loan.tenor }),
    },
    { label: t('loan.stats.daysLate'), value: formatNumber(loan.daysLate) },
  ];
}

function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Row wraps gap="small" align="flex-end">
      {stats.map((stat) => (
        <View key={stat.label} style={styles.gridCell}>
          <Stats stats={[stat]} isOnHero />
        </View>
      ))}
    </Row>
  );
}

export function LoanReviewHero({ loan, installment }: LoanReviewHeroProps): ReactNode {
  const { t } = useTranslation(['review', 'loans', 'common']);
  const { formatRupiah } = useFormat();
  const hasTwoColumns = useHasTwoColumns();
  const { isLargeText } = useTextFit();
  const affordabilityStats = useAffordabilityStats({ loan, installment });
  const repaymentStats = useRepaymentStats(loan);
  const stats = [
    { label: t('loans:tenor'), value: t('common:months', { count: loan.tenor }) },
    ...(loan.installments.length > 0 ? repaymentStats : affordabilityStats),
  ];
  return (
    <Hero>
      <Column gap="tiny">
        <Text variant="caption" color="heroLabel">
          {t(`loans:products.${loan.product}`)} · {loan.purpose ?? loan.beneficiaryName}
        </Text>
        <Row wraps gap="small" justify="space-between">
          <AmountText color="onHero">{formatRupiah(loan.amount)}</AmountText>
          <Row wraps gap="small" style={styles.pills}>
            <LoanStatusPill status={loan.status} />
            <Pill
              tone={GRADE_TONES[loan.grade]}
              label={t('loan.score', { score: loan.score, grade: loan.grade })}
            />
            {loan.isFastTrack && PENDING_LOAN_STATUSES.includes(loan.status) && (
              <Pill tone="good" label={t('loans:fastTrack')} />
            )}
          </Row>
        </Row>
      </Column>
      <Divider color="heroOverlay" />
      {hasTwoColumns || isLargeText ? <Stats stats={stats} isOnHero /> : <StatGrid stats={stats} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1 },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
});
