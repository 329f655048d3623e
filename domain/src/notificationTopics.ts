/** One switch in Profile per topic. */
export const NOTIFICATION_TOPICS = [
  'invites',
  'chat',
  'whereabouts',
  'bills',
  'reminders',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
