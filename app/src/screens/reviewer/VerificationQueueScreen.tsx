import { verificationRoutes } from '@bekal/core/verification/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';

export function VerificationQueueScreen(): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    verificationRoutes.listVerifications,
    { query: { search: useDebouncedValue(searchText) } },
    { savesOffline: false },
  );
  return (
    <ListScreen
      title={t('verifications.title')}
      query={query}
      variant="rows"
      listHeader={
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      }
      renderItem={({ id, name, role, businessName, isIdNumberInUse }) => (
        <ListRow
          icon="id-card"
          tone="info"
          title={name}
          subtitle={businessName ?? t(`common:roles.${role}`)}
          trailing={
            isIdNumberInUse ? <Pill tone="bad" label={t('verifications.idInUse')} /> : undefined
          }
          onPress={() => openScreen('VerificationReview', { id })}
        />
      )}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'good',
        title: t('emptyQueue.title'),
        message: t('emptyQueue.message'),
      }}
    />
  );
}
