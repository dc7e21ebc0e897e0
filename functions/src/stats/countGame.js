import { NO_TEAM_TOTALS, recordOfSeasons, seasonsOfGame, statLineOf, sumYears } from '@rinkday/domain';
import { compact, isNull, keyBy, mapValues, omitBy, uniq, without } from 'es-toolkit';
import { readDoc, reviseDoc } from '../core/index.js';
import { readSummary } from '../games/index.js';
import { readLeagueNames } from './leagueNames.js';
import { stageCareers, stageSeasons } from './stageTotals.js';

// A phone adds games in progress to all-time totals, and only a recent game can be in both.
const RECENT_GAMES = 20;

/** What the game adds to the team as things stand now, whatever the announcement said. */
async function readResult(context, gameId, teamId) {
  const game = await readDoc(context.db.doc(`games/${gameId}`));
  const summary = game?.state === 'final' ? await readSummary(context, game) : null;
  if (summary?.state !== 'final') return { line: null, seasons: [] };
  return {
    line: statLineOf(game, summary, teamId),
    seasons: seasonsOfGame(game, await readLeagueNames(context, game)),
  };
}

/** `changes` replace entries, and a null removes one. */
const overwrite = (entries, changes) => omitBy({ ...entries, ...changes }, isNull);

/**
 * Writes the team's stat line and all totals that it is in, in one commit. Every such commit changes
 * `teamTotals/{teamId}`, so of two at the same moment the second starts again and sees the first.
 */
const countForTeam = (context, gameId, teamId) =>
  reviseDoc(context.db.doc(`teamTotals/${teamId}`), async (stored, batch) => {
    const totals = stored ?? { ...NO_TEAM_TOTALS, revision: 0 };
    const lineRef = context.db.doc(`statLines/${gameId}:${teamId}`);
    const [{ line, seasons }, formerLine] = await Promise.all([
      readResult(context, gameId, teamId),
      readDoc(lineRef),
    ]);
    if (line) batch.set(lineRef, line);
    else batch.delete(lineRef);

    const touched = (field) => uniq(compact([line, formerLine]).flatMap((version) => version[field]));
    const known = { ...totals.seasons, ...keyBy(seasons, ({ key }) => key) };
    const recounted = await stageSeasons(context, batch, {
      teamId,
      gameId,
      line,
      seasons: touched('seasonKeys').map((key) => known[key]),
    });
    const gameIds = compact([...without(totals.gameIds, gameId), line?.gameId]).slice(-RECENT_GAMES);
    const careers = await stageCareers(context, batch, { spotIds: touched('spotIds'), recounted, gameIds });

    const sums = mapValues(careers, (years) => sumYears(Object.values(years)));
    const allSeasons = overwrite(
      totals.seasons,
      Object.fromEntries(recounted.map(({ season }) => [season.key, season.record && season])),
    );
    const boardOf = (board) =>
      overwrite(
        totals[board],
        mapValues(sums, (lines) => lines[board]),
      );
    return {
      teamId,
      revision: totals.revision + 1,
      gameIds,
      seasons: allSeasons,
      record: recordOfSeasons(allSeasons),
      players: boardOf('players'),
      goalies: boardOf('goalies'),
    };
  });

/** Brings both teams' statistics in line with the game. Until it is `counted`, phones add it from its log. */
export const countGame = (context, { id, teamIds }) =>
  reviseDoc(context.db.doc(`games/${id}`), async (game) => {
    await Promise.all(teamIds.map((teamId) => countForTeam(context, id, teamId)));
    return game && { counted: game.state === 'final' };
  });
