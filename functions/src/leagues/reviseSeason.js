import { playsInLeague, settleSeason } from '@rinkday/domain';
import { difference, omit } from 'es-toolkit';
import { readDoc, readQuery, requireFound, reviseDoc } from '../core/index.js';
import { settleEvents } from '../events/index.js';
import { announceResult } from '../games/index.js';
import { bookGames, gameIdIn } from './bookGames.js';
import { requireOrganizer } from './guards.js';
import { notifyOfOutcomes } from './notifyOfOutcomes.js';
import { readOtherIce } from './otherIce.js';

async function readAround({ db }, schedule) {
  const playing = db.collection('games').where('seasonId', '==', schedule.id).where('state', '==', 'live');
  const [season, league, liveGames] = await Promise.all([
    readDoc(db.doc(`seasons/${schedule.id}`)),
    readDoc(db.doc(`leagues/${schedule.leagueId}`)),
    readQuery(playing.select()),
  ]);
  return { league, season: requireFound(season), schedule, liveGameIds: liveGames.map(({ id }) => id) };
}

/** Leaving after a season was ended is no withdrawal from it, and returning after it was played out undoes none. */
function withWithdrawals(season, before, { ended }) {
  if (ended) return season;
  const isPlayedOut = season.state === 'finished' && !before.schedule.ended;
  const isOut = (id) =>
    !playsInLeague(before.league, id) || (isPlayedOut && season.withdrawnIds.includes(id));
  return { ...season, withdrawnIds: season.teamIds.filter(isOut) };
}

async function commitRevision(context, seasonId, change) {
  const { db, now } = context;
  let revision;
  await reviseDoc(db.doc(`schedules/${seasonId}`), async (stored, batch) => {
    const before = await readAround(context, requireFound(stored));
    const changes = await change?.(before, batch);
    const schedule = { ...stored, ...changes?.schedule };
    const season = withWithdrawals({ ...before.season, ...changes?.season }, before, schedule);
    // Only a cancelled game can come back, and only a later stage can get other teams.
    const mayNeedIce = stored.stages.length > 1 || stored.fixtures.some(({ cancelled }) => cancelled);
    const { fixtures, stages, state, championId } = settleSeason({
      ...before,
      season,
      schedule,
      idOfGame: (fixture) => gameIdIn(schedule, fixture),
      bookedElsewhere: mayNeedIce ? await readOtherIce(context, season) : [],
      now,
    });

    const after = {
      league: before.league,
      season: { ...season, state, championId, publishedStages: stages.length },
      schedule: { ...schedule, fixtures, stages: stages.map((stage) => omit(stage, ['tables'])) },
    };
    const { eventChanges, ...progress } = await bookGames(context, batch, after);
    batch.set(db.doc(`seasons/${seasonId}`), omit(after.season, ['id']));
    batch.set(db.doc(`standings/${seasonId}`), { leagueId: stored.leagueId, stages });
    revision = { before, after: { ...after, schedule: { ...after.schedule, ...progress } }, eventChanges };
    return revision.after.schedule;
  });
  return revision;
}

/**
 * The one way to change a season. `change({ league, season, schedule, liveGameIds }, batch)` returns new fields
 * for `season` and `schedule`, and may run more than once. Standings, series, games and events are worked out
 * again in the same commit, so two results that arrive together both count. More games than one commit holds
 * follow in further ones. With `quietly`, the teams are not told of each new game.
 */
export async function reviseSeason(context, seasonId, change, { quietly = false } = {}) {
  const { before, after, eventChanges } = await commitRevision(context, seasonId, change);
  await settleEvents(context, eventChanges, { quietly });
  await notifyOfOutcomes(context, before, after);
  for (const gameId of difference(after.schedule.voidedIds, before.schedule.voidedIds))
    await announceResult(context, gameId);
  return after.schedule.isBehind ? reviseSeason(context, seasonId, null, { quietly }) : after;
}

/** `reviseSeason`, for the league's organizers only. */
export const manageSeason = (context, seasonId, change, options) =>
  reviseSeason(
    context,
    seasonId,
    (current, batch) => {
      requireOrganizer(context, current.league.id);
      return change(current, batch);
    },
    options,
  );

/** An action that changes only the schedule: `change(current, input, context)` returns its new fields. */
export const scheduleAction = (schema, change) => ({
  schema,
  async run(context, input) {
    await manageSeason(context, input.seasonId, async (current) => ({
      schedule: await change(current, input, context),
    }));
  },
});

/** The tables that seed a stage. The first has none. */
export const readTablesBefore = async ({ db }, season, stageIndex) =>
  (await readDoc(db.doc(`standings/${season.id}`))).stages[stageIndex - 1]?.tables;
