import { teamIdOn } from '@rinkday/domain';

/** "2 7:12" is 7:12 into the second period. */
export function momentOf(time) {
  const [period, clock] = time.split(' ');
  return { period: Number(period), clock: clock.padStart(5, '0') };
}

const timed = (kind, side, time, playerId = null) => ({ kind, side, ...momentOf(time), playerId });

/** The lines of a script. A `side` is 'home' or 'away', and players are spot ids. */
export const play = {
  goal: (side, time, playerId, assist1Id = null, assist2Id = null) => ({
    ...timed('goal', side, time, playerId),
    assist1Id,
    assist2Id,
  }),
  shots: (side, time, count, playerId) =>
    Array.from({ length: count }, () => timed('shot', side, time, playerId)),
  penalty: (side, time, playerId, penaltyTypeCode = 'tripping') => ({
    ...timed('penalty', side, time, playerId),
    penaltyTypeCode,
  }),
  goalie: (side, time, playerId) => timed('goalieChange', side, time, playerId),
  attempt: (side, scored, playerId = null) => ({ kind: 'shootoutAttempt', side, playerId, scored }),
  clock: (time, runningSince = null) => ({ kind: 'clock', ...momentOf(time), runningSince }),
  periodEnd: (time) => ({ kind: 'periodEnd', ...momentOf(time) }),
  gameEnd: (time) => ({ kind: 'gameEnd', ...momentOf(time) }),
  undo: ({ clientId }) => ({ kind: 'undo', targetId: clientId }),
};

/** A script's lines as the events that follow `seq` on a sheet. */
export const eventsOf = (game, lines, { sheetId, seq = -1, recorderId = null }) =>
  lines.flat().map(({ side, ...fields }, index) => ({
    clientId: `${sheetId}-${seq + 1 + index}`,
    ...fields,
    ...(side && { teamId: teamIdOn(game, side) }),
    sheetId,
    seq: seq + 1 + index,
    recorderId,
  }));
