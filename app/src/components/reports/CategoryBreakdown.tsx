import type { CalendarMonth } from '@bekal/core/dates/calendar';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { REPORT_CATEGORY_LABELS, type ReportCategory } from '@bekal/core/reports/categories';
import type { CategoryTotal } from '@bekal/core/reports/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { Disc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, type Tone } from '@/constants/theme';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const MIN_LABEL_WIDTH = 90;

const CATEGORY_APPEARANCE: Record<ReportCategory, { icon: IconName; tone: Tone }> = {
  deposits: { icon: 'wallet', tone: 'good' },
  payment_links: { icon: 'link', tone: 'info' },
  loan_proceeds: { icon: 'cash', tone: 'waiting' },
  advances_received: { icon: 'people', tone: 'purple' },
  funding_payouts: { icon: 'storefront', tone: 'good' },
  gold_sales: { icon: 'diamond', tone: 'waiting' },
  bond_payouts: { icon: 'ribbon', tone: 'info' },
  refunds: { icon: 'arrow-undo', tone: 'purple' },
  transfers: { icon: 'paper-plane', tone: 'info' },
  card_purchases: { icon: 'card', tone: 'purple' },
  loan_repayments: { icon: 'calendar', tone: 'waiting' },
  advances_paid: { icon: 'people', tone: 'purple' },
  fundings: { icon: 'storefront', tone: 'good' },
  gold_purchases: { icon: 'diamond', tone: 'waiting' },
  bond_purchases: { icon: 'ribbon', tone: 'info' },
};

/** One bar per category. Each opens the transactions behind it. */
export function CategoryBreakdown({
  month,
  totals,
}: {
  month: CalendarMonth;
  totals: CategoryTotal[];
}): ReactNode {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormat();
  const language = useLanguage();
  const grandTotal = sumRupiah(totals.map((total) => total.amount));
  return (
    <RowCard>
      {totals.length === 0 && (
        <ListRow icon="bar-chart" title={t('empty.title')} subtitle={t('empty.message')} />
      )}
      {totals.map(({ category, amount }) => {
        const label = REPORT_CATEGORY_LABELS[category][language];
        return (
          <Touchable
            key={category}
            label={`${label}, ${formatNumber(amount)}`}
            onPress={() => openScreen('ReportEntries', { month, category })}
            style={styles.row}
          >
            <Disc {...CATEGORY_APPEARANCE[category]} />
            <Column fills gap="tiny">
              <Row wraps gap="small" align="flex-end">
                <Column basis={MIN_LABEL_WIDTH}>
                  <Text variant="strong">{label}</Text>
                </Column>
                <Text variant="strong" isTabular>
                  {formatNumber(amount)}
                </Text>
              </Row>
              <Meter label={label} fraction={amount / grandTotal} />
            </Column>
          </Touchable>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 10 },
});
