import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { RefusalError } from '../refusal-error';
import { isDataException } from './errors';

export interface PageOrder {
  /** Non-null, non-text columns that are unique together, so the last one is usually the id. */
  columns: string[];
  direction: 'asc' | 'desc';
}

const KEY_SEPARATOR = '|';

function decodeCursor(cursor: string, order: PageOrder): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split(KEY_SEPARATOR);
  if (values.length !== order.columns.length) throw new RefusalError('field_invalid', {}, 'cursor');
  return values;
}

/** Orders `query` and returns the page that follows `page.cursor`, by key rather than by offset. */
export async function fetchPage<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  page: PageQuery,
  order: PageOrder,
): Promise<Page<Row>> {
  const keyColumns = sql.join(order.columns.map((column) => sql.ref(column)));
  let pageQuery = query
    .select(sql<string>`concat_ws(${sql.lit(KEY_SEPARATOR)}, ${keyColumns})`.as('pageKey'))
    .$castTo<Row & { pageKey: string }>()
    .limit(page.limit + 1);
  for (const column of order.columns)
    pageQuery = pageQuery.orderBy(sql.ref(column), order.direction);
  if (page.cursor) {
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    const keyValues = sql.join(decodeCursor(page.cursor, order));
    pageQuery = pageQuery.where(sql<SqlBool>`(${keyColumns}) ${operator} (${keyValues})`);
  }

  const rows = await pageQuery.execute().catch((error: unknown) => {
    throw page.cursor && isDataException(error)
      ? new RefusalError('field_invalid', {}, 'cursor')
      : error;
  });
  const items = rows.slice(0, page.limit);
  const lastKey = rows.length > page.limit ? items.at(-1)?.pageKey : undefined;
  return { items, nextCursor: lastKey ? Buffer.from(lastKey).toString('base64url') : null };
}

export function mapPage<Row, Item>(page: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(convertRow), nextCursor: page.nextCursor };
}
