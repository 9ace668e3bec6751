import { statementRoutes } from '@bekal/core/statements/routes';
import type { Statement } from '@bekal/core/statements/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { StatementCard } from '@/components/statements/StatementCard';
import { StatementUploader } from '@/components/statements/StatementUploader';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { usePagedQuery } from '@/hooks/use-api-query';
import { returnToScreen } from '@/navigation/actions';

export function BankStatementsScreen(): ReactNode {
  const { t } = useTranslation(['statements', 'score']);
  const query = usePagedQuery(
    statementRoutes.listStatements,
    { query: {} },
    { savesOffline: true },
  );
  const [selected, setSelected] = useState({ id: '', fileName: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useApiAction(statementRoutes.removeStatement, {
    onError: null,
    onSuccess: () => setIsConfirming(false),
  });

  function confirmRemoval(statement: Statement): void {
    setSelected(statement);
    setIsConfirming(true);
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        query={query}
        variant="cards"
        footer={
          query.items.length > 0 && (
            <Button label={t('score:backToScore')} onPress={() => returnToScreen('CreditScore')} />
          )
        }
        listHeader={<StatementUploader onAdded={() => query.refetch()} />}
        renderItem={(statement) => (
          <StatementCard
            statement={statement}
            onRemove={statement.isAttached ? undefined : () => confirmRemoval(statement)}
          />
        )}
        emptyState={{
          icon: 'document-text',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('list.removeTitle')}
        subtitle={t('list.removeMessage', { fileName: selected.fileName })}
        error={removal.error}
        confirmButton={{
          label: t('list.remove'),
          variant: 'danger',
          isLoading: removal.isPending,
          onPress: () => removal.run({ params: { id: selected.id } }),
        }}
      />
    </>
  );
}
