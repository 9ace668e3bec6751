import type { LoanDetail } from '@bekal/core/loans/schemas';
import { simulateLoan, type LoanSimulation } from '@bekal/core/loans/simulation';
import { ExactDecimal } from '@bekal/core/money/decimal';
import { roundToRupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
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

interface ComparisonRowProps {
  figure: (typeof COMPARED_FIGURES)[number];
  simulated: LoanSimulation;
  offered: LoanSimulation;
}

function getOfferColor({ figure: { name }, simulated, offered }: ComparisonRowProps): ColorName {
  const change = new ExactDecimal(offered[name] ?? 0).minus(simulated[name] ?? 0);
  if (change.isZero()) return 'text';
  const isBetter = name === 'netReceived' ? change.isPositive() : change.isNegative();
  return isBetter ? 'good' : 'waiting';
}

function ComparisonRow(props: ComparisonRowProps): ReactNode {
  const { t } = useTranslation('loans');
  const { formatNumber, formatPercent } = useFormat();
  const { name, labelKey, unit } = props.figure;

  function formatFigure(simulation: LoanSimulation): string {
    const value = String(simulation[name]);
    return unit === 'percent' ? formatPercent(value) : formatNumber(roundToRupiah(value));
  }

  return (
    <View role="group" aria-label={t(labelKey)} style={styles.row}>
      <Text color="secondaryText" style={styles.label}>
        {t(labelKey)}
      </Text>
      <View style={styles.values}>
        <Text color="secondaryText" align="right" style={styles.value}>
          {formatFigure(props.simulated)}
        </Text>
        <Text variant="strong" color={getOfferColor(props)} align="right" style={styles.value}>
          {formatFigure(props.offered)}
        </Text>
      </View>
    </View>
  );
}

/** The reviewer's terms beside the ones that the borrower simulated. */
export function OfferComparison({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('loanPage');
  const offered = simulateLoan(loan);
  const simulated = simulateLoan({ ...loan, ...loan.requestedTerms });
  const getCost = ({ total, netReceived }: LoanSimulation): number =>
    roundToRupiah(total) - roundToRupiah(netReceived);
  const extraCost = getCost(offered) - getCost(simulated);
  const changeKey = extraCost > 0 ? 'offer.costsMore' : 'offer.costsLess';
  return (
    <Card>
      <Section title={t('offer.title')} />
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {t('offer.unit')}
        </Text>
        <View style={styles.values}>
          <Text variant="label" color="secondaryText" align="right" style={styles.value}>
            {t('offer.simulated')}
          </Text>
          <Text variant="label" align="right" style={styles.value}>
            {t('offer.offered')}
          </Text>
        </View>
      </View>
      <Divider />
      {COMPARED_FIGURES.map((figure) => (
        <ComparisonRow key={figure.name} figure={figure} simulated={simulated} offered={offered} />
      ))}
      <Divider />
      <Text variant="strong">
        {t(extraCost === 0 ? 'offer.costsSame' : changeKey, { amount: Math.abs(extraCost) })}
      </Text>
    </Card>
  );
}

// The two values move under their label when the card is too narrow for three columns.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexBasis: 100 },
  values: { flexDirection: 'row', flexGrow: 1, flexBasis: 212 },
  value: { flex: 1 },
});
