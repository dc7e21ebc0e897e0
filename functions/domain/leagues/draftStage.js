import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { Refusal } from '../common/index.js';
import { layOutBracket } from './bracket.js';
import { teamsOfFixture } from './fixtureEdits.js';
import { iceOfSeason, isLateTime, leavesTimeFor, sharesIce } from './iceTime.js';
import { placeGames, shareLateIce } from './placement.js';
import { settlePlayoffs } from './playoffs.js';
import { roundRobin, splitIntoGroups } from './roundRobin.js';

/** The teams of each table of a stage. A regular stage has one. */
export const groupsOfStage = ({ type, groupCount }, seeds) =>
  splitIntoGroups(seeds, type === 'groups' ? groupCount : 1);

function tableGames(stage, seeds) {
  const games = groupsOfStage(stage, seeds).flatMap((teamIds, group) =>
    roundRobin(teamIds, stage.rounds).flatMap((pairs, index) =>
      pairs.map((pair) => ({ ...pair, group, matchday: index + 1, contenderIds: Object.values(pair) })),
    ),
  );
  return sortBy(games, ['matchday']);
}

/** Every game that the playoffs can need, so that their ice is held from the start. */
function seriesGames({ bestOf }, seeds) {
  const games = layOutBracket(seeds)
    .filter(({ isBye }) => !isBye)
    .flatMap(({ id, round, slot, contenderIds }) =>
      range(1, bestOf + 1).map((number) => ({
        series: { id, round, slot },
        number,
        higherSeedHosts: number % 2 === 1,
        contenderIds,
      })),
    );
  return sortBy(games, [({ series }) => series.round, 'number']);
}

const gamesOfStage = (stage, seeds) => (stage.type === 'playoffs' ? seriesGames : tableGames)(stage, seeds);

const latestOf = (sheets) => sortBy(sheets.filter(Boolean), ['start']).at(-1);

const busyIceOf = ({ contenderIds }, { bookedElsewhere = [] }) =>
  bookedElsewhere.filter((other) => teamsOfFixture(other).some((teamId) => contenderIds.includes(teamId)));

function* openIce(season, { fromDay, notBefore = '', bookedElsewhere = [] }, after) {
  for (const sheet of iceOfSeason(season, fromDay)) {
    const isTooEarly = sheet.start < notBefore || (after && !leavesTimeFor(after, sheet, season));
    if (!isTooEarly && !bookedElsewhere.some((other) => sharesIce(sheet, other, season.gameMinutes)))
      yield sheet;
  }
}

/**
 * The fixtures of one stage, on ice from `limits.fromDay` on and after the `limits.earlier` fixtures.
 * Refuses unless the window has room for the later stages too.
 */
export function draftStage(season, stageIndex, seeds, limits) {
  let after = latestOf(limits.earlier ?? []);
  let field = seeds;
  const plans = season.stages.slice(stageIndex).map((stage) => {
    field = field.slice(0, stage.teamCount ?? field.length);
    const games = gamesOfStage(stage, field).map((game) => ({ ...game, busy: busyIceOf(game, limits) }));
    const placed = placeGames(games, openIce(season, limits, after), season);
    after = latestOf([after, ...placed]);
    return { stage, games, placed };
  });
  const everyGame = plans.flatMap(({ placed }) => placed);
  const count = everyGame.filter((sheet) => !sheet).length;
  if (count > 0)
    throw new Refusal('leagues:refusal.slotsMissing', { params: { count, games: everyGame.length } });

  const [{ stage, games, placed }] = plans;
  const ice = stage.type === 'playoffs' ? placed : shareLateIce(games, placed, season);
  const fixtures = games.map(({ contenderIds, busy, ...game }, index) => ({
    ...game,
    ...ice[index],
    id: `${stageIndex}-${index}`,
    stageIndex,
    timeTbd: false,
    cancelled: false,
  }));
  return stage.type === 'playoffs' ? settlePlayoffs({ ...stage, seeds, fixtures }).fixtures : fixtures;
}

/** For each team in `fixtures`: its home, away and late games, and the matchdays on which it rests. */
export function fairnessOf(teamIds, fixtures, lateFrom) {
  return teamIds.map((teamId) => {
    const own = fixtures.filter((fixture) => teamsOfFixture(fixture).includes(teamId));
    const home = own.filter(({ homeTeamId }) => homeTeamId === teamId).length;
    const matchdaysIn = (games) => new Set(games.map(({ matchday }) => matchday)).size;
    return {
      teamId,
      home,
      away: own.length - home,
      late: own.filter(({ time }) => isLateTime(time, lateFrom)).length,
      byes: matchdaysIn(fixtures.filter(({ group }) => group === own[0]?.group)) - matchdaysIn(own),
    };
  });
}
