import { pbkdf2Sync } from 'node:crypto';
import type { TokenPair } from '@bekal/core/auth/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { PIN_HASH_PARAMETERS } from '@bekal/core/pin/limits';
import type { BusinessType } from '@bekal/core/users/business-types';
import type { Role } from '@bekal/core/users/roles';
import { getAccount } from '@bekal/server/features/accounts/accounts';
import { startSession } from '@bekal/server/features/auth/sessions';
import { uploadDocument } from '@bekal/server/features/documents/file-access';
import { addReviewer } from '@bekal/server/features/operator/reviewers';
import { createPin } from '@bekal/server/features/pin/pin-management';
import {
  assignRole,
  getUser,
  listReviewerIds,
  upsertUser,
} from '@bekal/server/features/users/users';
import { decideVerification } from '@bekal/server/features/verification/decision';
import { submitVerification } from '@bekal/server/features/verification/submission';
import { getBalance } from '@bekal/server/ledger/accounts';
import { runInTransaction } from '@bekal/server/platform/database/transaction';
import { generateDigits } from '@bekal/server/platform/ids';
import { createApiClient, type ApiClient } from '../api-client';
import type { Environment } from '../environment';
import { readSamplePhoto } from '../samples/documents';

export const TEST_PIN = '147258';

// Every test user shares one salt, so the slow hash is computed once.
const TEST_PIN_SALT = 'development-pin-salt';
const { iterations, keyLengthBytes } = PIN_HASH_PARAMETERS;
const TEST_PIN_HASH = pbkdf2Sync(
  TEST_PIN,
  TEST_PIN_SALT,
  iterations,
  keyLengthBytes,
  'sha256',
).toString('hex');
const TOKEN_REUSE_MS = 10 * 60_000;

export interface UserOptions {
  role: Role;
  /** Deposited through the stand-in bank. */
  balance?: Rupiah;
  email?: string;
  name?: string;
  idNumber?: string;
  businessName?: string;
  businessType?: BusinessType;
  /** Defaults to `verified`. */
  verifyStatus?: 'none' | 'pending' | 'verified';
}

/** A user whose PIN is `TEST_PIN`, with an API client that stays signed in across clock jumps. */
export interface TestUser extends ApiClient {
  id: string;
  email: string;
  pinHash: string;
  /** Starts a new session. */
  createTokens(): Promise<TokenPair>;
  getBalance(): Promise<Rupiah>;
  /** Pays into the user's virtual account through the stand-in bank. */
  depositMoney(amount: Rupiah): Promise<void>;
}

export async function loadTestUser(
  { context, apiUrl, bank, clock }: Environment,
  id: string,
): Promise<TestUser> {
  const createTokens = async (): Promise<TokenPair> =>
    startSession(context, await getUser(context, id));
  let cachedToken = { value: '', issuedAtMs: 0 };
  async function getToken(): Promise<string> {
    const nowMs = Date.parse(clock.getNow());
    if (nowMs - cachedToken.issuedAtMs > TOKEN_REUSE_MS)
      cachedToken = { value: (await createTokens()).token, issuedAtMs: nowMs };
    return cachedToken.value;
  }

  return {
    ...createApiClient(apiUrl, { pinHash: TEST_PIN_HASH, getToken }),
    id,
    email: (await getUser(context, id)).email ?? '',
    pinHash: TEST_PIN_HASH,
    createTokens,
    getBalance: () => getBalance(context, id),
    async depositMoney(amount) {
      const { virtualAccountNo } = await getAccount(context, id);
      const { responseCode } = await bank.payVirtualAccount(virtualAccountNo ?? '', amount);
      if (responseCode !== '2002500')
        throw new Error(`deposit of ${amount} failed with responseCode ${responseCode}`);
    },
  };
}

/** Returns the first reviewer, creating one if there is none. */
export async function getDefaultReviewer(environment: Environment): Promise<TestUser> {
  const [reviewerId] = (await listReviewerIds(environment.context)).sort();
  return reviewerId
    ? loadTestUser(environment, reviewerId)
    : createUser(environment, { role: 'reviewer' });
}

async function verifyCustomer(
  environment: Environment,
  userId: string,
  options: UserOptions,
): Promise<void> {
  const { context } = environment;
  const input = {
    name: options.name ?? 'Sari Wulandari',
    idNumber: options.idNumber ?? `91${generateDigits(14)}`,
    idPhotoId: (await uploadDocument(context, userId, 'id_photo', readSamplePhoto('id-card.png')))
      .id,
    selfieId: (await uploadDocument(context, userId, 'selfie', readSamplePhoto('selfie.png'))).id,
    business: {
      name: options.businessName ?? 'Toko Kenari',
      type: options.businessType ?? 'retail',
      taxNo: `0${generateDigits(15)}`,
    },
  };
  const verificationId = await runInTransaction(context, (transaction) =>
    submitVerification(transaction, userId, input),
  );
  if (options.verifyStatus === 'pending') return;
  const { id: reviewerId } = await getDefaultReviewer(environment);
  await runInTransaction(context, (transaction) =>
    decideVerification(transaction, { verificationId, reviewerId, action: 'approve' }),
  );
}

/** Creates a user through the server's own services. */
export async function createUser(
  environment: Environment,
  options: UserOptions,
): Promise<TestUser> {
  const { context } = environment;
  const { role, email = `${role}-${generateDigits(8)}@bekal.test` } = options;
  const { id } = await upsertUser(context, { type: 'email', address: email }, 'en');
  if (role === 'reviewer') await addReviewer(context, email);
  else await assignRole(context, id, role);
  await context.db
    .updateTable('users')
    .set({ pinSalt: TEST_PIN_SALT, language: 'en' })
    .where('id', '=', id)
    .execute();
  await createPin(context, id, TEST_PIN_HASH);
  if (role !== 'reviewer' && options.verifyStatus !== 'none')
    await verifyCustomer(environment, id, options);

  const user = await loadTestUser(environment, id);
  if (options.balance) await user.depositMoney(options.balance);
  return user;
}
