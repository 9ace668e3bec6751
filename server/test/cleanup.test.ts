import { authRoutes } from '@bekal/core/auth/routes';
import { DAY_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { goldRoutes } from '@bekal/core/gold/routes';
import { setGoldPrices } from '@bekal/dev/scenarios/gold';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { advanceBy } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const investor = await createUser(environment, { role: 'investor' });

async function expectDeletionAfter(table, retentionMs) {
  const rowQuery = environment.context.db.selectFrom(table).selectAll();
  await advanceBy(environment, retentionMs - 2 * MINUTE_MS);
  expect(await rowQuery.execute()).not.toEqual([]);
  await advanceBy(environment, 2 * MINUTE_MS);
  expect(await rowQuery.execute()).toEqual([]);
}

test('an unused code is deleted when it expires', async () => {
  await investor.callRoute(authRoutes.requestSignInCode, { body: { email: investor.email } });
  await expectDeletionAfter('oneTimeCodes', 5 * MINUTE_MS);
});

test('a gold quote is deleted a day after it expires', async () => {
  await setGoldPrices(environment);
  await investor.callRoute(goldRoutes.createGoldQuote);
  await expectDeletionAfter('goldQuotes', MINUTE_MS + DAY_MS);
});

test('a session is deleted after 90 idle days', async () => {
  await investor.createTokens();
  await expectDeletionAfter('sessions', 90 * DAY_MS);
});
