import type { NotificationTopic } from '@bekal/core/notifications/topics';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const TOPIC_APPEARANCE: Record<NotificationTopic, { icon: IconName; tone: Tone }> = {
  reminders: { icon: 'calendar', tone: 'waiting' },
  loans: { icon: 'cash', tone: 'good' },
  transfers: { icon: 'swap-horizontal', tone: 'info' },
  cards: { icon: 'card', tone: 'purple' },
  payment_links: { icon: 'link', tone: 'info' },
  investments: { icon: 'trending-up', tone: 'good' },
  account: { icon: 'shield-checkmark', tone: 'purple' },
};
