import { getJakartaMonth, shiftMonth } from '@bekal/core/dates/calendar';
import { employmentRoutes } from '@bekal/core/employment/routes';
import type { PayrollPage } from '@bekal/core/employment/schemas';
import { SALARY_ADVANCE_TENOR } from '@bekal/core/loans/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Notice } from '@/components/ui/Notice';
import { useFileShare } from '@/hooks/use-api-action';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { getServerToday } from '@/store/connection';

function PayrollHero({ page }: { page: PayrollPage }): ReactNode {
  const { t } = useTranslation('employment');
  const { formatNumber, formatRupiah } = useFormat();
  const stats = [
    { label: t('list.title'), value: formatNumber(page.employeeCount) },
    { label: t('payroll.unpaid'), value: formatRupiah(page.deductionAmount - page.repaidAmount) },
  ];
  return (
    <Hero label={t('payroll.total')} amount={formatRupiah(page.deductionAmount)} stats={stats} />
  );
}

export function PayrollScreen(): ReactNode {
  const { t } = useTranslation('employment');
  const { formatRupiah, formatShortDate } = useFormat();
  const currentMonth = getJakartaMonth(getServerToday());
  const [month, setMonth] = useState(currentMonth);
  const maxMonth = shiftMonth(currentMonth, SALARY_ADVANCE_TENOR);
  const params = { month };
  const query = usePagedQuery(
    employmentRoutes.listPayrollDeductions,
    { params, query: {} },
    { savesOffline: true },
  );
  const csvExport = useFileShare(employmentRoutes.downloadPayrollDeductions);
  const hasDeductions = query.items.length > 0;
  return (
    <ListScreen
      title={t('payroll.title')}
      query={query}
      variant="rows"
      footer={
        <Button
          variant="outline"
          icon="download-outline"
          label={t('payroll.export')}
          needsConnection
          isDisabled={!hasDeductions}
          isLoading={csvExport.isPending}
          onPress={() => csvExport.run({ params, fileName: t('payroll.fileName', params) })}
        />
      }
      listHeader={
        <>
          <MonthStepper month={month} maxMonth={maxMonth} onChange={setMonth} />
          {query.data && <PayrollHero page={query.data} />}
          {hasDeductions && <Notice message={t('payroll.explanation', params)} />}
        </>
      }
      renderItem={({ id, name, advanceCount, firstDueDate, deductionAmount }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('payroll.due', { count: advanceCount, date: formatShortDate(firstDueDate) })}
          value={formatRupiah(deductionAmount)}
          onPress={() => openScreen('Employee', { id })}
        />
      )}
      emptyState={{
        icon: 'receipt',
        tone: 'purple',
        title: t('payroll.empty.title', params),
        message: t('payroll.empty.message'),
        action:
          month === currentMonth
            ? {
                label: t('payroll.empty.action', { month: maxMonth }),
                onPress: () => setMonth(maxMonth),
              }
            : undefined,
      }}
    />
  );
}
