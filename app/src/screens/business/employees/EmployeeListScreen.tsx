import { employmentRoutes } from '@bekal/core/employment/routes';
import type { EmployerSummary } from '@bekal/core/employment/schemas';
import { EMPLOYMENT_STATUSES, type EmploymentStatus } from '@bekal/core/employment/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceExplanation } from '@/components/employment/AdvanceExplanation';
import { WaitingRequestRow } from '@/components/employment/AdvanceRows';
import { EmployeeRow } from '@/components/employment/EmployeeRow';
import { InviteButton } from '@/components/employment/InviteButtons';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Section } from '@/components/ui/Section';
import { SearchField } from '@/components/ui/TextField';
import { useApiQuery, usePagedQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const PREVIEW_REQUEST_COUNT = 3;
/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 8;

function SummaryHero({ summary }: { summary: EmployerSummary }): ReactNode {
  const { t } = useTranslation('employment');
  const { formatNumber, formatRupiah } = useFormat();
  const stats = [
    { label: t('statuses.active'), value: formatNumber(summary.activeCount) },
    { label: t('statuses.invited'), value: formatNumber(summary.invitedCount) },
    { label: t('list.requests'), value: formatNumber(summary.waitingRequestCount) },
  ];
  return (
    <Hero
      label={t('list.outstanding')}
      amount={formatRupiah(summary.outstandingAmount)}
      stats={stats}
    >
      <Button
        isCompact
        variant="overlay"
        icon="receipt"
        label={t('payroll.title')}
        onPress={() => openScreen('Payroll')}
      />
    </Hero>
  );
}

function WaitingRequestsSection(): ReactNode {
  const { t } = useTranslation(['employment', 'common']);
  const { data: page } = useApiQuery(
    employmentRoutes.listAdvanceRequests,
    { query: { limit: PREVIEW_REQUEST_COUNT } },
    { savesOffline: true },
  );
  if (!page?.items.length) return null;
  const seeAll = { label: t('common:seeAll'), onPress: (): void => openScreen('WaitingRequests') };
  return (
    <Section title={t('requests.title')} action={page.nextCursor ? seeAll : undefined}>
      <RowCard>
        {page.items.map((advance) => (
          <WaitingRequestRow key={advance.id} advance={advance} />
        ))}
      </RowCard>
    </Section>
  );
}

function NoEmployeesScreen({ query }: { query: ApiQuery<unknown> }): ReactNode {
  const { t } = useTranslation('employment');
  return (
    <Screen title={t('list.title')} query={query} footer={<InviteButton />}>
      <EmptyState
        icon="people"
        tone="purple"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
      />
      <AdvanceExplanation />
    </Screen>
  );
}

export function EmployeeListScreen(): ReactNode {
  const { t } = useTranslation(['employment', 'common']);
  const [status, setStatus] = useState<EmploymentStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const summaryQuery = useApiQuery(employmentRoutes.getEmployerSummary, {}, { savesOffline: true });
  const query = usePagedQuery(
    employmentRoutes.listEmployees,
    { query: { status, search } },
    { savesOffline: !search },
  );
  const summary = summaryQuery.data;
  if (!summary) return <Screen title={t('list.title')} query={summaryQuery} />;
  if (!status && !search && query.data?.items.length === 0)
    return <NoEmployeesScreen query={query} />;

  const options = [
    { value: undefined, label: t('common:all') },
    ...EMPLOYMENT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
  const employeeCount = summary.activeCount + summary.invitedCount;
  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      variant="rows"
      footer={<InviteButton />}
      listHeader={
        <>
          <SummaryHero summary={summary} />
          <WaitingRequestsSection />
          <Section title={t('list.team')}>
            {(employeeCount >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
              <SearchField
                label={t('list.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            <Chips<typeof status>
              label={t('common:filter')}
              options={options}
              value={status}
              onChange={setStatus}
            />
          </Section>
        </>
      }
      renderItem={(employee) => (
        <EmployeeRow
          employee={employee}
          subtitle={t('salaryPerMonth', { monthlySalary: employee.monthlySalary })}
          onPress={() => openScreen('Employee', { id: employee.id })}
        />
      )}
      emptyState={{
        icon: 'people',
        tone: 'purple',
        title: t('list.noMatch.title'),
        message: t('list.noMatch.message'),
      }}
    />
  );
}
