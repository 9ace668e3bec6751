import { statementRoutes } from '@bekal/core/statements/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { findRefusal } from '@/services/api/problem';
import type { ApplicationDocument } from '@/services/loan-application';
import { showError } from '@/services/toast';
import { StatementCard } from './StatementCard';
import { StatementUploader } from './StatementUploader';
import { findCoveredPeriod, useRecentStatements } from './use-recent-statements';

interface StatementUploadsProps {
  documents: ApplicationDocument[];
  onAdd: (document: ApplicationDocument) => void;
  onRemove: (documentId: string) => void;
}

function AttachedStatement({
  document,
  onRemoved,
}: {
  document: ApplicationDocument;
  onRemoved: () => void;
}): ReactNode {
  const params = { id: document.id };
  const { data: statement } = useApiQuery(
    statementRoutes.getStatement,
    { params },
    { savesOffline: false },
  );
  const removal = useApiAction(statementRoutes.removeStatement, {
    onSuccess: onRemoved,
    // A file that is already gone, or that an earlier application keeps, still leaves this one.
    onError: (error) => (findRefusal(error) ? onRemoved() : showError(error)),
  });
  return (
    <StatementCard
      statement={statement ?? document}
      onRemove={() => ('isReused' in document ? onRemoved() : removal.run({ params }))}
    />
  );
}

/** Offers the statements that were uploaded for the score or for another application. */
function SavedStatementsCard({
  documents,
  onAdd,
}: Omit<StatementUploadsProps, 'onRemove'>): ReactNode {
  const { t } = useTranslation('statements');
  const statements = useRecentStatements().filter(
    ({ id }) => !documents.some((document) => document.id === id),
  );
  const period = findCoveredPeriod(statements);
  if (!period) return null;

  function addStatements(): void {
    for (const { id, fileName } of statements)
      onAdd({ id, fileName, kind: 'statement', isReused: true });
  }

  return (
    <RowCard>
      <ListRow
        icon="documents"
        tone="good"
        title={t('reuse', { count: statements.length })}
        subtitle={t('period', period)}
        trailing={<Icon name="add-circle" size={24} color="good" />}
        onPress={addStatements}
      />
    </RowCard>
  );
}

/** The bank statements attached to an application, and the control that adds more. */
export function StatementUploads({ documents, onAdd, onRemove }: StatementUploadsProps): ReactNode {
  return (
    <Column>
      {documents.map((document) => (
        <AttachedStatement
          key={document.id}
          document={document}
          onRemoved={() => onRemove(document.id)}
        />
      ))}
      <SavedStatementsCard documents={documents} onAdd={onAdd} />
      <StatementUploader onAdded={onAdd} />
    </Column>
  );
}
