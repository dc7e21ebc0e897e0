export const notificationKeys = {
  latest: () => ['notifications', 'latest'],
  unread: () => ['notifications', 'unread'],
  unreadAbout: (topic, refId) => ['notifications', 'unreadAbout', topic, refId],
  permission: () => ['notifications', 'permission'],
};
