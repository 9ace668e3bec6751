import DataLoader from 'dataloader';
import { sql, type AliasedRawBuilder, type Compilable, type Kysely, type RawBuilder } from 'kysely';
import { prepareQuery, type Bind, type PreparedQueryOptions } from './prepared-query';
import type { Tables } from './tables';

type Database = Kysely<Tables>;
export type ColumnType = 'uuid' | 'text' | 'integer' | 'bigint' | 'date' | 'timestamptz' | 'json';

/** The table `input`, with one row for each call in a batch. */
export type BatchInput<Input> = AliasedRawBuilder<Input, 'input'>;

interface BatchedQueryOptions<Input> extends PreparedQueryOptions {
  columnTypes: Record<keyof Input, ColumnType>;
  /** A call gets the row that has its values in these. Omit it if no rows are returned. */
  keyColumns?: (keyof Input)[];
}

/**
 * Merges calls that are made at the same time on one pool or transaction. `runBatch` returns a
 * result or an error for each input, in order.
 */
export function batchCalls<Input, Result>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (db: Database, input: Input) => Promise<Result> {
  const loadersByDatabase = new Map<Database, DataLoader<Input, Result>>();
  return (db, input) => {
    let loader = loadersByDatabase.get(db);
    if (!loader) {
      const dispatch = (inputs: readonly Input[]): Promise<(Result | Error)[]> => {
        loadersByDatabase.delete(db);
        return runBatch(db, inputs);
      };
      loader = new DataLoader(dispatch, {
        cache: false,
        // The pool's callers are woken by separate sockets, within one turn of the event loop.
        ...(!db.isTransaction && { batchScheduleFn: setImmediate }),
      });
      loadersByDatabase.set(db, loader);
    }
    return loader.load(input);
  };
}

/**
 * An array parameter whose length the planner cannot see. If it could, it would rate a plan for
 * that length above the prepared one, and plan the statement again on every call.
 */
export function hideArrayLength(array: RawBuilder<unknown>, type: ColumnType): RawBuilder<unknown> {
  return sql`(SELECT ${array}::${sql.raw(type)}[])`;
}

/** Like `prepareQuery`, for a statement with at most one row a call. Simultaneous calls share one execution. */
export function prepareBatchedQuery<Row, Input = Record<string, unknown>>(
  buildQuery: (
    db: Database,
    input: BatchInput<Input>,
    columns: (keyof Input)[],
  ) => Compilable<Row> | RawBuilder<Row>,
  { columnTypes, keyColumns = [], isDeferred }: BatchedQueryOptions<NoInfer<Input>>,
): (db: Database, input: Input) => Promise<Row | undefined> {
  const columns = Object.keys(columnTypes) as (keyof Input & string)[];
  const runQuery = prepareQuery(
    (db, bind: Bind<unknown[][]>) => {
      const arrays = columns.map((name, index) => hideArrayLength(bind(index), columnTypes[name]));
      const alias = sql`input(${sql.join(columns.map((name) => sql.id(name)))})`;
      return buildQuery(db, sql<Input>`unnest(${sql.join(arrays)})`.as<'input'>(alias), columns);
    },
    { isDeferred },
  );

  return batchCalls(async (db, inputs) => {
    const rows = await runQuery(
      db,
      columns.map((name) => inputs.map((input) => input[name])),
    );
    return inputs.map((input) =>
      rows.find((row) => keyColumns.every((name) => (row as Partial<Input>)[name] === input[name])),
    );
  });
}
