export const eventKeys = {
  lists: ['events', 'list'],
  list: (kind, ...params) => [...eventKeys.lists, kind, ...params],
  event: (eventId) => ['events', 'event', eventId],
  notes: (eventId, readers) => ['events', 'notes', eventId, readers],
  lineupDraft: (eventId) => ['events', 'lineupDraft', eventId],
  gameRequests: (teamIds) => ['events', 'gameRequests', teamIds],
  opponents: (teamId, text) => ['events', 'opponents', teamId, text],
  feed: (uid) => ['events', 'feed', uid],
};
