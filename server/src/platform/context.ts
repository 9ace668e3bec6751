import type { Kysely, Transaction } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Tables } from './database/tables';
import type { Settings } from './settings';

/** What an operator's command has: no settings and no gateways. */
export interface DatabaseContext {
  db: Kysely<Tables>;
  clock: Clock;
}

/** What a query or rule needs, inside or outside a transaction. */
export interface DataContext extends DatabaseContext {
  settings: Settings;
  logger: Logger;
}

/** `Context` inside a transaction. It has no gateways, so nothing outside can be called. */
export type Transactional<Context extends DatabaseContext> = Omit<Context, 'db' | 'gateways'> & {
  db: Transaction<Tables>;
};

export type TransactionContext = Transactional<DataContext>;
