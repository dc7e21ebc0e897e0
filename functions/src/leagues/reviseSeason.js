import { playsInLeague, settleSeason } from '@rinkday/domain';
import { omit } from 'es-toolkit';
import { hashedId, readDoc, readQuery, requireFound, reviseDoc } from '../core/index.js';
import { notifyOfEvents } from '../events/index.js';
import { bookGames } from './bookGames.js';
import { requireOrganizer } from './guards.js';
import { notifyOfOutcomes } from './notifyOfLeague.js';

async function readAround({ db }, schedule) {
  const playing = db.collection('games').where('seasonId', '==', schedule.id).where('state', '==', 'live');
  const [season, league, liveGames] = await Promise.all([
    readDoc(db.doc(`seasons/${schedule.id}`)),
    readDoc(db.doc(`leagues/${schedule.leagueId}`)),
    readQuery(playing.select()),
  ]);
  const withdrawnIds = requireFound(season).teamIds.filter((teamId) => !playsInLeague(league, teamId));
  return {
    league,
    season: { ...season, withdrawnIds },
    schedule,
    liveGameIds: liveGames.map(({ id }) => id),
  };
}

async function commitRevision(context, seasonId, change) {
  const { db, now } = context;
  let revision;
  await reviseDoc(db.doc(`schedules/${seasonId}`), async (stored, batch) => {
    const before = await readAround(context, requireFound(stored));
    const changes = await change?.(before, batch);
    const season = { ...before.season, ...changes?.season };
    const schedule = { ...stored, ...changes?.schedule };
    const idOfGame = ({ id, homeTeamId, awayTeamId }) => hashedId(stored.salt, id, homeTeamId, awayTeamId);
    const { fixtures, stages, state, championId } = settleSeason({
      ...before,
      season,
      schedule,
      idOfGame,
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
    revision = { before, after, eventChanges, isBehind: progress.isBehind };
    return { ...after.schedule, ...progress };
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
  const { before, after, eventChanges, isBehind } = await commitRevision(context, seasonId, change);
  if (!quietly) await notifyOfEvents(context, eventChanges);
  await notifyOfOutcomes(context, before, after);
  return isBehind ? reviseSeason(context, seasonId, null, { quietly }) : after;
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

/** Reads the game afresh, so that announcements that overtake each other leave its latest result. */
export async function recordResult(context, { game: { id, seasonId } }) {
  if (!seasonId) return;
  await reviseSeason(context, seasonId, async ({ schedule }) => {
    const { state, score, decidedIn, powerPlays } = await readDoc(context.db.doc(`games/${id}`));
    const results = omit(schedule.results, [id]);
    if (state === 'final')
      results[id] = { homeGoals: score.home, awayGoals: score.away, decidedIn, powerPlays };
    return { schedule: { results } };
  });
}

/** Finishes any publishing that was cut short. */
export async function catchUpSeasons(context) {
  const behind = await readQuery(context.db.collection('schedules').where('isBehind', '==', true).select());
  for (const { id } of behind) await reviseSeason(context, id);
}
