import { pick } from 'es-toolkit/object';
import { Refusal } from '../common/index.js';
import { seriesLeadsTo } from './bracket.js';
import { firstDayLeft, iceOfSeason, leavesTimeFor, sharesIce } from './iceTime.js';
import { flipSides } from './roundRobin.js';

const ICE_FIELDS = ['day', 'time', 'rink', 'start'];
const FREE_ICE_OFFERED = 6;

/** Those of its two teams that are known. */
export const teamsOfFixture = ({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId].filter(Boolean);

const leadsTo = (a, b) => Boolean(a.series && b.series) && seriesLeadsTo(a.series, b.series);

const mayShareTeam = (a, b) =>
  leadsTo(a, b) || leadsTo(b, a) || teamsOfFixture(a).some((teamId) => teamsOfFixture(b).includes(teamId));

function clashBetween(fixture, other, season) {
  if (sharesIce(fixture, other, season.gameMinutes)) return 'iceTaken';
  if (!mayShareTeam(fixture, other)) return null;
  const [first, second] = fixture.start < other.start ? [fixture, other] : [other, fixture];
  if (!leavesTimeFor(first, second, season)) return season.allowTwiceADay ? 'playsThen' : 'playsThatDay';
  return leadsTo(second, first) && second.series.id !== first.series.id ? 'roundsOutOfOrder' : null;
}

/** Why the fixture cannot have its ice beside the `others` that hold theirs, if there is a reason. */
export const findIceClash = (fixture, others, season) =>
  others
    .filter((other) => other.id !== fixture.id && !other.cancelled && !other.timeTbd)
    .map((other) => clashBetween(fixture, other, season))
    .find(Boolean);

/** The next few of the season's weekly slots that the fixture could be moved to, other than the one it had. */
export function findFreeIce(fixture, fixtures, season, now) {
  const free = [];
  for (const ice of iceOfSeason(season, firstDayLeft(season, now))) {
    if (ice.start < now || sharesIce(ice, fixture, season.gameMinutes)) continue;
    // Most slots fail on their own day, which spares comparing them with the whole season.
    const thatDay = fixtures.filter(({ day }) => day === ice.day);
    if ([thatDay, fixtures].some((others) => findIceClash({ ...fixture, ...ice }, others, season))) continue;
    free.push(ice);
    if (free.length === FREE_ICE_OFFERED) break;
  }
  return free;
}

export function requireFixture(fixtures, fixtureId) {
  const fixture = fixtures.find(({ id }) => id === fixtureId);
  if (!fixture) throw new Refusal('refusal.notFound');
  return fixture;
}

export const replaceFixtures = (fixtures, ...changed) =>
  fixtures.map((fixture) => changed.find(({ id }) => id === fixture.id) ?? fixture);

function rebook(fixtures, changed, season, bookedElsewhere = []) {
  const rebooked = replaceFixtures(fixtures, ...changed);
  for (const fixture of changed) {
    const clash = findIceClash(fixture, [...rebooked, ...bookedElsewhere], season);
    if (clash) throw new Refusal(`leagues:refusal.${clash}`);
  }
  return rebooked;
}

export function moveFixture(fixtures, fixtureId, ice, season, bookedElsewhere) {
  const backOn = { timeTbd: false, cancelled: false, calledOff: false };
  const moved = { ...requireFixture(fixtures, fixtureId), ...ice, ...backOn };
  return rebook(fixtures, [moved], season, bookedElsewhere);
}

export function swapFixtures(fixtures, fixtureIds, season, bookedElsewhere) {
  const [a, b] = fixtureIds.map((fixtureId) => requireFixture(fixtures, fixtureId));
  const onIceOf = (fixture, other) => ({ ...fixture, ...pick(other, ICE_FIELDS) });
  return rebook(fixtures, [onIceOf(a, b), onIceOf(b, a)], season, bookedElsewhere);
}

export function flipFixture(fixtures, fixtureId) {
  const fixture = flipSides(requireFixture(fixtures, fixtureId));
  return replaceFixtures(
    fixtures,
    fixture.series ? { ...fixture, higherSeedHosts: !fixture.higherSeedHosts } : fixture,
  );
}
