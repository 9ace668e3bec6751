/** Topics whose mail and device reminders a user can switch off. The inbox gets every topic. */
export const OPTIONAL_TOPICS = [
  'loans',
  'reminders',
  'transfers',
  'cards',
  'payment_links',
  'investments',
] as const;
export type OptionalTopic = (typeof OPTIONAL_TOPICS)[number];

export const NOTIFICATION_TOPICS = [...OPTIONAL_TOPICS, 'account'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
