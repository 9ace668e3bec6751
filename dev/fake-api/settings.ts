import { authRoutes } from '@bekal/core/auth/routes';
import { notificationRoutes, type InboxItem } from '@bekal/core/notifications/routes';
import { pinRoutes } from '@bekal/core/pin/routes';
import { createPage, fakeRoute, SAMPLE_ID, type FakeRoute, type FakeState } from './fake-route';

export function createSettingsRoutes(state: FakeState): FakeRoute[] {
  const item: InboxItem = {
    id: SAMPLE_ID,
    topic: 'loans',
    title: 'Your loan was disbursed',
    body: 'Rp 9,765,000 was paid out.',
    target: { type: 'loan', id: SAMPLE_ID },
    isRead: false,
    createdAt: state.getNow(),
  };

  function markAsRead(): Record<string, never> {
    item.isRead = true;
    return {};
  }

  return [
    fakeRoute(notificationRoutes.listInbox, () => ({
      ...createPage([item]),
      unreadCount: item.isRead ? 0 : 1,
    })),
    fakeRoute(notificationRoutes.markInboxItemRead, markAsRead),
    fakeRoute(notificationRoutes.markInboxRead, markAsRead),
    fakeRoute(authRoutes.signOutOtherDevices, () => ({ revokedCount: 0 })),
    fakeRoute(pinRoutes.createPin, () => {
      state.profile = { ...state.profile, hasPin: true };
      return {};
    }),
  ];
}
