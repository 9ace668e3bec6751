import { notificationRoutes } from '@bekal/core/notifications/routes';
import { implementRoute, type Feature } from '../../feature';
import { countUnread, listInbox, markAsRead } from './inbox';

export const notificationsFeature: Feature = {
  routes: [
    implementRoute(notificationRoutes.listInbox, async ({ context, user, query, language }) => ({
      ...(await listInbox(context, user.id, query, language)),
      unreadCount: await countUnread(context, user.id),
    })),

    implementRoute(notificationRoutes.markInboxItemRead, async ({ context, user, params }) => {
      await markAsRead(context, user.id, params.id);
      return {};
    }),

    implementRoute(notificationRoutes.markInboxRead, async ({ context, user }) => {
      await markAsRead(context, user.id);
      return {};
    }),
  ],
};
