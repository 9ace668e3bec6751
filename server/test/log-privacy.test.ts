import { authRoutes } from '@bekal/core/auth/routes';
import { cardRoutes } from '@bekal/core/cards/routes';
import { pinRoutes } from '@bekal/core/pin/routes';
import { userRoutes } from '@bekal/core/users/routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { createApiClient } from '@bekal/dev/api-client';
import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createPaymentLink, payLink } from '@bekal/dev/scenarios/payment-links';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { getDefaultReviewer, loadTestUser } from '@bekal/dev/scenarios/users';
import { postProcessorMessage } from '@bekal/dev/stand-ins/card-processor';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PURCHASE_PATH } from '../src/features/cards/processor/protocol';
import { createLogger } from '../src/platform/logger';
import { startTestEnvironment } from './support/environment';
import { prepareVerification } from './support/verification';

const EMAIL = 'owner@example.test';
const secrets = {
  pinHash: 'a1'.repeat(32),
  wrongPinHash: 'b2'.repeat(32),
  newPinHash: 'c3'.repeat(32),
};

let log = '';
const environment = await startTestEnvironment({
  logger: createLogger('trace', { write: (line) => (log += line) }),
});
const { apiUrl, context, inbox, worker } = environment;

async function receiveCode() {
  await worker.drainJobs();
  return findLatestCode(inbox, EMAIL);
}

async function signUp() {
  const client = createApiClient(apiUrl);
  await client.callRoute(authRoutes.requestSignInCode, { body: { email: EMAIL } });
  const code = await receiveCode();
  const { user, refreshToken } = await client.callRoute(authRoutes.verifySignInCode, {
    body: { email: EMAIL, code },
  });
  const { token } = await client.callRoute(authRoutes.refreshTokens, { body: { refreshToken } });
  Object.assign(secrets, { signInCode: code, token, refreshToken });

  const owner = createApiClient(apiUrl, { pinHash: secrets.pinHash, getToken: () => token });
  await owner.callRoute(userRoutes.chooseRole, { body: { role: 'business', consent: true } });
  await owner.callRoute(pinRoutes.createPin, { body: { newPinHash: secrets.pinHash } });
  return { ...(await loadTestUser(environment, user.id)), ...owner };
}

async function verifyIdentity(owner) {
  const body = await prepareVerification(owner);
  Object.assign(secrets, { idNumber: body.idNumber, taxNumber: body.business.taxNo });
  await owner.callRoute(verificationRoutes.submitVerification, { body });
  const reviewer = await getDefaultReviewer(environment);
  const { listVerifications, getVerification, approveVerification } = verificationRoutes;
  await reviewer.callRoute(listVerifications, { query: { search: body.idNumber } });
  const params = { id: (await reviewer.callRoute(listVerifications)).items[0].id };
  await reviewer.callRoute(getVerification, { params });
  await reviewer.callRoute(approveVerification, { params });
}

async function moveMoney(owner) {
  await owner.depositMoney(5_000_000);
  await sendTransfer(owner);
  const link = await createPaymentLink(environment, owner);
  secrets.payLinkToken = link.url.split('/').at(-1);
  await payLink(environment, link.id, 'qris');
  const { id } = await createCard(owner, { balance: 1_000_000 });
  secrets.cardNumber = (await owner.callRoute(cardRoutes.revealCard, { params: { id } })).number;
  await chargeCard(environment, id, { amount: 100_000 });
  await owner.sendRequest(cardRoutes.revealCard, { params: { id }, pinHash: secrets.wrongPinHash });
}

async function sendMalformedSecrets() {
  await postProcessorMessage(environment, PURCHASE_PATH, { cardNumber: secrets.cardNumber });
  for (const secret of Object.values(secrets)) {
    const headers = { 'content-type': 'application/json' };
    await fetch(`${apiUrl}/auth/verify`, {
      method: 'POST',
      headers,
      body: `{"code": '${secret}'}`,
    });
    await fetch(`${apiUrl}/unknown/${secret}`);
    await fetch(`${apiUrl}/pay/${secret}%`);
  }
}

/** PostgreSQL's error for a violated constraint quotes the whole row. */
async function failPinResetInDatabase(owner) {
  await owner.callRoute(pinRoutes.requestPinResetCode);
  secrets.resetCode = await receiveCode();
  await sql`ALTER TABLE users ADD CONSTRAINT planted_failure CHECK (false) NOT VALID`.execute(
    context.db,
  );
  await owner.sendRequest(pinRoutes.resetPin, {
    body: { code: secrets.resetCode, idNumber: secrets.idNumber, newPinHash: secrets.newPinHash },
  });
}

const owner = await signUp();
await verifyIdentity(owner);
await moveMoney(owner);
await sendMalformedSecrets();
await failPinResetInDatabase(owner);

test.each(['/cards/:id/reveal', 'deliver_message', 'planted_failure'])(
  'the log records %s',
  (text) => {
    expect(log).toContain(text);
  },
);

test.each(Object.entries({ ...secrets, emailAddress: EMAIL }))(
  'the log holds no %s',
  (_name, secret) => {
    // Word boundaries keep a six-digit code from matching inside a timestamp.
    const pattern = new RegExp(`(?<!\\w)${secret.replaceAll('.', '\\.')}(?!\\w)`);
    expect(log.split('\n').filter((line) => pattern.test(line))).toEqual([]);
  },
);
