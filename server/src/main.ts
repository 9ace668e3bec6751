import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { createServer } from './create-server';
import { createGateways } from './gateways/gateways';
import { systemClock } from './platform/clock';
import { openDatabase } from './platform/database/connection';
import { createLogger } from './platform/logger';
import { assertDatabaseReachable, runProgram, UsageError } from './platform/program';
import { readSettings } from './platform/settings';

const WEB_APP_DIRECTORY = resolve(import.meta.dirname, '../../web/dist');

/** The listeners stay registered: under `npm start`, Ctrl-C arrives from both the terminal and npm. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolveSignal) => {
    process.on('SIGINT', resolveSignal).on('SIGTERM', resolveSignal);
  });
}

await runProgram(async () => {
  const settings = readSettings(process.env);
  const { processRole, host, port } = settings;
  const servesHttp = processRole !== 'worker';
  if (servesHttp && !existsSync(WEB_APP_DIRECTORY)) {
    throw new UsageError(`${WEB_APP_DIRECTORY} is missing. Run \`npm run build:web\`.`);
  }

  const logger = createLogger('info');
  const db = openDatabase(settings.databaseUrl, logger);
  await assertDatabaseReachable(db);
  const server = await createServer({
    settings,
    logger,
    db,
    clock: systemClock,
    ...createGateways(settings, systemClock),
    webAppDirectory: servesHttp ? WEB_APP_DIRECTORY : undefined,
  });

  const stopSignal = waitForStopSignal();
  if (servesHttp) {
    await server.http.listen({ host, port }).catch((error: Error) => {
      throw new UsageError(`Cannot listen on HOST and PORT: ${error.message}`);
    });
  }
  if (processRole !== 'api') await server.worker.start();
  logger.info({ processRole }, 'started');

  const signal = await stopSignal;
  await server.close();
  logger.info({ signal }, 'stopped');
});
