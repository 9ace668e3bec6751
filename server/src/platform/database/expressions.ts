import type { Rupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** `SUM` as a number that is 0 for no rows. A bare `SUM(bigint)` is `numeric`, which pg returns as text. */
export function sumAmounts(
  column: string,
  filter: RawBuilder<unknown> = sql`true`,
): RawBuilder<Rupiah> {
  return sql<Rupiah>`COALESCE(SUM(${sql.ref(column)}) FILTER (WHERE ${filter}), 0)::bigint`;
}

/** True if any of `columns` contains `search`, ignoring case. Always true for an empty search. */
export function matchSearch(columns: string[], search: string | undefined): RawBuilder<SqlBool> {
  if (!search) return sql<SqlBool>`true`;
  const conditions = columns.map(
    (column) => sql`strpos(lower(${sql.ref(column)}), lower(${search})) > 0`,
  );
  return sql<SqlBool>`(${sql.join(conditions, sql` OR `)})`;
}
