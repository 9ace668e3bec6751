import type { Target } from '@bekal/core/api/targets';
import type { Instant } from '@bekal/core/dates/calendar';
import type { LocalizedText } from '@bekal/core/i18n/language';
import type { NotificationTopic } from '@bekal/core/notifications/topics';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: {
      id: string;
      userId: string;
      topic: NotificationTopic;
      title: JsonColumn<LocalizedText>;
      body: JsonColumn<LocalizedText>;
      target: JsonColumn<Target>;
      isRead: Generated<boolean>;
      createdAt: Instant;
    };
  }
}
