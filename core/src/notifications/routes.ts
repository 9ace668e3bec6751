import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../api/schemas';
import { targetSchema } from '../api/targets';
import { NOTIFICATION_TOPICS } from './topics';

const inboxItemSchema = z.object({
  id: idSchema,
  topic: z.enum(NOTIFICATION_TOPICS),
  title: z.string(),
  body: z.string(),
  target: targetSchema,
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type InboxItem = z.output<typeof inboxItemSchema>;

export const notificationRoutes = {
  listInbox: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first, in the language of the request',
    access: ACCESS.signedIn,
    query: pageQuerySchema,
    response: createPageSchema(inboxItemSchema).extend({ unreadCount: z.int() }),
  },
  markInboxItemRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: ACCESS.signedIn,
    params: idParamsSchema,
    response: emptySchema,
  },
  markInboxRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    access: ACCESS.signedIn,
    response: emptySchema,
  },
} as const satisfies Routes;
