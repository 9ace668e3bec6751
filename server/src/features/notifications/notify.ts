import type { Target } from '@bekal/core/api/targets';
import type { Figures, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import type { NotificationTopic } from '@bekal/core/notifications/topics';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { enqueueMessages, type OutboundMessage } from '../messages/outbox';

/** One kind of notification. A feature keeps its templates in its `notifications.ts`. */
export interface NotificationTemplate {
  topic: NotificationTopic;
  title: LocalizedText;
  body: LocalizedText;
  /** Also sends mail, unless the user has no email address or has muted the topic. */
  sendsMail?: boolean;
}

export interface NotificationRecipient {
  userId: string;
  target: Target;
  figures?: Figures;
}

// Keeps one INSERT below PostgreSQL's limit of 65,535 parameters.
const BATCH_SIZE = 1000;

function renderText(text: LocalizedText, figures: Figures = {}): LocalizedText {
  return { en: formatMessage(text, figures, 'en'), id: formatMessage(text, figures, 'id') };
}

async function enqueueMail(
  context: TransactionContext,
  template: NotificationTemplate,
  recipients: NotificationRecipient[],
): Promise<void> {
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'email', 'language', 'mutedTopics'])
    .where(
      'id',
      'in',
      recipients.map((recipient) => recipient.userId),
    )
    .execute();
  const usersById = new Map(users.map((user) => [user.id, user]));

  const messages = recipients.flatMap(({ userId, figures = {} }): OutboundMessage[] => {
    const user = usersById.get(userId);
    if (!user?.email || user.mutedTopics.some((topic) => topic === template.topic)) return [];
    const subject = formatMessage(template.title, figures, user.language);
    const body = formatMessage(template.body, figures, user.language);
    return [
      {
        channel: 'mail',
        to: user.email,
        subject,
        text: `${body}\n\nBekal · ${context.settings.operator.name}`,
      },
    ];
  });
  await enqueueMessages(context, messages, 'low');
}

/** Writes to each recipient's inbox, in both languages. Call it from a job for a large audience. */
export async function notifyUsers(
  context: TransactionContext,
  template: NotificationTemplate,
  recipients: NotificationRecipient[],
): Promise<void> {
  for (let offset = 0; offset < recipients.length; offset += BATCH_SIZE) {
    const batch = recipients.slice(offset, offset + BATCH_SIZE);
    const rows = batch.map(({ userId, target, figures }) => ({
      id: generateId(),
      userId,
      topic: template.topic,
      title: JSON.stringify(renderText(template.title, figures)),
      body: JSON.stringify(renderText(template.body, figures)),
      target: JSON.stringify(target),
      createdAt: context.clock.getNow(),
    }));
    await context.db.insertInto('notifications').values(rows).execute();
    if (template.sendsMail) await enqueueMail(context, template, batch);
  }
}

export function notifyUser(
  context: TransactionContext,
  template: NotificationTemplate,
  recipient: NotificationRecipient,
): Promise<void> {
  return notifyUsers(context, template, [recipient]);
}
