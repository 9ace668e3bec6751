import type { ColumnType } from 'kysely';

/** Row types by table name. Each feature adds its own from its `tables.ts`, by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** A `jsonb` column. Write it with `JSON.stringify`: pg would encode an array as a SQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;
