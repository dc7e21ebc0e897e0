import { groupBy } from 'es-toolkit/array';
import { layOutBracket, seriesLeadsTo, seriesState } from './bracket.js';

const precedes = (earlier, later) => later.round > earlier.round && seriesLeadsTo(earlier, later);
const feeds = (earlier, later) => later.round === earlier.round + 1 && seriesLeadsTo(earlier, later);

/** A team that has left the league loses the series that it was still in. */
function earnedState({ teamAId, teamBId, bestOf, isBye }, results, withdrawnIds) {
  const state = seriesState({ teamAId, teamBId, bestOf, results });
  if (isBye) return { ...state, winnerId: teamAId };
  if (state.winnerId || !teamBId) return state;
  if (withdrawnIds.includes(teamBId)) return { ...state, winnerId: teamAId };
  return withdrawnIds.includes(teamAId) ? { ...state, winnerId: teamBId } : state;
}

/**
 * Works the bracket out from the results, and fills the teams into its fixtures. Team A is the higher seed.
 *
 * When a correction takes a series from a team after a later one has begun, that team stays its winner and the
 * series' `ruling` is 'pending'. The organizer then lets it stand ('stands') or has it 'reopened'.
 */
export function settlePlayoffs({
  seeds,
  bestOf,
  fixtures,
  previous = [],
  withdrawnIds = [],
  resultOf = () => undefined,
  hasBegun = () => false,
}) {
  const fixturesOf = groupBy(fixtures, ({ series }) => series.id);
  const bracket = [];
  const filled = new Map();

  function heldOver(series) {
    const before = previous.find(({ id }) => id === series.id);
    const isOverturned =
      before?.winnerId &&
      before.winnerId !== series.winnerId &&
      before.teamAId === series.teamAId &&
      before.teamBId === series.teamBId;
    if (!isOverturned || before.ruling === 'reopened') return null;
    const laterHasBegun = fixtures.some((fixture) => precedes(series, fixture.series) && hasBegun(fixture));
    return laterHasBegun ? { winnerId: before.winnerId, ruling: before.ruling ?? 'pending' } : null;
  }

  for (const { contenderIds, ...place } of layOutBracket(seeds)) {
    const winnerIds = bracket.filter((earlier) => feeds(earlier, place)).map(({ winnerId }) => winnerId);
    const entrantIds = place.round === 1 ? contenderIds : winnerIds;
    const [teamAId = null, teamBId = null] = seeds.filter((teamId) => entrantIds.includes(teamId));
    const games = (fixturesOf[place.id] ?? []).map((fixture) => {
      const [homeTeamId, awayTeamId] = fixture.higherSeedHosts ? [teamAId, teamBId] : [teamBId, teamAId];
      return { ...fixture, homeTeamId, awayTeamId };
    });
    games.forEach((game) => filled.set(game.id, game));

    const pairing = { ...place, bestOf, teamAId, teamBId, ruling: null };
    const series = { ...pairing, ...earnedState(pairing, games.map(resultOf).filter(Boolean), withdrawnIds) };
    bracket.push({ ...series, ...heldOver(series) });
  }
  return { bracket, fixtures: fixtures.map(({ id }) => filled.get(id)) };
}
