import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { CardTransaction } from '@bekal/core/cards/schemas';
import type { Language } from '@bekal/core/i18n/language';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { generateId } from '../../platform/ids';
import type { CardTransactionRow, NewCardTransaction } from './tables';

export function insertCardTransaction(
  { db, clock }: TransactionContext,
  values: NewCardTransaction,
): Promise<CardTransactionRow> {
  return db
    .insertInto('cardTransactions')
    .values({ ...values, id: generateId(), at: clock.getNow() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findProcessorTransaction(
  { db }: DatabaseContext,
  kind: 'purchase' | 'refund',
  processorReference: string,
): Promise<CardTransactionRow | undefined> {
  return db
    .selectFrom('cardTransactions')
    .selectAll()
    .where('processorReference', '=', processorReference)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

export async function listCardTransactions(
  { db }: DatabaseContext,
  cardId: string,
  query: PageQuery,
  language: Language,
): Promise<Page<CardTransaction>> {
  const page = await fetchPage(
    db.selectFrom('cardTransactions').selectAll().where('cardId', '=', cardId),
    query,
    { columns: ['id'], direction: 'desc' },
  );
  // The server names the country because Hermes has no Intl.DisplayNames.
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return mapPage(page, (row) => ({
    ...row,
    countryName: (row.country && countryNames.of(row.country)) ?? null,
  }));
}
