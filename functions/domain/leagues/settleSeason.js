import { sortBy } from 'es-toolkit/array';
import { groupsOfStage } from './draftStage.js';
import { findIceClash, teamsOfFixture } from './fixtureEdits.js';
import { settlePlayoffs } from './playoffs.js';
import { seedingOf } from './reseeding.js';
import { computeStandings } from './standings.js';

function settleTables(season, stage, fixtures, { resultOf, hasBegun, ended }) {
  const isOff = (fixture) =>
    ended ||
    fixture.calledOff ||
    teamsOfFixture(fixture).some((teamId) => season.withdrawnIds.includes(teamId));
  const games = fixtures.map((fixture) => ({ ...fixture, cancelled: isOff(fixture) && !hasBegun(fixture) }));
  const results = sortBy(games, ['start']).map(resultOf).filter(Boolean);
  const tables = groupsOfStage(stage, stage.seeds).map((teamIds) => ({
    rows: computeStandings({ ...season, teamIds, results }),
  }));
  const isComplete = games.every((game) => game.cancelled || resultOf(game));
  const leaders = tables.flatMap(({ rows }) => rows.filter(({ rank }) => rank === 1));
  const winnerId = isComplete && leaders.length === 1 ? leaders[0].teamId : null;
  return { fixtures: games, tables, bracket: null, isComplete, winnerId };
}

function settleBracket({ withdrawnIds }, stage, fixtures, { gameIdOf, resultOf, hasBegun, ended }) {
  const previous = stage.bracket ?? [];
  const settled = settlePlayoffs({ ...stage, fixtures, previous, withdrawnIds, resultOf, hasBegun });
  const isDecided = ({ series }) => settled.bracket.some(({ id, winnerId }) => id === series.id && winnerId);
  const games = settled.fixtures.map((fixture) => ({
    ...fixture,
    cancelled: (ended || isDecided(fixture)) && !hasBegun(fixture),
  }));
  const bracket = settled.bracket.map((series) => {
    const own = games.filter((game) => game.series.id === series.id);
    return { ...series, gameIds: own.map(gameIdOf).filter(Boolean) };
  });
  const { winnerId } = bracket.at(-1);
  return { fixtures: games, tables: null, bracket, isComplete: Boolean(winnerId), winnerId };
}

const isOn = (fixture) => Boolean(fixture.gameId) && !fixture.cancelled;

/** A game that comes on late, comes back or gets other teams needs a new time if its own has passed or clashes. */
function lostItsIce(fixture, before, fixtures, { bookedElsewhere, season, schedule, now }) {
  const wasOn = isOn(before) && before.gameId === fixture.gameId;
  if (wasOn || !isOn(fixture)) return false;
  const hasPassed = fixture.start < now && fixture.start > schedule.stages[fixture.stageIndex].publishedAt;
  const mayClash = before.cancelled || Boolean(before.gameId || fixture.series);
  return hasPassed || (mayClash && Boolean(findIceClash(fixture, [...fixtures, ...bookedElsewhere], season)));
}

/**
 * Works a season out from its published stages and their results: tables, series, which games are on,
 * its state and its champion. Nothing is carried over but rulings, so a correction needs no path of its own.
 * `idOfGame(fixture)` names the game of a fixture whose two teams are known, and differs with the teams.
 */
export function settleSeason({ season, schedule, idOfGame, liveGameIds = [], bookedElsewhere = [], now }) {
  const gameIdOf = (fixture) => (teamsOfFixture(fixture).length === 2 ? idOfGame(fixture) : null);
  function resultOf(fixture) {
    const result = schedule.results[gameIdOf(fixture)];
    return result && { ...result, homeTeamId: fixture.homeTeamId, awayTeamId: fixture.awayTeamId };
  }
  const hasBegun = (fixture) => Boolean(resultOf(fixture)) || liveGameIds.includes(gameIdOf(fixture));
  const facts = { gameIdOf, resultOf, hasBegun, ended: schedule.ended };

  const settled = schedule.stages.map((published, index) => {
    const stage = { ...season.stages[index], ...published };
    const own = schedule.fixtures.filter(({ stageIndex }) => stageIndex === index);
    return {
      ...published,
      ...(stage.type === 'playoffs' ? settleBracket : settleTables)(season, stage, own, facts),
    };
  });

  const fixtures = settled
    .flatMap((stage) => stage.fixtures)
    .map((fixture) => ({ ...fixture, gameId: gameIdOf(fixture) }))
    .map((fixture, index, all) => ({
      ...fixture,
      timeTbd:
        fixture.timeTbd ||
        lostItsIce(fixture, schedule.fixtures[index], all, { bookedElsewhere, season, schedule, now }),
    }));
  const ahead = sortBy(
    fixtures.filter(
      (fixture) => fixture.series && !fixture.cancelled && !fixture.timeTbd && !resultOf(fixture),
    ),
    ['start'],
  );
  const withNextStart = (series) => ({
    ...series,
    nextStart: ahead.find((fixture) => fixture.series.id === series.id)?.start ?? null,
  });

  const last = settled[season.stages.length - 1];
  const isFinished = schedule.ended || last?.isComplete;
  return {
    fixtures,
    stages: settled.map(({ fixtures: _, bracket, ...stage }, index) => ({
      ...stage,
      seeding: seedingOf(season, { ...schedule, stages: settled }, index),
      bracket: bracket && bracket.map(withNextStart),
    })),
    state: isFinished ? 'finished' : settled.length > 0 ? 'active' : 'draft',
    championId: last?.winnerId ?? null,
  };
}
