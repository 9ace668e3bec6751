import { loanRoutes, type LoanListQuery } from '@bekal/core/loans/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { BorrowerHero, useBorrowerSummary } from '@/components/loans/BorrowerHero';
import { LoanCard } from '@/components/loans/LoanCard';
import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { usePagedQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

const GROUPS = ['outstanding', 'pending', 'closed'] as const;

export function LoanListScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const [group, setGroup] = useState<LoanListQuery['group']>();
  const summary = useBorrowerSummary().data;
  const query = usePagedQuery(loanRoutes.listLoans, { query: { group } }, { savesOffline: true });
  const options = [
    { value: undefined, label: t('common:all') },
    ...GROUPS.map((value) => ({ value, label: t(`list.groups.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('list.title')}
      headerAction={
        <IconButton
          label={t('application.title')}
          icon="add"
          onPress={() => openScreen('LoanApplication')}
        />
      }
      query={query}
      variant="cards"
      listHeader={
        <>
          {summary && summary.activeLoanCount > 0 && <BorrowerHero summary={summary} />}
          <Chips<typeof group>
            label={t('common:filter')}
            options={options}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      renderItem={(loan) => <LoanCard loan={loan} />}
      emptyState={{
        icon: 'cash',
        tone: 'good',
        title: t(`list.empty.${group ?? 'all'}`),
        message: t('list.empty.message'),
        action: { label: t('hub.simulate'), onPress: () => openScreen('Simulator') },
      }}
    />
  );
}
