import type { ActivityEntry } from '@bekal/core/accounts/routes';
import { SECOND_MS } from '@bekal/core/dates/calendar';
import { homeRoutes } from '@bekal/core/home/routes';
import { getDisplayName } from '@bekal/core/users/display-name';
import type { Profile } from '@bekal/core/users/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationPrompt } from '@/components/account/ActivationPrompt';
import { ActivityRow } from '@/components/account/ActivityRow';
import { AttentionCard } from '@/components/home/AttentionCard';
import { BalanceHero } from '@/components/home/BalanceHero';
import { Greeting } from '@/components/home/Greeting';
import { HomeShortcuts } from '@/components/home/HomeShortcuts';
import { RegulatorBanner } from '@/components/home/RegulatorBanner';
import { Screen } from '@/components/layout/Screen';
import { Card, RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

function RecentActivity({ entries }: { entries: ActivityEntry[] }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Section
      title={t('activity.recent')}
      action={{ label: t('common:seeAll'), onPress: () => openScreen('Activity') }}
    >
      <RowCard>
        {entries.length === 0 && (
          <ListRow
            icon="receipt"
            title={t('activity.empty.title')}
            subtitle={t('activity.empty.message')}
          />
        )}
        {entries.map((entry) => (
          <ActivityRow key={entry.id} entry={entry} />
        ))}
      </RowCard>
    </Section>
  );
}

function ActiveHome({ profile }: { profile: Profile }): ReactNode {
  const query = useApiQuery(
    homeRoutes.getHome,
    {},
    { savesOffline: true, getPollInterval: () => POLL_INTERVAL_MS },
  );
  const home = query.data;
  const name = getDisplayName(profile);
  const attentionItem = profile.hasPin ? home?.attentionItem : { type: 'pin' as const };
  return (
    <Screen
      title={name}
      header={<Greeting name={name} unreadCount={home?.unreadCount} />}
      query={query}
    >
      {home && (
        <>
          <BalanceHero home={home} />
          {attentionItem && <AttentionCard item={attentionItem} />}
          <HomeShortcuts hasEmployer={home.hasInvitation || home.availableAdvanceAmount !== null} />
          <RegulatorBanner />
          <RecentActivity entries={home.recentActivity} />
        </>
      )}
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const query = useProfile();
  const profile = query.data;
  if (profile?.verifyStatus === 'verified') return <ActiveHome profile={profile} />;

  const name = profile?.name ? getDisplayName(profile) : null;
  return (
    <Screen title={name ?? 'Bekal'} header={<Greeting name={name} />} query={query}>
      <Card>{profile && <ActivationPrompt profile={profile} />}</Card>
      <HomeShortcuts hasEmployer={false} />
      <RegulatorBanner />
    </Screen>
  );
}
