import { takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

/** The points for each outcome. `w` and `l` are results in regulation time. */
export const POINT_SYSTEMS = {
  '2-1-0': { w: 2, otw: 2, t: 1, otl: 0, l: 0 },
  '3-2-1-0': { w: 3, otw: 2, otl: 1, l: 0 },
  '3-1-0': { w: 3, otw: 3, t: 1, otl: 0, l: 0 },
};

export const systemHasTies = (pointSystem) => 't' in POINT_SYSTEMS[pointSystem];

const STREAK_KINDS = { w: 'w', otw: 'w', t: 't', otl: 'l', l: 'l' };

function outcomeOf(gf, ga, decidedIn) {
  if (gf === ga) return 't';
  const inExtraTime = decidedIn === 'OT' || decidedIn === 'SO';
  if (gf > ga) return inExtraTime ? 'otw' : 'w';
  return inExtraTime ? 'otl' : 'l';
}

/** The team's own games among `results`, each as that team sees it. */
export const outingsOf = (teamId, results) =>
  results
    .filter(({ homeTeamId, awayTeamId }) => homeTeamId === teamId || awayTeamId === teamId)
    .map(({ homeTeamId, homeGoals, awayGoals, decidedIn, powerPlays }) => {
      const isHome = homeTeamId === teamId;
      const [gf, ga] = isHome ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
      const [own, other] = isHome ? ['home', 'away'] : ['away', 'home'];
      const outcome = outcomeOf(gf, ga, decidedIn);
      return { isHome, gf, ga, outcome, powerPlay: powerPlays?.[own], penaltyKill: powerPlays?.[other] };
    });

export function tallyOutings(outings, pointSystem) {
  const tally = { gp: outings.length, w: 0, otw: 0, otl: 0, t: 0, l: 0, gf: 0, ga: 0, points: 0 };
  for (const { outcome, gf, ga } of outings) {
    tally[outcome] += 1;
    tally.gf += gf;
    tally.ga += ga;
    tally.points += POINT_SYSTEMS[pointSystem][outcome] ?? 0;
  }
  return tally;
}

/** A team's line in the table with its breakdown. `results` are in the order played. */
export function teamRecordOf(teamId, results, pointSystem) {
  const outings = outingsOf(teamId, results);
  const outcomes = outings.map(({ outcome }) => outcome);
  const kind = STREAK_KINDS[outcomes.at(-1)];
  const count = takeRightWhile(outcomes, (outcome) => STREAK_KINDS[outcome] === kind).length;
  const atSide = (atHome) => outings.filter(({ isHome }) => isHome === atHome);
  const specialTeam = (unit) => ({
    goals: sumBy(outings, (outing) => outing[unit]?.goals ?? 0),
    chances: sumBy(outings, (outing) => outing[unit]?.chances ?? 0),
  });
  return {
    teamId,
    ...tallyOutings(outings, pointSystem),
    home: tallyOutings(atSide(true), pointSystem),
    away: tallyOutings(atSide(false), pointSystem),
    lastFive: outcomes.slice(-5),
    streak: kind ? { kind, count } : null,
    powerPlay: specialTeam('powerPlay'),
    penaltyKill: specialTeam('penaltyKill'),
  };
}
