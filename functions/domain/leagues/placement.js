import { isLateTime, leavesTimeFor } from './iceTime.js';

const TRIES = 400_000;
const UPHILL_CHANCE = 0.02;

/** `busy` is the ice on which the game's teams play in another season. */
const avoidsOtherSeasons = ({ busy }, sheet, season) =>
  busy.every((other) => leavesTimeFor(other, sheet, season) || leavesTimeFor(sheet, other, season));

/**
 * Gives each of `games` (`{ contenderIds, busy }`, in playing order) the earliest of `ice` on which its teams are
 * free. Every team keeps the order of its own games, and so its run of home and away.
 * Returns each game's ice, or undefined where it ran out.
 */
export function placeGames(games, ice, season) {
  const queues = new Map();
  games.forEach(({ contenderIds }, index) =>
    contenderIds.forEach((teamId) => queues.set(teamId, [...(queues.get(teamId) ?? []), index])),
  );
  const placed = games.map(() => undefined);
  const lastIce = new Map();
  let remaining = games.length;

  for (const sheet of ice) {
    const isFree = (teamId) => !lastIce.has(teamId) || leavesTimeFor(lastIce.get(teamId), sheet, season);
    const next = games.findIndex(
      (game, index) =>
        game.contenderIds.every((teamId) => queues.get(teamId)[0] === index && isFree(teamId)) &&
        avoidsOtherSeasons(game, sheet, season),
    );
    if (next === -1) continue;
    placed[next] = sheet;
    for (const teamId of games[next].contenderIds) {
      queues.get(teamId).shift();
      lastIce.set(teamId, sheet);
    }
    remaining -= 1;
    if (remaining === 0) break;
  }
  return placed;
}

/** For each game, the games that its teams play just before and just after it. */
function neighboursOf(games) {
  const neighbours = games.map(() => ({ before: [], after: [] }));
  const latest = new Map();
  games.forEach(({ contenderIds }, index) => {
    for (const teamId of contenderIds) {
      if (latest.has(teamId)) {
        neighbours[index].before.push(latest.get(teamId));
        neighbours[latest.get(teamId)].after.push(index);
      }
      latest.set(teamId, index);
    }
  });
  return neighbours;
}

/** The same numbers every time, so that a season always gives the same schedule. */
function repeatableRandom() {
  let state = 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/**
 * Trades ice between nearby games until the teams' late games differ by at most one, or no more is gained.
 * Unfairness is the sum of the squared counts. Trades that leave it level, and a rare one that raises it,
 * get the search out of dead ends.
 */
export function shareLateIce(games, placed, season) {
  const ice = [...placed];
  const neighbours = neighboursOf(games);
  const lateness = (index) => Number(isLateTime(ice[index].time, season.lateFrom));
  const fits = (index) =>
    neighbours[index].before.every((other) => leavesTimeFor(ice[other], ice[index], season)) &&
    neighbours[index].after.every((other) => leavesTimeFor(ice[index], ice[other], season)) &&
    avoidsOtherSeasons(games[index], ice[index], season);

  const counts = new Map(games.flatMap(({ contenderIds }) => contenderIds.map((teamId) => [teamId, 0])));
  let unfairness = 0;
  function count(index, change) {
    for (const teamId of games[index].contenderIds) {
      const before = counts.get(teamId);
      counts.set(teamId, before + change);
      unfairness += (before + change) ** 2 - before ** 2;
    }
  }
  function trade(a, b) {
    count(a, lateness(b) - lateness(a));
    count(b, lateness(a) - lateness(b));
    [ice[a], ice[b]] = [ice[b], ice[a]];
  }
  const isEven = () => Math.max(...counts.values()) - Math.min(...counts.values()) <= 1;

  games.forEach((_, index) => count(index, lateness(index)));
  const random = repeatableRandom();
  let best = { unfairness, ice: [...ice], isEven: isEven() };
  for (let tries = TRIES; tries > 0 && !best.isEven; tries -= 1) {
    const a = Math.floor(random() * games.length);
    const b = a + 1 + Math.floor(random() * counts.size);
    if (b >= games.length) continue;
    const before = unfairness;
    trade(a, b);
    if ((unfairness > before && random() > UPHILL_CHANCE) || !fits(a) || !fits(b)) trade(a, b);
    else if (unfairness < best.unfairness) best = { unfairness, ice: [...ice], isEven: isEven() };
  }
  return best.ice;
}
