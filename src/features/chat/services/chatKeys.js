export const chatKeys = {
  thread: (threadId) => ['chat', 'thread', threadId],
  directThreads: (personIds) => ['chat', 'directThreads', personIds],
  opening: (userId) => ['chat', 'opening', userId],
  messages: (threadId) => ['chat', 'messages', threadId],
  readMarks: () => ['chat', 'readMarks'],
  blocks: () => ['chat', 'blocks'],
  moderator: () => ['chat', 'moderator'],
  reports: (teamId) => ['chat', 'reports', teamId],
};
