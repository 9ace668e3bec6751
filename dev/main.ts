import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { runProgram, UsageError } from '@bekal/server/platform/program';
import getPort from 'get-port';
import { assertDevelopmentDatabase, createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { createDesk } from './desk/desk';
import { startEnvironment, type Environment } from './environment';
import { getHistoryStart, seedSampleData } from './sample-data/seed';
import { refreshGoldPrices } from './scenarios/gold';
import { extractCode, type ReceivedMessage } from './stand-ins/inbox';

const API_PORT = Number(process.env.DEV_API_PORT ?? 4000);
const DESK_PORT = API_PORT + 1;
const APP_PORT = Number(process.env.DEV_APP_PORT ?? 8081);
const APP_URL = `http://localhost:${APP_PORT}`;
/** This computer's address on the local network, at which a phone reaches the API and the pay pages. */
const API_HOST = process.env.DEV_API_HOST;
/** Seeding ends with the clock at the real time, so a larger lag means that it was interrupted. */
const MAX_CLOCK_LAG_MS = 60_000;
const GOLD_PRICE_CHECK_INTERVAL_MS = 60_000;

function printCode(message: ReceivedMessage): void {
  const code = extractCode(message);
  if (code) console.log(`Code for ${message.to}: ${code}`);
}

async function seedOnce(environment: Environment): Promise<void> {
  const existingUser = await environment.context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!existingUser) {
    console.log(
      'Creating six months of sample data. This happens once, and can take a minute or two.',
    );
    await seedSampleData(environment);
  } else if (Date.now() - Date.parse(environment.clock.getNow()) > MAX_CLOCK_LAG_MS) {
    throw new UsageError('Creating the sample data was interrupted. Run `npm run dev:reset`.');
  }
}

async function assertPortFree(port: number, variableName: string): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new UsageError(
      `Port ${port} is in use. Stop the program that listens on it, or set ${variableName}.`,
    );
  }
}

/** Runs Expo's development server until this process receives SIGINT or SIGTERM. */
async function runBundler(apiUrl: string): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const bundler = spawn(
    process.execPath,
    [expoCliPath, 'start', '--port', String(APP_PORT), '--localhost'],
    {
      cwd: new URL('../web', import.meta.url),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  // Given a TTY, Expo prints a QR code for Expo Go, which cannot run this web-only project.
  bundler.stdout.pipe(process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => bundler.kill(signal));
  await once(bundler, 'exit');
  if (!bundler.killed && bundler.exitCode !== 0)
    throw new Error(`Expo exited with ${bundler.exitCode ?? bundler.signalCode}`);
}

await runProgram(async () => {
  await assertPortFree(API_PORT, 'DEV_API_PORT');
  await assertPortFree(DESK_PORT, 'DEV_API_PORT');
  await assertPortFree(APP_PORT, 'DEV_APP_PORT');
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await assertDevelopmentDatabase(databaseUrl);

  const environment = await startEnvironment(databaseUrl, {
    apiPort: API_PORT,
    startsAt: getHistoryStart(),
    variables: {
      CORS_ORIGINS: `${APP_URL};http://127.0.0.1:${APP_PORT}`,
      // The stand-ins and the browser still call the API on loopback.
      ...(API_HOST && { HOST: '0.0.0.0', PUBLIC_URL: `http://${API_HOST}:${API_PORT}` }),
    },
    onMessage: printCode,
  });
  await seedOnce(environment);
  await refreshGoldPrices(environment);
  const goldPriceTimer = setInterval(
    () => void refreshGoldPrices(environment).catch(console.error),
    GOLD_PRICE_CHECK_INTERVAL_MS,
  );
  await environment.worker.start();
  const desk = createDesk(environment, APP_URL);
  const deskUrl = await desk.listen({ host: '127.0.0.1', port: DESK_PORT });
  console.log(
    `\n  App       ${APP_URL}\n  Dev desk  ${deskUrl}  (test logins and sign-in codes)\n  API       ${environment.apiUrl}\n`,
  );

  await runBundler(environment.apiUrl);
  clearInterval(goldPriceTimer);
  await Promise.all([desk.close(), environment.close()]);
});
