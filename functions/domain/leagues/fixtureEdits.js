import { pick } from 'es-toolkit/object';
import { Refusal } from '../common/index.js';
import { seriesLeadsTo } from './bracket.js';
import { leavesTimeFor, sharesIce } from './iceTime.js';
import { flipSides } from './roundRobin.js';

const ICE_FIELDS = ['day', 'time', 'rink', 'start'];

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
