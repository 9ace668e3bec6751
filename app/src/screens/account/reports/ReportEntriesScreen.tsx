import { REPORT_CATEGORY_LABELS } from '@bekal/core/reports/categories';
import { reportRoutes } from '@bekal/core/reports/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '@/components/account/ActivityRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { Hero } from '@/components/ui/Hero';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat, useLanguage } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';

export function ReportEntriesScreen({
  params: { month, category },
}: ScreenProps<'ReportEntries'>): ReactNode {
  const { t } = useTranslation('reports');
  const { formatMonth, formatRupiah } = useFormat();
  const language = useLanguage();
  const query = usePagedQuery(
    reportRoutes.listReportEntries,
    { params: { month }, query: { category } },
    { savesOffline: true },
  );
  const report = useApiQuery(
    reportRoutes.getReport,
    { params: { month } },
    { savesOffline: true },
  ).data;
  const total =
    report &&
    [...report.cashInCategories, ...report.cashOutCategories].find(
      (candidate) => candidate.category === category,
    );
  return (
    <ListScreen
      title={
        category in REPORT_CATEGORY_LABELS ? REPORT_CATEGORY_LABELS[category][language] : t('title')
      }
      query={query}
      variant="rows"
      listHeader={total && <Hero label={formatMonth(month)} amount={formatRupiah(total.amount)} />}
      renderItem={(entry) => <ActivityRow entry={entry} />}
      emptyState={{ icon: 'bar-chart', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
