import { getJakartaMonth, type CalendarMonth } from '@bekal/core/dates/calendar';
import { reportRoutes } from '@bekal/core/reports/routes';
import type { Role } from '@bekal/core/users/roles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { CashFlowCard } from '@/components/reports/CashFlowCard';
import { CategoryBreakdown } from '@/components/reports/CategoryBreakdown';
import { BalancesCard, LoanCostsCard, ReturnsCard } from '@/components/reports/TotalsCards';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useFileShare } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';
import { getServerToday } from '@/store/connection';
import { useRole } from '@/store/session';

type ReportView = 'in' | 'out' | 'loanCosts' | 'returns';

/** Only a business borrows, and an employee cannot invest. */
function listViews(role: Role | null): ReportView[] {
  if (role === 'business') return ['in', 'out', 'loanCosts', 'returns'];
  return role === 'investor' ? ['in', 'out', 'returns'] : ['in', 'out'];
}

function OutlookRow(): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'outlook' });
  const outlook = useApiQuery(reportRoutes.getOutlook, {}, { savesOffline: true }).data;
  const coveredText = t(outlook?.payments.length ? 'covered' : 'empty.title');
  const summary = outlook?.shortfall ? t('short', outlook.shortfall) : coveredText;
  return (
    <RowCard>
      <ListRow
        icon="telescope"
        tone={outlook?.shortfall ? 'waiting' : 'good'}
        title={t('title')}
        subtitle={outlook && summary}
        onPress={() => openScreen('Outlook')}
      />
    </RowCard>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  const [view, setView] = useState<ReportView>('in');
  const views = listViews(useRole());
  const currentMonth = getJakartaMonth(getServerToday());
  const month = selectedMonth ?? currentMonth;
  const query = useApiQuery(reportRoutes.getReport, { params: { month } }, { savesOffline: true });
  const csvShare = useFileShare(reportRoutes.exportReport);
  const report = query.data;

  const header = (
    <>
      <StackHeader title={t('title')} />
      <Column style={styles.stepper}>
        <MonthStepper month={month} maxMonth={currentMonth} onChange={setSelectedMonth} />
      </Column>
    </>
  );
  const footer = (
    <Button
      variant="outline"
      icon="download-outline"
      label={t('export')}
      needsConnection
      isLoading={csvShare.isPending}
      onPress={() => csvShare.run({ params: { month }, fileName: `bekal-${month}.csv` })}
    />
  );
  return (
    <Screen title={t('title')} header={header} query={query} footer={footer}>
      {report && (
        <>
          <CashFlowCard report={report} onSelectMonth={setSelectedMonth} />
          <Chips
            label={t('common:filter')}
            layout="fill"
            options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'in' && <CategoryBreakdown month={month} totals={report.cashInCategories} />}
          {view === 'out' && <CategoryBreakdown month={month} totals={report.cashOutCategories} />}
          {view === 'loanCosts' && <LoanCostsCard report={report} />}
          {view === 'returns' && <ReturnsCard report={report} />}
          <OutlookRow />
          <Section title={t('balances.title')}>
            <BalancesCard report={report} />
          </Section>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
