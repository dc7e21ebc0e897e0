import { admittedSpotIds, dropoutIds, spotIsGranted, withWaitlistAdmitted } from '@rinkday/domain';
import { difference, pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { requireFound, reviseDoc, takeSnapshot } from '../core/index.js';
import { stageNews } from '../notifications/index.js';
import { notifyOfEvent } from './notifyOfEvents.js';

export const noteRef = ({ db }, eventId, spotId) => db.doc(`answerNotes/${eventId}_${spotId}`);

/** Both teams' spares are listed on their one game, which lets them read it. */
function stageGameSpares({ db }, batch, before, after) {
  if (!after.gameId) return;
  const game = db.doc(`games/${after.gameId}`);
  const added = difference(after.externalSpotIds, before.externalSpotIds);
  const removed = difference(before.externalSpotIds, after.externalSpotIds);
  if (added.length > 0) batch.update(game, { externalSpotIds: FieldValue.arrayUnion(...added) });
  if (removed.length > 0) batch.update(game, { externalSpotIds: FieldValue.arrayRemove(...removed) });
}

async function notifyOfSignUps(context, before, after) {
  if (after.end <= context.now) return;
  for (const spotId of admittedSpotIds(before, after)) {
    const concerns = (spot) => spot.id === spotId;
    await notifyOfEvent(context, after, { kind: 'admitted', key: [spotId, context.now], concerns });
  }
  const { lineup } = after;
  if (lineup && difference(dropoutIds(lineup, after), dropoutIds(lineup, before)).length > 0) {
    const concerns = (spot) => spotIsGranted(spot, 'editLineup');
    const news = { kind: 'lineupDropout', topic: 'lineups', key: [], renew: true, concerns };
    await notifyOfEvent(context, after, news);
  }
}

/**
 * The one way to change an event's answers and spares. `decide(event, batch)` returns the event as it should
 * be, and may run more than once. Open places go to the waitlist in the same commit, and those concerned are told.
 */
export async function reviseSignUps(context, eventId, decide) {
  const { db, now } = context;
  const ref = db.doc(`events/${eventId}`);
  let afterCommit;

  async function revise(stored, batch) {
    // Those who wait come first, also in the moment after a capacity was raised.
    const decided = await decide(withWaitlistAdmitted(requireFound(stored), now), batch);
    stageGameSpares(context, batch, stored, decided);
    const withdrawn = difference(Object.keys(stored.answers), Object.keys(decided.answers));
    withdrawn.forEach((spotId) => batch.delete(noteRef(context, eventId, spotId)));
    const changes = pick(withWaitlistAdmitted(decided, now), ['answers', 'externalSpotIds']);
    const tell = (teller) => notifyOfSignUps(teller, stored, { ...stored, ...changes });
    afterCommit = await stageNews(context, batch, tell);
    return changes;
  }

  const revision = await reviseDoc(ref, revise, takeSnapshot(context, ref));
  await afterCommit();
  return revision;
}
