import { dayOf } from '@rinkday/domain';

const RUN_GAP_MS = 5 * 60_000;

/**
 * Rows for messages that come newest first. A run is what one author wrote without a pause, and is drawn
 * as one group. Days are the phone's, unless `timeZone` says otherwise.
 */
export function timelineOf(messages, { firstUnreadId, timeZone } = {}) {
  const days = messages.map(({ sentAt }) => dayOf(sentAt, timeZone));
  const rows = messages.map((message, index) => {
    const earlier = messages[index + 1];
    const startsDay = days[index] !== days[index + 1];
    const startsUnread = message.id === firstUnreadId;
    const startsRun =
      startsDay ||
      startsUnread ||
      earlier.authorId !== message.authorId ||
      Date.parse(message.sentAt) - Date.parse(earlier.sentAt) > RUN_GAP_MS;
    return { message, startsDay, startsUnread, startsRun };
  });
  return rows.map((row, index) => ({ ...row, endsRun: rows[index - 1]?.startsRun ?? true }));
}
