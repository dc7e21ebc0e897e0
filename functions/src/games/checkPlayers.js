import { isSpotId, numberedPlayerId, sideOf } from '@rinkday/domain';
import { mapValues, memoize, pick } from 'es-toolkit';
import { readRoster } from '../people/index.js';

const PLAYER_FIELDS = ['playerId', 'assist1Id', 'assist2Id'];

/** The events with nobody named who is not of the team, so that no scorer can reach another's statistics. */
export function checkPlayers(context, game, events) {
  const rosterOf = memoize((teamId) => readRoster(context, teamId));
  return Promise.all(
    events.map(async (event) => {
      const named = pick(event, PLAYER_FIELDS);
      const namesSpots = [...Object.values(named), ...(event.playerIds ?? [])].some(
        (id) => id && isSpotId(id),
      );
      const roster = namesSpots && game.teamIds.includes(event.teamId) ? await rosterOf(event.teamId) : [];
      const belongs = (playerId) =>
        playerId?.startsWith(numberedPlayerId(sideOf(game, event.teamId))) ||
        roster.some(({ id }) => id === playerId);
      return {
        ...event,
        ...mapValues(named, (playerId) => (belongs(playerId) ? playerId : null)),
        ...(event.playerIds && { playerIds: event.playerIds.filter(belongs) }),
      };
    }),
  );
}
