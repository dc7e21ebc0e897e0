import { forBothSides, isActive, isExternal, isGoalie, otherSide, SIDES, byJersey } from '@rinkday/domain';
import { range } from 'es-toolkit';
import { readRoster } from '../../functions/src/people/index.js';
import { play, playGame } from '../builders/games.js';

const NUMBERS_ONLY = { goalie: '30', skaters: ['4', '8', '12', '17', '21', '26', '91'] };

async function benchOf(server, teamId) {
  const roster = await readRoster(server, teamId);
  const players = roster.filter((spot) => isActive(spot) && spot.plays && !isExternal(spot)).sort(byJersey);
  if (players.length === 0) return NUMBERS_ONLY;
  return {
    goalie: players.find(isGoalie).id,
    skaters: players.filter((spot) => !isGoalie(spot)).map(({ id }) => id),
  };
}

/** Scores a fixture goal by goal, with shots and penalties, so that it ends as `goals` by side. */
export async function scoreInFull(server, league, { gameId, homeTeamId, awayTeamId, matchday }, goals) {
  const benches = { home: await benchOf(server, homeTeamId), away: await benchOf(server, awayTeamId) };
  const skater = (side, turn) => benches[side].skaters[(turn + matchday) % benches[side].skaters.length];

  const plays = SIDES.flatMap((side, half) => {
    const at = (period, minute) => `${period} ${10 * half + minute}:${10 + 7 * matchday}`;
    return [
      play.penalty(otherSide(side), at(1, 1 + 4 * (matchday % 2)), skater(otherSide(side), 5), 'hooking'),
      play.penalty(otherSide(side), at(3, 7), skater(otherSide(side), 8)),
      ...range(goals[side]).map((goal) =>
        play.goal(
          side,
          at(1 + (goal % 3), 2 + goal),
          ...range(3).map((role) => skater(side, 2 * goal + role + 3)),
        ),
      ),
      ...range(9).map((turn) =>
        play.shots(side, at(1 + (turn % 3), turn), 1 + ((turn + matchday) % 4), skater(side, turn)),
      ),
    ];
  });
  await playGame(server, { id: gameId }, league.organizer, {
    dressed: forBothSides((side) => [benches[side].goalie, ...benches[side].skaters]),
    goalies: forBothSides((side) => benches[side].goalie),
    plays,
  });
}
