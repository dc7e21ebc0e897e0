import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

export const SERIES_LENGTHS = [1, 3, 5, 7];

/** Games after the deciding one count for nothing. */
export function seriesState({ teamAId, teamBId, bestOf, results }) {
  const state = { winsA: 0, winsB: 0, winnerId: null };
  for (const { homeTeamId, awayTeamId, homeGoals, awayGoals } of results) {
    if (state.winnerId || homeGoals === awayGoals) continue;
    const wonByA = (homeGoals > awayGoals ? homeTeamId : awayTeamId) === teamAId;
    const wins = wonByA ? 'winsA' : 'winsB';
    state[wins] += 1;
    if (state[wins] === Math.ceil(bestOf / 2)) state.winnerId = wonByA ? teamAId : teamBId;
  }
  return state;
}

const playoffRoundsFor = (teamCount) => Math.ceil(Math.log2(teamCount));

/** The first round as pairs of seeds from 0, laid out so that the best meet last. A seed past the field is a bye. */
export function firstRoundPairs(teamCount) {
  const lines = range(playoffRoundsFor(teamCount)).reduce(
    (seeds) => seeds.flatMap((seed) => [seed, 2 * seeds.length - 1 - seed]),
    [0],
  );
  return chunk(lines, 2);
}

/**
 * Every series of the playoffs, round by round, for `seeds` (team ids, best first). The winners of slots
 * 2n and 2n + 1 meet in slot n of the next round. `contenderIds` are all who could reach the series.
 */
export function layOutBracket(seeds) {
  const lines = firstRoundPairs(seeds.length).flat();
  return range(1, playoffRoundsFor(seeds.length) + 1).flatMap((round) =>
    chunk(lines, 2 ** round).map((part, slot) => {
      const contenderIds = part.map((seed) => seeds[seed]).filter(Boolean);
      return { id: `${round}-${slot}`, round, slot, contenderIds, isBye: contenderIds.length === 1 };
    }),
  );
}

/** Whether the winner of `earlier` can reach `later`. A series leads to itself. */
export const seriesLeadsTo = (earlier, later) =>
  later.round >= earlier.round &&
  Math.floor(earlier.slot / 2 ** (later.round - earlier.round)) === later.slot;

/** The number of teams that a round is for: 2 in the final. */
export const roundSize = (round, teamCount) => 2 ** (playoffRoundsFor(teamCount) - round + 1);
