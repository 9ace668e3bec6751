import { employmentRoutes } from '@bekal/core/employment/routes';
import type { AdvanceAllowance } from '@bekal/core/employment/schemas';
import { PENDING_ADVANCE_STATUSES } from '@bekal/core/employment/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceHistoryRow } from '@/components/employment/AdvanceRows';
import { AllowanceHero } from '@/components/employment/AllowanceHero';
import { EmployerCard } from '@/components/employment/EmployerCard';
import { InvitationCard } from '@/components/employment/InvitationCard';
import {
  ADVANCE_POLL_INTERVAL_MS,
  useEmploymentOverview,
} from '@/components/employment/use-employment-overview';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';

function RequestHero({ allowance }: { allowance: AdvanceAllowance }): ReactNode {
  const { t } = useTranslation('advances');
  return (
    <AllowanceHero allowance={allowance}>
      {allowance.availableAmount > 0 ? (
        <Button
          isCompact
          variant="accent"
          icon="add"
          label={t('request.title')}
          onPress={() => openScreen('AdvanceRequest')}
        />
      ) : (
        <Text variant="caption" color="heroLabel">
          {t('allowance.exhausted')}
        </Text>
      )}
    </AllowanceHero>
  );
}

function NoEmployerNotice(): ReactNode {
  const { t } = useTranslation('advances');
  const email = useProfile().data?.email;
  const addEmail = { label: t('noEmployer.addEmail'), onPress: (): void => openScreen('AddEmail') };
  return (
    <Notice
      tone="info"
      title={t('noEmployer.title')}
      message={email ? t('noEmployer.withEmail', { email }) : t('noEmployer.withoutEmail')}
      action={email ? undefined : addEmail}
    />
  );
}

export function AdvanceListScreen(): ReactNode {
  const { t } = useTranslation(['advances', 'common']);
  const overviewQuery = useEmploymentOverview();
  const query = usePagedQuery(
    employmentRoutes.listAdvances,
    { query: {} },
    {
      savesOffline: true,
      getPollInterval: ({ items }) =>
        items.some(({ status }) => PENDING_ADVANCE_STATUSES.includes(status)) &&
        ADVANCE_POLL_INTERVAL_MS,
    },
  );
  const header = { title: t('common:tabs.advances'), subtitle: t('list.subtitle') };
  if (!overviewQuery.data) return <Screen {...header} query={overviewQuery} />;

  const { employment, invitations } = overviewQuery.data;
  return (
    <ListScreen
      {...header}
      query={query}
      variant="rows"
      listHeader={
        <>
          {employment && <RequestHero allowance={employment} />}
          {employment && <EmployerCard employment={employment} />}
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
          {!employment && invitations.length === 0 && <NoEmployerNotice />}
          {query.items.length > 0 && <Section title={t('list.history')} />}
        </>
      }
      renderItem={(advance) => <AdvanceHistoryRow advance={advance} />}
      emptyState={{
        icon: 'wallet',
        tone: 'purple',
        title: t('list.empty.title'),
        message: t('list.empty.message'),
      }}
    />
  );
}
