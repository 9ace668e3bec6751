import { createHash } from 'node:crypto';
import type { Instant } from '@bekal/core/dates/calendar';
import { createServer, type Server } from '@bekal/server/create-server';
import type { ServerContext } from '@bekal/server/feature';
import { createGateways } from '@bekal/server/gateways/gateways';
import { createPool, openDatabase } from '@bekal/server/platform/database/connection';
import { createLogger } from '@bekal/server/platform/logger';
import { readSettings } from '@bekal/server/platform/settings';
import { openAdjustableClock, type AdjustableClock } from './clock';
import { createTemporaryDatabase, dropDatabase } from './database';
import { findFreePort } from './ports';
import { startStandInBank, type StandInBank } from './stand-ins/bank/bank';
import { startStandInInbox, type ReceivedMessage, type StandInInbox } from './stand-ins/inbox';

export interface EnvironmentOptions {
  /** The clock's first reading on a new database. */
  startsAt?: Instant;
  apiPort?: number;
  /** Overrides of the server's environment variables. An empty string unsets one. */
  variables?: Record<string, string>;
  webAppDirectory?: string;
  logger?: ServerContext['logger'];
  onMessage?: (message: ReceivedMessage) => void;
}

/** The real server, with stand-ins behind its real gateways. Its worker is not started. */
export interface Environment extends Server {
  apiUrl: string;
  /** The server's environment variables, for starting further processes on the same database. */
  variables: Record<string, string>;
  clock: AdjustableClock;
  inbox: StandInInbox;
  bank: StandInBank;
  /** Moves the clock forward, as after downtime, and runs the work that became due. */
  advanceClock(instant: Instant): Promise<void>;
}

/** Thursday, 7 January 2027, 10:00 in Jakarta. */
const DEFAULT_START = '2027-01-07T03:00:00.000Z';

function deriveDevelopmentKey(name: string): string {
  return createHash('sha256').update(`bekal-development-${name}`).digest('base64');
}

const DEVELOPMENT_VARIABLES = {
  TOKEN_KEY: deriveDevelopmentKey('token'),
  PIN_KEY: deriveDevelopmentKey('pin'),
  ENCRYPTION_KEY: deriveDevelopmentKey('encryption'),
  CARD_PROCESSOR_KEY: deriveDevelopmentKey('card-processor'),
  CARD_BIN: '999001',
  MAIL_FROM: 'Bekal <no-reply@bekal.test>',
  OPERATOR_NAME: 'PT Bekal Contoh Nusantara',
  OPERATOR_REGISTRATIONS: 'Izin LPBBTI CONTOH-000/D.00/2026; Mitra distribusi SBN CONTOH-001/2026',
  COMPLAINTS_EMAIL: 'pengaduan@bekal.test',
  COMPLAINTS_PHONE: '+62 21 0000 0000',
};

export async function startEnvironment(
  databaseUrl: string,
  options: EnvironmentOptions = {},
): Promise<Environment> {
  const { logger = createLogger('error'), webAppDirectory } = options;
  const apiPort = options.apiPort ?? (await findFreePort());
  const apiUrl = `http://127.0.0.1:${apiPort}`;

  const standInPool = createPool(
    { connectionString: databaseUrl, max: 4, application_name: 'stand-ins' },
    logger,
  );
  await standInPool.query('CREATE SCHEMA IF NOT EXISTS dev');
  const clock = await openAdjustableClock(standInPool, options.startsAt ?? DEFAULT_START);
  const inbox = await startStandInInbox(options.onMessage);
  const bank = await startStandInBank(standInPool, clock, () => apiUrl);

  const variables = {
    ...DEVELOPMENT_VARIABLES,
    ...inbox.variables,
    ...bank.variables,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    ...options.variables,
  };
  const settings = readSettings(variables);
  const server = await createServer({
    settings,
    logger,
    clock,
    webAppDirectory,
    db: openDatabase(databaseUrl, logger),
    ...createGateways(settings, clock),
  });
  await server.http.listen({ host: settings.host, port: apiPort });

  return {
    ...server,
    apiUrl,
    variables,
    clock,
    inbox,
    bank,
    async advanceClock(instant) {
      await clock.advanceTo(instant);
      await server.worker.runDueWork();
    },
    async close() {
      await server.close();
      await Promise.all([inbox.close(), bank.close()]);
      await standInPool.end();
    },
  };
}

/** Starts an environment on a new database, which `close` drops. */
export async function startTemporaryEnvironment(
  options?: EnvironmentOptions,
): Promise<Environment> {
  const databaseUrl = await createTemporaryDatabase();
  const environment = await startEnvironment(databaseUrl, options);
  return {
    ...environment,
    async close() {
      await environment.close();
      await dropDatabase(databaseUrl);
    },
  };
}
