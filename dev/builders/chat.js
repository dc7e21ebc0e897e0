import { randomUUID } from 'node:crypto';
import { teamAudience } from '@rinkday/domain';
import { range } from 'es-toolkit';
import { writeAll } from '../../functions/src/core/index.js';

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

/** What an operator does in the Firebase console. */
export const appointModerator = (server, person) => server.db.doc(`moderators/${person.id}`).set({});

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

/** A history of "Message 1" to "Message <length>", a minute apart and all in the past. It is not delivered. */
export function fillThread({ db, contextFor }, threadId, author, length) {
  const start = Date.parse(contextFor().now) - (length + 1) * 60_000;
  return writeAll(db, range(1, length + 1), (batch, number) =>
    batch.create(db.doc(`threads/${threadId}/messages/${randomUUID()}`), {
      authorId: author.id,
      text: `Message ${number}`,
      attachment: null,
      sentAt: new Date(start + number * 60_000),
    }),
  );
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
