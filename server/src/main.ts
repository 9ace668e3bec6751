import { resolve } from 'node:path';
import { createServer } from './create-server';
import { createSnapBank } from './gateways/bank/bank';
import { createSmtpSender } from './gateways/mail';
import { createHttpSmsSender } from './gateways/sms';
import { systemClock } from './platform/clock';
import { openDatabase } from './platform/database/connection';
import { createLogger } from './platform/logger';
import { runProgram } from './platform/program';
import { readSettings } from './platform/settings';

await runProgram(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger('info');
  const server = await createServer({
    settings,
    logger,
    clock: systemClock,
    db: openDatabase(settings.databaseUrl, logger),
    mail: createSmtpSender(settings.mail),
    sms: settings.sms && createHttpSmsSender(settings.sms),
    bank: settings.bank && createSnapBank(settings.bank, systemClock),
    webAppDirectory: resolve(import.meta.dirname, '../../web/dist'),
  });

  if (settings.processRole !== 'api') await server.worker.start();
  if (settings.processRole !== 'worker')
    await server.http.listen({ host: settings.host, port: settings.port });
  logger.info({ processRole: settings.processRole }, 'started');

  const signal = await new Promise<string>((resolveSignal) => {
    process.once('SIGINT', resolveSignal).once('SIGTERM', resolveSignal);
  });
  await server.close();
  logger.info({ signal }, 'stopped');
});
