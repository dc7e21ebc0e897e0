import { hasGame, newEvent, shiftInstant, signUpsCloseAt, spotIdsAnswering } from '@rinkday/domain';
import { isEqual, keyBy, omit, pick, pickBy } from 'es-toolkit';
import { hashedId, readWhereIn, recallDocs, wasCreated } from '../core/index.js';
import { stageNews } from '../notifications/index.js';
import { notifyOfEvents } from './notifyOfEvents.js';
import { reviseSignUps } from './reviseSignUps.js';
import { stageGames } from './stageGames.js';

const SHARED_WITH_OPPONENT = ['start', 'end', 'timeTbd', 'rink', 'status'];
const OPENS_PLACES = ['capacity', 'goalieCapacity', 'status', 'start'];
const REMINDER_HOURS = [24, 2];

const changedFields = ({ before, after }) => pickBy(after, (value, field) => !isEqual(value, before[field]));
const isRealChange = (change) => Object.keys(changedFields(change)).length > 0;
const changeOf = (event, fields) => ({ before: event, after: newEvent({ ...event, ...fields }) });

/** A day before sign-ups close, or two hours before for an event that is made or moved at short notice. */
const reminderTime = (event, now) =>
  REMINDER_HOURS.map((hours) => shiftInstant(signUpsCloseAt(event), { hours: -hours })).find(
    (instant) => instant > now,
  ) ?? null;

export const ownGameId = (eventId) => hashedId('game', eventId);

async function planCreations(context, fieldsList) {
  const paths = fieldsList.map(({ id }) => `events/${id}`);
  const existing = new Set((await recallDocs(context, paths)).map(({ id }) => id));
  return fieldsList
    .filter(({ id }) => !existing.has(id))
    .map((fields) => {
      const event = newEvent(fields);
      const gameId = event.gameId ?? (hasGame(event) ? ownGameId(event.id) : null);
      return { before: null, after: { ...event, gameId, remindAt: reminderTime(event, context.now) } };
    });
}

/** Two teams that agreed on a game each have an event for it, and both move as one. */
async function planForOpponents({ db }, edits) {
  const agreed = edits.filter(({ before }) => before.opponentTeamId && !before.seasonId);
  const byGame = keyBy(agreed, ({ before }) => before.gameId);
  const bothSides = await readWhereIn(db.collection('events'), 'gameId', Object.keys(byGame));
  return bothSides
    .filter((event) => !agreed.some(({ before }) => before.id === event.id))
    .map((event) => changeOf(event, pick(byGame[event.gameId].after, SHARED_WITH_OPPONENT)))
    .filter(isRealChange);
}

async function planEdits(context, { edit, cancel, restore }) {
  const asked = [
    ...edit.map(({ event, ...fields }) => changeOf(event, fields)),
    ...cancel.map((event) => changeOf(event, { status: 'cancelled' })),
    ...restore.map((event) => changeOf(event, { status: 'scheduled' })),
  ].filter(isRealChange);

  return [...asked, ...(await planForOpponents(context, asked))].map(({ before, after }) => {
    const isDueAsBefore = signUpsCloseAt(before) === signUpsCloseAt(after) && before.status === after.status;
    const remindAt = isDueAsBefore ? before.remindAt : reminderTime(after, context.now);
    return { before, after: { ...after, remindAt, revision: before.revision + 1 } };
  });
}

/**
 * The one way to schedule. Adds the writes to `writer`, a batch or a transaction, and resolves to the
 * changes as `{ before, after }`, for `settleEvents` once they are committed. Sign-ups stay as they are.
 *
 * - `create`: fields for `newEvent`. An id that exists is skipped.
 * - `edit`: each `{ event, ...fields }`, with the stored event. One that changes nothing is skipped.
 * - `cancel`, `restore`: stored events.
 *
 * Outside a season, the game and the opponent's event are made and kept in step too.
 */
export async function stageEvents(context, writer, { create = [], edit = [], cancel = [], restore = [] }) {
  const changes = [
    ...(await planCreations(context, create)),
    ...(await planEdits(context, { edit, cancel, restore })),
  ];
  await stageGames(context, writer, changes);
  for (const change of changes) {
    const ref = context.db.doc(`events/${change.after.id}`);
    if (change.before) writer.update(ref, changedFields(change));
    else writer.create(ref, omit(change.after, ['id']));
  }
  return changes;
}

// Where places are limited, someone may have joined the waitlist since the event was read.
const mayHaveWaitlist = (event) =>
  event.capacity !== null || event.goalieCapacity !== null || spotIdsAnswering(event, 'waiting').length > 0;

const mayOpenPlaces = ({ before, after }) =>
  mayHaveWaitlist(before) && OPENS_PLACES.some((field) => before[field] !== after[field]);

const movesOwnGame = ({ before, after }) => after.gameId && !after.seasonId && before.start !== after.start;
const mayBePlayed = (event, now) => event.result || event.start <= now;

/** What follows the commit of `stageEvents`: the teams are told, unless `quietly`, and waitlists move up. */
export async function settleEvents(context, changes, { quietly = false } = {}) {
  if (!quietly) await notifyOfEvents(context, changes);
  const edits = changes.filter(({ before }) => before);
  await Promise.all(
    edits.filter(mayOpenPlaces).map(({ after }) => reviseSignUps(context, after.id, (event) => event)),
  );
  const gameIds = edits
    .filter((edit) => movesOwnGame(edit) && mayBePlayed(edit.before, context.now))
    .map(({ after }) => after.gameId);
  if (gameIds.length > 0) await context.announce('gamesMoved', { gameIds });
}

/** Stages, commits and settles a plan. */
export async function changeEvents(context, plan) {
  const batch = context.db.batch();
  const changes = await stageEvents(context, batch, plan);
  const afterCommit = await stageNews(context, batch, (teller) => notifyOfEvents(teller, changes));
  if (!(await wasCreated(batch.commit()))) return [];
  await afterCommit();
  await settleEvents(context, changes, { quietly: true });
  return changes;
}
