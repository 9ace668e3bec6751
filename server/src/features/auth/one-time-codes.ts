import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '@bekal/core/auth/limits';
import type { CodeSent } from '@bekal/core/auth/routes';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { sql } from 'kysely';
import type { ServerContext } from '../../feature';
import type { DataContext } from '../../platform/context';
import { areSecretsEqual, computeHmac } from '../../platform/crypto';
import { runInTransaction } from '../../platform/database/transaction';
import { generateDigits } from '../../platform/ids';
import { createCleanupSweep } from '../../platform/jobs/cleanup';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { RefusalError } from '../../platform/refusal-error';
import { enqueueMessages, type OutboundMessage } from '../messages/outbox';
import type { Contact } from '../users/users';

type CodePurpose = 'sign_in' | 'add_email' | 'reset_pin';

/** A code is valid only for the purpose, contact and user that it was sent for. */
export interface CodeScope {
  purpose: CodePurpose;
  contact: Contact;
  userId?: string;
}

export interface CodeRequester {
  language: Language;
  clientAddress: string;
}

// Mobile carriers put many subscribers behind one address, so its limit is the loosest.
const ADDRESS_LIMIT: RateLimit = {
  name: 'code_by_address',
  maxRequests: 100,
  windowMs: 15 * MINUTE_MS,
};
const RECIPIENT_LIMITS: RateLimit[] = [
  { name: 'code_by_recipient', maxRequests: 5, windowMs: 15 * MINUTE_MS },
  { name: 'code_by_recipient_daily', maxRequests: 20, windowMs: DAY_MS },
];

const CODE_SUBJECTS: Record<CodePurpose, LocalizedText> = {
  sign_in: {
    en: '{{code}} is your Bekal sign-in code',
    id: '{{code}} adalah kode masuk Bekal Anda',
  },
  add_email: {
    en: '{{code}} is your code to add this email to Bekal',
    id: '{{code}} adalah kode untuk menambahkan email ini ke Bekal',
  },
  reset_pin: {
    en: '{{code}} is your code to reset your Bekal PIN',
    id: '{{code}} adalah kode untuk mengatur ulang PIN Bekal Anda',
  },
};
const CODE_WARNING: LocalizedText = {
  en: 'It works for {{minutes}} minutes. Never share it, not even with Bekal staff.',
  id: 'Berlaku {{minutes}} menit. Jangan berikan kepada siapa pun, termasuk staf Bekal.',
};

function serializeScope({ purpose, contact, userId = '' }: CodeScope): string {
  return `${purpose}:${userId}:${contact.address}`;
}

function computeCodeHmac({ settings }: DataContext, scope: CodeScope, code: string): string {
  return computeHmac(settings.pinKey, `${serializeScope(scope)}:${code}`);
}

function createCodeMessage(
  { purpose, contact }: CodeScope,
  code: string,
  language: Language,
): OutboundMessage {
  const subject = formatMessage(CODE_SUBJECTS[purpose], { code }, language);
  const text = `${subject}. ${formatMessage(CODE_WARNING, { minutes: CODE_LIFETIME_MS / MINUTE_MS }, language)}`;
  const to = contact.address;
  return contact.type === 'email'
    ? { channel: 'mail', to, subject, text }
    : { channel: 'sms', to, text };
}

/** Sends a new code, which replaces any earlier one in the same scope. */
export async function sendOneTimeCode(
  context: ServerContext,
  scope: CodeScope,
  requester: CodeRequester,
): Promise<CodeSent> {
  if (scope.contact.type === 'phone' && !context.gateways.sms)
    throw new RefusalError('sms_not_configured');
  await enforceRateLimit(context, ADDRESS_LIMIT, requester.clientAddress);
  for (const limit of RECIPIENT_LIMITS)
    await enforceRateLimit(context, limit, scope.contact.address);

  const code = generateDigits(CODE_LENGTH);
  const expiresAt = addMilliseconds(context.clock.getNow(), CODE_LIFETIME_MS);
  const values = { codeHmac: computeCodeHmac(context, scope, code), attemptCount: 0, expiresAt };
  await runInTransaction(context, async (transaction) => {
    await transaction.db
      .insertInto('oneTimeCodes')
      .values({ ...values, scope: serializeScope(scope) })
      .onConflict((conflict) => conflict.column('scope').doUpdateSet(values))
      .execute();
    await enqueueMessages(
      transaction,
      [createCodeMessage(scope, code, requester.language)],
      'high',
    );
  });
  return { sentTo: scope.contact.address, expiresAt };
}

/**
 * Counts one attempt and, if `code` is right, deletes it and returns true. Call it outside a
 * transaction: a rollback would discard the count.
 */
export async function consumeOneTimeCode(
  context: ServerContext,
  scope: CodeScope,
  code: string,
): Promise<boolean> {
  const { db, clock } = context;
  const stored = await db
    .updateTable('oneTimeCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('scope', '=', serializeScope(scope))
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', clock.getNow())
    .returningAll()
    .executeTakeFirst();
  if (!stored || !areSecretsEqual(computeCodeHmac(context, scope, code), stored.codeHmac))
    return false;

  const { numDeletedRows } = await db
    .deleteFrom('oneTimeCodes')
    .where('scope', '=', stored.scope)
    .where('codeHmac', '=', stored.codeHmac)
    .executeTakeFirst();
  return numDeletedRows === 1n;
}

export const codeCleanupSweep = createCleanupSweep({
  name: 'delete_expired_codes',
  table: 'oneTimeCodes',
  keyColumn: 'scope',
  timeColumn: 'expiresAt',
});
