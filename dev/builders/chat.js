import { randomUUID } from 'node:crypto';
import { teamAudience } from '@rinkday/domain';

export const attachmentOf = (fields) => ({
  storageKey: randomUUID(),
  name: 'Tournament rules.pdf',
  mimeType: 'application/pdf',
  size: 48_000,
  width: 0,
  height: 0,
  durationSec: 0,
  ...fields,
});

/** Returns the thread's id. */
export const openDirect = async (opener, other) =>
  (await opener.call('chat.openDirect', { userId: other.id })).threadId;

/** Stores a message as its author's app would, and delivers it. Returns `{ threadId, messageId }`. */
export async function postMessage(server, threadId, author, text, { sentAt, attachment = null } = {}) {
  const params = { threadId, messageId: randomUUID() };
  const message = {
    authorId: author.id,
    text,
    attachment,
    sentAt: new Date(sentAt ?? server.contextFor().now),
  };
  await server.db.doc(`threads/${threadId}/messages/${params.messageId}`).create(message);
  await server.runTrigger('deliverMessage', { params });
  return params;
}

/** A clip as its uploader's app writes it, but for `createdAt`. */
export const clipOf = ({ game, team, uploader, ...fields }) => ({
  gameId: game.id,
  teamIds: game.teamIds,
  teamId: team.id,
  audience: teamAudience(team.id),
  playerIds: [],
  minute: '12:30',
  storageKey: randomUUID(),
  durationSec: 14,
  uploaderId: uploader.id,
  ...fields,
});

/** Stores a clip with no video behind it, and returns its id. */
export async function addClip(server, fields) {
  const clipId = randomUUID();
  await server.db
    .doc(`clips/${clipId}`)
    .create({ ...clipOf(fields), createdAt: new Date(server.contextFor().now) });
  await server.runTrigger('publishClip', { params: { clipId } });
  return clipId;
}
