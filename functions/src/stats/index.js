import { NO_CAREER, linesOfSpot } from '@rinkday/domain';
import { readByIds, readQuery } from '../core/index.js';
import { countGame } from './countGame.js';
import { followLeagueNames } from './leagueNames.js';

async function exportCareer(db, career) {
  const { id: spotId, teamId, years } = { ...NO_CAREER, ...career };
  const lines = await readQuery(db.collection('statLines').where('spotIds', 'array-contains', spotId));
  const games = lines.map((line) => ({
    gameId: line.gameId,
    start: line.start,
    ...linesOfSpot(line, spotId),
  }));
  return { spotId, teamId, years, games };
}

// There is nothing to erase when a person is deleted: statistics point at spots, which then have no name.
export const stats = {
  on: {
    gameResultChanged: (context, { game }) => countGame(context, game),

    leagueEdited: followLeagueNames,

    async gamesMoved(context, { gameIds }) {
      const games = await readByIds(context.db.collection('games'), gameIds);
      for (const game of games.filter(({ state }) => state === 'final')) await countGame(context, game);
    },

    async personExported({ db }, { spots }) {
      const spotIds = spots.map(({ id }) => id);
      const careers = await readByIds(db.collection('careers'), spotIds);
      return { careers: await Promise.all(careers.map((career) => exportCareer(db, career))) };
    },
  },
};
