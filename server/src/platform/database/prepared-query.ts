import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import { isStaleStatement } from './errors';
import type { Tables } from './tables';

/** Returns the SQL parameter that carries one of a query's `Values`. */
export type Bind<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

export interface PreparedQueryOptions {
  /**
   * For a statement whose result is not needed. In a transaction it resolves at once and is sent
   * with the next statement, which throws its error if it fails.
   */
  isDeferred?: boolean;
}

interface PreparedStatement extends PreparedQueryOptions {
  name: string;
}

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const statementsByText = new Map<string, PreparedStatement>();
let statementCount = 0;

function registerStatement(text: string, isDeferred: boolean): void {
  statementCount += 1;
  statementsByText.set(text, { name: `statement_${statementCount}`, isDeferred });
}

export function findPreparedStatement(text: string): PreparedStatement | undefined {
  return statementsByText.get(text);
}

/**
 * Compiles a query once, and has PostgreSQL parse and plan it once per connection. PostgreSQL may
 * then use one plan for all values, so keep this for frequent inserts and lookups by key.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (db: Kysely<Tables>, bind: Bind<Values>) => Compilable<Row> | RawBuilder<Row>,
  { isDeferred = false }: PreparedQueryOptions = {},
): (db: Kysely<Tables>, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    if (!query) {
      query = buildQuery(db, (name) => sql`${new Placeholder<Values>(name)}`).compile(db);
      registerStatement(query.sql, isDeferred);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    try {
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    } catch (error) {
      // Under a new name, every connection prepares it again.
      if (isStaleStatement(error)) registerStatement(query.sql, isDeferred);
      throw error;
    }
  };
}
