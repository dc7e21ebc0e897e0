import { byJersey, isGoalie, isSpotId, jerseyOfPlayerId, numberedPlayerId } from '@rinkday/domain';
import { compact, uniq } from 'es-toolkit/array';
import { i18n } from '@shared/libs/i18n.js';

/** `{ id, jersey, name, isGoalie }` for a roster spot, or for a player who is only a number and has no name. */
export function playerOf({ roster }, id) {
  if (!isSpotId(id)) {
    const jersey = jerseyOfPlayerId(id);
    return { id, jersey, name: jersey === null ? i18n.t('position.G') : null, isGoalie: jersey === null };
  }
  const spot = roster?.byId[id];
  return spot
    ? { id, jersey: spot.jersey, name: spot.name, isGoalie: isGoalie(spot) }
    : { id, jersey: null, name: i18n.t('games:unknownPlayer'), isGoalie: false };
}

export const playersOf = (bench, ids) =>
  uniq(compact(ids))
    .map((id) => playerOf(bench, id))
    .sort(byJersey);

/** "#11 Jules Roy" */
export const playerLabel = ({ jersey, name }) => compact([jersey !== null && `#${jersey}`, name]).join(' ');

/** "#11", or the name of a player with no number. */
export const shortPlayerLabel = ({ jersey, name }) => (jersey === null ? name : `#${jersey}`);

const NOT_A_SURNAME = /\.$|^(Jr|Sr|II|III|IV)$/;

/** "Smith" of "Sam Smith Jr.". Initials are kept whole. */
export const surnameOf = (name) => name?.split(' ').findLast((word) => !NOT_A_SURNAME.test(word)) ?? name;

/** The ids of a team's players in `summary.players` or `summary.goalies`. */
export const idsOnTeam = (lines, { teamId }) =>
  Object.keys(lines).filter((id) => lines[id].teamId === teamId);

/** Those who dressed as goalies or have been in the net. A team with none gets one without a number. */
export function goalieIdsOf(summary, bench) {
  const known = [
    ...summary.plays
      .filter(({ kind, side, playerId }) => kind === 'goalieChange' && side === bench.side && playerId)
      .map(({ playerId }) => playerId)
      .reverse(),
    ...idsOnTeam(summary.players, bench).filter((id) => playerOf(bench, id).isGoalie),
  ];
  return known.length > 0 ? known : [numberedPlayerId(bench.side)];
}
