import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { getHistoryStart, seedSampleData } from '@bekal/dev/sample-data/seed';
import { WEB_APP_DIRECTORY } from '../e2e/support/web-app';

/** Calls `callback` with a temporary environment that holds the sample data, and with its users. */
export async function runWithSampleData(callback, scriptNames?) {
  const environment = await startTemporaryEnvironment({
    startsAt: getHistoryStart(),
    webAppDirectory: WEB_APP_DIRECTORY,
  });
  try {
    await callback({ environment, users: await seedSampleData(environment, scriptNames) });
  } finally {
    await environment.close();
  }
}
