import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Employee } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceHistoryRow } from '@/components/employment/AdvanceRows';
import { AllowanceHero } from '@/components/employment/AllowanceHero';
import { EmployeeActions } from '@/components/employment/EmployeeActions';
import { EmployeeRow } from '@/components/employment/EmployeeRow';
import { InviteButton, ResendButton } from '@/components/employment/InviteButtons';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';

function EmployeeCard({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation('employment');
  const { formatDate, formatRupiah } = useFormat();
  const { name, email, monthlySalary, invitedAt, joinedAt, endedAt } = employee;
  return (
    <Card>
      <Column gap="tiny">
        <EmployeeRow employee={employee} subtitle={name && email} />
        <Divider />
      </Column>
      <DetailRow label={t('monthlySalary')} value={formatRupiah(monthlySalary)} />
      <DetailRow
        label={t(joinedAt ? 'employee.joined' : 'employee.invited')}
        value={formatDate(joinedAt ?? invitedAt)}
      />
      {endedAt !== null && <DetailRow label={t('statuses.ended')} value={formatDate(endedAt)} />}
    </Card>
  );
}

export function EmployeeScreen({ params }: ScreenProps<'Employee'>): ReactNode {
  const { t } = useTranslation(['employment', 'common']);
  const employeeQuery = useApiQuery(
    employmentRoutes.getEmployee,
    { params },
    { savesOffline: true },
  );
  const query = usePagedQuery(
    employmentRoutes.listEmployeeAdvances,
    { params, query: {} },
    { savesOffline: true },
  );
  const employee = employeeQuery.data;
  if (!employee) return <Screen title={t('employee.title')} query={employeeQuery} />;

  const { status } = employee;
  const footers = {
    invited: <ResendButton employee={employee} />,
    active: null,
    ended: <InviteButton formerEmployee={employee} />,
  };
  return (
    <ListScreen
      title={t('employee.title')}
      query={query}
      variant="rows"
      footer={footers[status]}
      listHeader={
        <>
          <EmployeeCard employee={employee} />
          {status === 'active' && <AllowanceHero allowance={employee} />}
          <EmployeeActions employee={employee} />
          {query.items.length > 0 && <Section title={t('common:tabs.advances')} />}
        </>
      }
      renderItem={(advance) => <AdvanceHistoryRow advance={advance} />}
      emptyState={{
        icon: status === 'invited' ? 'mail-unread' : 'wallet',
        tone: 'purple',
        title: t(`employee.empty.${status}.title`),
        message: t(`employee.empty.${status}.message`),
      }}
    />
  );
}
