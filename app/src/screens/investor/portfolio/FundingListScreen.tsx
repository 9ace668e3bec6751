import { fundingRoutes, POSITION_GROUPS } from '@bekal/core/funding/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { PositionCard } from '@/components/portfolio/PositionCard';
import { Chips } from '@/components/ui/Chips';
import { usePagedQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

export function FundingListScreen({ params }: ScreenProps<'Fundings'>): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  // A browser's address can carry any text as the group.
  const [group, setGroup] = useState(POSITION_GROUPS.find((name) => name === params?.group));
  const query = usePagedQuery(
    fundingRoutes.listPositions,
    { query: { group } },
    { savesOffline: true },
  );
  return (
    <ListScreen
      title={t('fundings.title')}
      query={query}
      variant="cards"
      listHeader={
        <Chips
          label={t('common:filter')}
          options={[
            { value: undefined, label: t('common:all') },
            ...POSITION_GROUPS.map((value) => ({ value, label: t(`fundings.groups.${value}`) })),
          ]}
          value={group}
          onChange={setGroup}
        />
      }
      renderItem={(position) => <PositionCard position={position} />}
      emptyState={{
        icon: group === 'overdue' ? 'checkmark-circle' : 'storefront',
        tone: 'good',
        title: t(`fundings.empty.${group ?? 'all'}`),
        message: t('fundings.empty.message'),
        action: { label: t('fundings.empty.action'), onPress: () => openScreen('Marketplace') },
      }}
    />
  );
}
