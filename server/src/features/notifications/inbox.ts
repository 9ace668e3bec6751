import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { Language } from '@bekal/core/i18n/language';
import type { InboxItem } from '@bekal/core/notifications/routes';
import { sql } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { requireFound } from '../../platform/refusal-error';

// The app shows "99+" above 99, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;
const IS_UNREAD = sql<boolean>`NOT is_read`;

export async function countUnread({ db }: DatabaseContext, userId: string): Promise<number> {
  const unreadRows = await db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', userId)
    .where(IS_UNREAD)
    .orderBy('id', 'desc')
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return unreadRows.length;
}

export async function listInbox(
  { db }: DatabaseContext,
  userId: string,
  query: PageQuery,
  language: Language,
): Promise<Page<InboxItem>> {
  const inboxQuery = db.selectFrom('notifications').selectAll().where('userId', '=', userId);
  const page = await fetchPage(inboxQuery, query, { columns: ['id'], direction: 'desc' });
  return mapPage(page, (row) => ({ ...row, title: row.title[language], body: row.body[language] }));
}

/** Marks the notification `id` as read, or the whole inbox if `id` is omitted. */
export async function markAsRead(
  { db }: DatabaseContext,
  userId: string,
  id?: string,
): Promise<void> {
  const update = db.updateTable('notifications').set({ isRead: true }).where('userId', '=', userId);
  if (id) requireFound(await update.where('id', '=', id).returning('id').executeTakeFirst());
  else await update.where(IS_UNREAD).execute();
}
