export const notificationKeys = {
  latest: () => ['notifications', 'latest'],
  unread: () => ['notifications', 'unread'],
  permission: () => ['notifications', 'permission'],
};
