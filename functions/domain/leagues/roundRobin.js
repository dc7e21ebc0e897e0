import { range } from 'es-toolkit/math';

const gameOf = (homeTeamId, awayTeamId) => ({ homeTeamId, awayTeamId });

export const flipSides = (game) => ({ ...game, ...gameOf(game.awayTeamId, game.homeTeamId) });

function singleLeg(teamIds) {
  const ringSize = teamIds.length - 1 + (teamIds.length % 2);
  const pivot = teamIds[ringSize];
  const onRing = (place) => teamIds[(place + ringSize) % ringSize];

  return range(ringSize).map((turn) => {
    const games = range(1, (ringSize + 1) / 2).map((step) => {
      const game = gameOf(onRing(turn + step), onRing(turn - step));
      return step % 2 === 1 ? game : flipSides(game);
    });
    if (pivot === undefined) return games;
    // Turning the pivot's last three games round keeps a second leg from giving anyone three in a row.
    const pivotHosts = (turn % 2 === 1) !== turn >= ringSize - 3;
    return [...games, pivotHosts ? gameOf(pivot, onRing(turn)) : gameOf(onRing(turn), pivot)];
  });
}

/**
 * The circle method, as a list of matchdays. With an odd number of teams one rests on each.
 * Home and away alternate as far as is possible, and each leg mirrors the one before.
 */
export function roundRobin(teamIds, legs = 1) {
  const matchdays = singleLeg(teamIds);
  return range(legs).flatMap((leg) => matchdays.map((games) => (leg % 2 ? games.map(flipSides) : games)));
}

/** Deals the teams, best first, back and forth, so that groups are even in size and in strength. */
export function splitIntoGroups(teamIds, groupCount) {
  const groups = range(groupCount).map(() => []);
  teamIds.forEach((teamId, index) => {
    const place = index % (2 * groupCount);
    groups[Math.min(place, 2 * groupCount - 1 - place)].push(teamId);
  });
  return groups.sort((a, b) => b.length - a.length);
}

/** 0 → "A" */
export const groupLetter = (index) => String.fromCharCode(65 + index);
