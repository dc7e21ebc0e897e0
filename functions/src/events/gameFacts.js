import { otherSide, sideOf } from '@rinkday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { readDoc, readQuery, writeAll } from '../core/index.js';

function resultFor(game, teamId) {
  const side = sideOf(game, teamId);
  if (game.state !== 'final' || !side) return null;
  return { goalsFor: game.score[side], goalsAgainst: game.score[otherSide(side)] };
}

/** Puts a final score on both teams' events, so that a schedule shows it without reading the games. */
export async function copyResult({ db }, announced) {
  const events = db.collection('events');
  // The game is read again, since announcements can come out of order.
  const [game, bothSides] = await Promise.all([
    readDoc(db.doc(`games/${announced.game.id}`)),
    readQuery(events.where('gameId', '==', announced.game.id)),
  ]);
  await writeAll(db, bothSides, (batch, { id, teamId }) =>
    batch.update(events.doc(id), { result: resultFor(game, teamId) }),
  );
}

/** The new revision makes phone calendars and feeds follow. */
export async function copyOpponentName({ db }, { before, after }) {
  if (before.name === after.name) return;
  const events = db.collection('events');
  const naming = await Promise.all(
    ['opponentTeamId', 'invitedTeamId'].map((field) => readQuery(events.where(field, '==', after.id))),
  );
  await writeAll(db, naming.flat(), (batch, { id }) =>
    batch.update(events.doc(id), { opponentName: after.name, revision: FieldValue.increment(1) }),
  );
}
