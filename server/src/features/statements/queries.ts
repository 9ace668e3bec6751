import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { Statement } from '@bekal/core/statements/schemas';
import type { DataContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/pagination';
import { decryptJson } from '../../platform/encrypted-json';
import { requireFound } from '../../platform/refusal-error';

export type StatementResult = Pick<Statement, 'summary' | 'problem'>;

const UNREAD_RESULT: StatementResult = { summary: null, problem: null };

/** Returns the statements among `documentIds`, read or not, newest first. The caller checks access. */
export async function findStatements(
  context: DataContext,
  documentIds: string[],
): Promise<(Statement & { ownerId: string })[]> {
  const rows = await context.db
    .selectFrom('documents')
    .leftJoin('statements', 'statements.id', 'documents.id')
    .select(['documents.id', 'ownerId', 'fileName', 'encryptedResult'])
    .select((select) =>
      select
        .exists(
          select
            .selectFrom('loanDocuments')
            .select('loanId')
            .whereRef('documentId', '=', 'documents.id'),
        )
        .$castTo<boolean>()
        .as('isAttached'),
    )
    .where('kind', '=', 'statement')
    .where((where) => where('documents.id', '=', where.fn.any(where.val(documentIds))))
    .orderBy('documents.id', 'desc')
    .execute();
  return rows.map(({ encryptedResult, ...document }) => ({
    ...document,
    ...(encryptedResult ? decryptJson<StatementResult>(context, encryptedResult) : UNREAD_RESULT),
  }));
}

export async function getOwnedStatement(
  context: DataContext,
  ownerId: string,
  documentId: string,
): Promise<Statement> {
  const statements = await findStatements(context, [documentId]);
  return requireFound(statements.find((statement) => statement.ownerId === ownerId));
}

export async function listOwnedStatements(
  context: DataContext,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Statement>> {
  const { items, nextCursor } = await fetchPage(
    context.db
      .selectFrom('documents')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('kind', '=', 'statement'),
    query,
    { columns: ['id'], direction: 'desc' },
  );
  const documentIds = items.map(({ id }) => id);
  return { items: await findStatements(context, documentIds), nextCursor };
}
