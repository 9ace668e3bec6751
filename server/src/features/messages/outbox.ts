import type { Instant } from '@bekal/core/dates/calendar';
import { sql } from 'kysely';
import type { ServerContext } from '../../feature';
import type { Gateways } from '../../gateways/gateways';
import type { Mail } from '../../gateways/mail';
import type { Sms } from '../../gateways/sms';
import type { TransactionContext } from '../../platform/context';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
import { decryptJson, encryptJson } from '../../platform/encrypted-json';
import { generateId } from '../../platform/ids';
import { enqueueJobs, type JobPriority } from '../../platform/jobs/job';
import type { Sweep } from '../../platform/jobs/sweep';

export type OutboundMessage = ({ channel: 'mail' } & Mail) | ({ channel: 'sms' } & Sms);

/** The retry interval doubles from one minute, so delivery is attempted for about 34 hours. */
const MAX_DELIVERY_ATTEMPTS = 12;

async function sendMessage({ mail, sms }: Gateways, message: OutboundMessage): Promise<void> {
  if (message.channel === 'mail') return mail.sendMail(message);
  if (!sms) throw new Error('cannot send an SMS: SMS_URL is not set');
  return sms.sendSms(message);
}

async function deliverMessage(context: ServerContext, id: string): Promise<void> {
  const { db, clock, gateways, logger } = context;
  const now = clock.getNow();
  const claimed = await db
    .updateTable('outboundMessages')
    .set({
      attemptCount: sql`attempt_count + 1`,
      nextAttemptAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ attempt_count`,
    })
    .where('id', '=', id)
    .where('nextAttemptAt', '<=', now)
    .returning(['encryptedPayload', 'attemptCount'])
    .executeTakeFirst();
  if (!claimed) return;

  try {
    await sendMessage(gateways, decryptJson<OutboundMessage>(context, claimed.encryptedPayload));
  } catch (error) {
    logger.warn({ err: error, id, attemptCount: claimed.attemptCount }, 'message delivery failed');
    if (claimed.attemptCount < MAX_DELIVERY_ATTEMPTS) return;
  }
  await db.deleteFrom('outboundMessages').where('id', '=', id).execute();
}

export const messageDeliverySweep: Sweep<ServerContext> = {
  name: 'deliver_message',
  gateway: 'messaging',
  concurrency: 8,
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('outboundMessages')
      .select('id')
      .where('nextAttemptAt', '<=', clock.getNow())
      .orderBy('nextAttemptAt')
      .limit(limit)
      .execute(),
  processItem: deliverMessage,
};

const insertMessages = prepareQuery(
  (_db, bind: Bind<{ ids: string[]; encryptedPayloads: Buffer[]; now: Instant }>) => sql`
    INSERT INTO outbound_messages (id, encrypted_payload, next_attempt_at)
    SELECT *, ${bind('now')}::timestamptz
    FROM unnest(${bind('ids')}::uuid[], ${bind('encryptedPayloads')}::bytea[])`,
  { isDeferred: true },
);

/** Stores `messages` for delivery after the transaction commits. */
export async function enqueueMessages(
  context: TransactionContext,
  messages: OutboundMessage[],
  priority: JobPriority,
): Promise<void> {
  if (messages.length === 0) return;
  const ids = messages.map(() => generateId());
  const encryptedPayloads = messages.map((message) => encryptJson(context, message));
  await insertMessages(context.db, { ids, encryptedPayloads, now: context.clock.getNow() });
  await enqueueJobs(context, messageDeliverySweep.name, ids, priority);
}
