import { otherSide, SIDES } from './game.js';

const NO_POINTS = { goals: 0, assists: 0, pim: 0, shots: 0, ppg: 0, shg: 0, gwg: 0 };
const NO_SAVES = { shotsAgainst: 0, saves: 0, goalsAgainst: 0, seconds: 0, shutout: false };

/** A line for everyone who dressed or took part, goalies included. */
export function playerLines({ dressed, plays, goals }) {
  const lines = {};
  // What nobody was named for goes on a line that is thrown away.
  const lineOf = (teamId, playerId) =>
    playerId ? (lines[playerId] ??= { teamId, ...NO_POINTS }) : { ...NO_POINTS };

  for (const { teamId, playerIds } of dressed) playerIds.forEach((playerId) => lineOf(teamId, playerId));
  for (const { kind, teamId, playerId, minutes } of plays) {
    const line = lineOf(teamId, playerId);
    if (kind === 'shot' || kind === 'goal') line.shots += 1;
    if (kind === 'penalty') line.pim += minutes;
  }
  for (const { teamId, playerId, assistIds, strength, winning } of goals) {
    const line = lineOf(teamId, playerId);
    line.goals += 1;
    if (strength === 'powerPlay') line.ppg += 1;
    if (strength === 'shorthanded') line.shg += 1;
    if (winning) line.gwg += 1;
    for (const assistId of assistIds) lineOf(teamId, assistId).assists += 1;
  }
  return lines;
}

/**
 * Follows both nets up to a game time. `inNet` has each side's goalie at the end: null for an empty net,
 * and nothing where no goalie was ever named. No goalie is charged with an empty-net goal.
 */
export function goalieLines({ plays, until }) {
  const lines = {};
  const inNet = {};
  const since = {};
  const lastGoalie = {};
  const emptyNetIds = new Set();

  function closeShift(side, time) {
    if (inNet[side]) lines[inNet[side]].seconds += time - since[side];
    since[side] = time;
  }

  for (const play of plays) {
    const { kind, side, teamId, playerId } = play;
    if (kind === 'goalieChange') {
      closeShift(side, Math.min(play.time, until));
      inNet[side] = playerId;
      if (playerId) lastGoalie[side] = lines[playerId] ??= { teamId, ...NO_SAVES };
    } else if (kind === 'shot' || kind === 'goal') {
      const goalie = lastGoalie[otherSide(side)];
      if (play.emptyNet ?? inNet[otherSide(side)] === null) emptyNetIds.add(play.id);
      else if (goalie) {
        goalie.shotsAgainst += 1;
        goalie[kind === 'goal' ? 'goalsAgainst' : 'saves'] += 1;
      }
    }
  }
  SIDES.forEach((side) => closeShift(side, until));

  const hasPlayed = ([id, line]) => line.seconds + line.shotsAgainst > 0 || Object.values(inNet).includes(id);
  return { goalies: Object.fromEntries(Object.entries(lines).filter(hasPlayed)), inNet, emptyNetIds };
}

/** A shutout goes to a goalie who played alone for a team that conceded nothing. A lost shootout does not spoil it. */
export function withShutouts(goalies, goals) {
  const lines = Object.entries(goalies);
  const earned = ({ teamId }) =>
    goals.every((goal) => goal.teamId === teamId) &&
    lines.filter(([, line]) => line.teamId === teamId).length === 1;
  return Object.fromEntries(lines.map(([id, line]) => [id, { ...line, shutout: earned(line) }]));
}
