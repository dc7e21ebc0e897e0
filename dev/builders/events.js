import { randomUUID } from 'node:crypto';
import { dayOf, shiftDay } from '@rinkday/domain';
import { readByIds, readQuery } from '../../functions/src/core/index.js';

/** A day counted from today on the team's wall clock. Tests with a still clock name their days instead. */
export const daysFromToday = (team, days) =>
  shiftDay(dayOf(new Date().toISOString(), team.timeZone), { days });

/** What the event form sends for an evening practice three days from now. */
export const eventForm = (team, fields) => ({
  eventId: randomUUID(),
  teamId: team.id,
  type: 'practice',
  day: daysFromToday(team, 3),
  startTime: '21:00',
  endTime: '22:15',
  rink: 'Larch Arena',
  ...fields,
});

/** Returns the stored events. `fields` has `weekdays` and `until`. */
export const scheduleWeekly = (server, team, fields) => schedule(server, team, { repeats: true, ...fields });

/** Returns the stored event. */
export const scheduleEvent = async (server, team, fields) => (await schedule(server, team, fields))[0];

/** A friendly that `guest` has accepted. Returns `{ gameId, hostEvent, guestEvent }`. */
export async function scheduleFriendly(server, host, guest, fields) {
  const invited = { type: 'friendly', opponentTeamId: guest.id, ...fields };
  const { id, gameId } = await scheduleEvent(server, host, invited);
  await guest.admin.call('events.answerRequest', { teamId: guest.id, requestId: id, accept: true });
  const both = await readQuery(server.db.collection('events').where('gameId', '==', gameId));
  const eventOf = (team) => both.find((event) => event.teamId === team.id);
  return { gameId, hostEvent: eventOf(host), guestEvent: eventOf(guest) };
}

/** `player` has a `spotId`. `by` answers for them: a guardian, or a coach. */
export const answerEvent = (event, player, state, { by = player, note } = {}) =>
  by.call('events.answer', { eventId: event.id, teamId: event.teamId, spotId: player.spotId, state, note });

async function schedule(server, team, fields) {
  const { eventIds } = await team.admin.call('events.create', eventForm(team, fields));
  return readByIds(server.db.collection('events'), eventIds);
}
