import { loanRoutes, type LoanListQuery } from '@bekal/core/loans/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { Chips } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const GROUPS = ['outstanding', 'pending', 'closed'] as const;

export function LoanListScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const { formatRupiah } = useFormat();
  const [group, setGroup] = useState<LoanListQuery['group']>();
  const query = usePagedQuery(loanRoutes.listLoans, { query: { group } }, { savesOffline: true });
  const options = [
    { value: undefined, label: t('common:all') },
    ...GROUPS.map((value) => ({ value, label: t(`list.groups.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      variant="rows"
      listHeader={
        <Chips<typeof group>
          label={t('common:filter')}
          options={options}
          value={group}
          onChange={setGroup}
        />
      }
      renderItem={({ id, product, amount, status }) => (
        <ListRow
          {...PRODUCT_APPEARANCE[product]}
          title={formatRupiah(amount)}
          subtitle={t(`loans:products.${product}`)}
          trailing={<LoanStatusPill status={status} />}
          onPress={() => openScreen('Loan', { id })}
        />
      )}
      emptyState={{
        icon: 'cash',
        tone: 'good',
        title: t('list.empty.title'),
        message: t('list.empty.message'),
        action: { label: t('hub.simulate'), onPress: () => openScreen('Simulator') },
      }}
    />
  );
}
