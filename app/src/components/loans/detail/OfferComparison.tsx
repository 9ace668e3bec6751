import type { LoanDetail } from '@bekal/core/loans/schemas';
import { simulateLoan, type LoanSimulation } from '@bekal/core/loans/simulation';
import { ExactDecimal } from '@bekal/core/money/decimal';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const COMPARED_FIGURES = [
  { name: 'annualRate', labelKey: 'terms.annualRate', unit: 'percent' },
  { name: 'originationRate', labelKey: 'terms.originationRate', unit: 'percent' },
  { name: 'adminFee', labelKey: 'terms.adminFee', unit: 'rupiah' },
  { name: 'insurance', labelKey: 'terms.insurance', unit: 'rupiah' },
  { name: 'netReceived', labelKey: 'figures.netReceived', unit: 'rupiah' },
  { name: 'monthlyInstallment', labelKey: 'figures.shortInstallment', unit: 'rupiah' },
  { name: 'total', labelKey: 'figures.total', unit: 'rupiah' },
  { name: 'yearlyCost', labelKey: 'figures.shortYearlyCost', unit: 'percent' },
] as const;
type ComparedFigure = (typeof COMPARED_FIGURES)[number];

const CHARACTER_WIDTH = 8.6;
const MIN_COLUMN_LENGTH = 10;

function getOfferColor(
  { name }: ComparedFigure,
  simulated: LoanSimulation,
  offered: LoanSimulation,
): ColorName {
  const change = new ExactDecimal(offered[name] ?? 0).minus(simulated[name] ?? 0);
  if (change.isZero()) return 'text';
  const isBetter = name === 'netReceived' ? change.isPositive() : change.isNegative();
  return isBetter ? 'good' : 'waiting';
}

function calculateCost({ total, netReceived }: LoanSimulation): Rupiah {
  return roundToRupiah(total) - roundToRupiah(netReceived);
}

/** True if the card is too narrow for three columns as wide as `longestValue`. */
function useIsStacked(longestValue: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, SIZES.contentWidth) - 2 * (SPACING.large + SPACING.card);
  return (
    3 * Math.max(longestValue.length, MIN_COLUMN_LENGTH) * CHARACTER_WIDTH * fontScale >
    availableWidth
  );
}

interface ComparisonRowProps {
  label: string;
  simulated: string;
  offered: string;
  color?: ColorName;
  /** Puts the label above the two values. */
  isStacked: boolean;
}

function ComparisonRow({
  label,
  simulated,
  offered,
  color,
  isStacked,
}: ComparisonRowProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        color="secondaryText"
        style={isStacked ? styles.stackedLabel : styles.cell}
      >
        {label}
      </Text>
      <Text align={isStacked ? 'left' : 'right'} style={styles.cell}>
        {simulated}
      </Text>
      <Text variant="strong" color={color} align="right" style={styles.cell}>
        {offered}
      </Text>
    </View>
  );
}

/** The reviewer's terms beside the estimate that the borrower applied with. */
export function OfferComparison({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans']);
  const { formatNumber, formatPercent } = useFormat();
  const isStacked = useIsStacked(formatNumber(loan.totalAmount));
  const offered = simulateLoan(loan);
  const simulated = simulateLoan({ ...loan, ...loan.requestedTerms });
  const extraCost = calculateCost(offered) - calculateCost(simulated);
  const changeKey = extraCost > 0 ? 'offer.costsMore' : 'offer.costsLess';

  function formatFigure({ name, unit }: ComparedFigure, simulation: LoanSimulation): string {
    const value = String(simulation[name]);
    return unit === 'percent' ? formatPercent(value) : formatNumber(roundToRupiah(value));
  }

  return (
    <Card>
      <Section title={t('offer.title')} />
      <ComparisonRow
        label={t('offer.unit')}
        simulated={t('offer.simulated')}
        offered={t('offer.offered')}
        isStacked={isStacked}
      />
      <Divider />
      {COMPARED_FIGURES.map((figure) => (
        <ComparisonRow
          key={figure.name}
          label={t(`loans:${figure.labelKey}`)}
          simulated={formatFigure(figure, simulated)}
          offered={formatFigure(figure, offered)}
          color={getOfferColor(figure, simulated, offered)}
          isStacked={isStacked}
        />
      ))}
      <Divider />
      <Text variant="strong">
        {t(extraCost === 0 ? 'offer.costsSame' : changeKey, { amount: Math.abs(extraCost) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stackedLabel: { width: '100%' },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
