import { deliverNews } from './deliverNews.js';

/**
 * The one path by which people are told things: always the in-app list, then push and mail as their
 * toggles allow. A dependent's go to the guardians, and the caller is not told of their own doing.
 *
 * - `key`: parts that name this piece of news. An account hears each key once, so a repeat is harmless.
 * - `userIds`: who it concerns. Nulls (spots without an account) are skipped.
 * - `exceptIds`: accounts to leave out, even as guardians.
 * - `topic`: one of NOTIFICATION_TOPICS. `kind` and `refId` say what happened, and to what.
 * - `text`: never holds a person's name. `link`: the app path that it opens.
 * - `byMail`: also send it by e-mail, for news that must reach a closed app.
 * - `renew`: tell the same key again once the last one has been read.
 */
export async function notify(context, { exceptIds = [], ...fields }) {
  const news = { ...fields, exceptIds: [...exceptIds, context.uid] };
  if (news.userIds.every((id) => !id)) return;
  if (context.outbox) context.outbox.push(news);
  else await deliverNews(context, news);
}
