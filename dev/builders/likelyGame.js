import {
  byJersey,
  forBothSides,
  isActive,
  isExternal,
  isGoalie,
  numberedPlayerId,
  otherSide,
  secondsToClock,
  SIDES,
  teamIdOn,
} from '@rinkday/domain';
import { partition, range, sortBy, uniq } from 'es-toolkit';
import { readDoc } from '../../functions/src/core/index.js';
import { readRoster } from '../../functions/src/people/index.js';
import { play, playGame } from './games.js';

const CALLS = ['tripping', 'hooking', 'slashing', 'interference'];

/** Park and Miller's generator, so that the same seed gives the same game. */
function diceFrom(seed) {
  let state = (seed + 1) * 1_000_003;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    below: (limit) => Math.floor(roll() * limit),
    favourFirst: (list) => list[Math.floor(roll() ** 1.6 * list.length)],
  };
}

async function benchOf(server, game, side) {
  const teamId = teamIdOn(game, side);
  const roster = game.teamIds.includes(teamId) ? await readRoster(server.contextFor(), teamId) : [];
  const [goalies, skaters] = partition(
    roster.filter((spot) => isActive(spot) && spot.plays).sort(byJersey),
    isGoalie,
  );
  const regulars = sortBy(
    skaters.filter((spot) => !isExternal(spot)),
    [(spot) => spot.position !== 'F', (spot) => !spot.userId],
  );
  return {
    goalies: [...goalies.map(({ id }) => id), numberedPlayerId(side, 1)],
    skaters:
      regulars.length > 0
        ? regulars.map(({ id }) => id)
        : [9, 21, 4, 15, 27].map((jersey) => numberedPlayerId(side, jersey)),
  };
}

/**
 * Plays a believable game to the `score` (`{ home, away }`) in regulation, with both teams' own rosters.
 * With `backup`, the home team's second goalie is in net.
 */
export async function playLikelyGame(server, { id }, scorer, { score, seed = 0, backup = false }) {
  const game = await readDoc(server.db.doc(`games/${id}`));
  const [home, away] = await Promise.all(SIDES.map((side) => benchOf(server, game, side)));
  const benches = { home, away };
  const { periodSeconds } = game.rules;
  const { below, favourFirst } = diceFrom(seed);
  const skaterOf = (side) => favourFirst(benches[side].skaters);

  /** A moment in a script's words, and the one a minute before it. */
  function anyMoment() {
    const period = below(periodSeconds.length);
    const seconds = 70 + below(periodSeconds[period] - 80);
    return [seconds, seconds - 60].map((time) => `${period + 1} ${secondsToClock(time)}`);
  }
  const penalty = (side, time) => play.penalty(side, time, skaterOf(side), CALLS[below(CALLS.length)]);
  function goal(side) {
    const [time, before] = anyMoment();
    const scored = play.goal(side, time, ...uniq(range(3).map(() => skaterOf(side))));
    return below(5) === 0 ? [penalty(otherSide(side), before), scored] : [scored];
  }

  const plays = SIDES.flatMap((side) => [
    ...range(score[side]).flatMap(() => goal(side)),
    ...range(14 + below(10)).flatMap(() => play.shots(side, anyMoment()[0], 1, skaterOf(side))),
    ...range(1 + below(3)).map(() => penalty(side, anyMoment()[0])),
  ]);
  return playGame(server, game, scorer, {
    dressed: forBothSides((side) => benches[side].skaters),
    goalies: { home: home.goalies[backup ? 1 : 0], away: away.goalies[0] },
    plays: sortBy(plays, ['period', 'clock']),
  });
}
