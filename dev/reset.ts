import { runProgram } from '@bekal/server/platform/program';
import {
  assertDevelopmentDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
} from './database';

await runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await assertDevelopmentDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
  console.log('Dropped the development database.');
});
