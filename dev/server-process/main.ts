import { createServer } from '@bekal/server/create-server';
import { createGateways } from '@bekal/server/gateways/gateways';
import { systemClock, type Clock } from '@bekal/server/platform/clock';
import { createPool, openDatabase } from '@bekal/server/platform/database/connection';
import { createLogger } from '@bekal/server/platform/logger';
import { readSettings } from '@bekal/server/platform/settings';
import { openAdjustableClock } from '../clock';
import type { ProcessCommand } from './server-process';

const settings = readSettings(process.env);
// A test that injects faults sets LOG_LEVEL to hide the errors that it causes.
const logger = createLogger(process.env.LOG_LEVEL === 'fatal' ? 'fatal' : 'error');
const clockPool = createPool(
  { connectionString: settings.databaseUrl, max: 1, application_name: 'stand-ins' },
  logger,
);
const loadStoredClock = (): Promise<Clock> => openAdjustableClock(clockPool, systemClock.getNow());
let storedClock = await loadStoredClock();
const clock: Clock = { getNow: () => storedClock.getNow() };

const server = await createServer({
  settings,
  logger,
  clock,
  db: openDatabase(settings.databaseUrl, logger),
  ...createGateways(settings, clock),
});

async function runCommand(command: ProcessCommand): Promise<void> {
  storedClock = await loadStoredClock();
  if (command === 'run_due_work') {
    await server.worker.runDueWork().catch((error: unknown) => {
      logger.error({ err: error }, 'run_due_work failed');
    });
  }
  process.send?.('completed');
}

process.on('message', (command: ProcessCommand) => void runCommand(command));
process.on('disconnect', () => process.exit());

const { processRole, host, port } = settings;
if (processRole !== 'api') await server.worker.start();
if (processRole !== 'worker') await server.http.listen({ host, port });
process.send?.('ready');
