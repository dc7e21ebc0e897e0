import { inZone, isExternal, nextOpenSlot, playingPosition } from '@rinkday/domain';
import { readRoster } from '../../functions/src/people/index.js';
import {
  answerEvent,
  daysFromToday,
  scheduleEvent,
  scheduleFriendly,
  scheduleWeekly,
} from '../builders/events.js';

const LAST_HOUR_FOR_TONIGHT = 20;

async function playersOf(server, team) {
  const roster = await readRoster(server, team.id);
  return roster
    .filter((spot) => spot.plays && !isExternal(spot))
    .sort((a, b) => a.jersey - b.jersey)
    .map((spot) => ({ ...spot, spotId: spot.id }));
}

async function signUp(team, event, players) {
  for (const player of players) await answerEvent(event, player, 'in', { by: team.admin });
}

const lineUp = (players) =>
  players.reduce(
    (lineup, spot) => ({ ...lineup, [nextOpenSlot(lineup, playingPosition(spot))]: spot.id }),
    {},
  );

/** The goalie is out, and the spare has been called. */
async function seedTonight(server, { people, teams: { owls, blades } }, skaters) {
  const isLate = inZone(server.contextFor().now, owls.timeZone).hour >= LAST_HOUR_FOR_TONIGHT;
  const { hostEvent: event } = await scheduleFriendly(server, owls, blades, {
    day: daysFromToday(owls, isLate ? 1 : 0),
    startTime: '21:15',
    endTime: '22:45',
    rink: 'Larch Arena, Pad 2',
    goalieCapacity: 1,
    note: 'Dark jerseys. Room 4 opens at 20:45.',
  });
  const dressed = skaters.filter(({ jersey }) => jersey !== 55);
  await signUp(owls, event, dressed);
  await answerEvent(event, people.goalie, 'out', { note: 'Night shift, sorry!' });
  await people.coach.call('events.assignSpares', { eventId: event.id, spotIds: [people.spare.spotId] });
  await people.coach.call('events.publishLineup', { eventId: event.id, lineup: lineUp(dressed) });
  return event;
}

async function seedPractices(server, { people, teams: { owls } }, skaters) {
  const weekly = { day: daysFromToday(owls, 2), weekdays: [2], until: daysFromToday(owls, 60) };
  const [next] = await scheduleWeekly(server, owls, {
    ...weekly,
    deadlineHours: 6,
    capacity: 16,
    goalieCapacity: 2,
  });
  const unclaimed = skaters.filter(({ userId }) => !userId);
  await signUp(owls, next, [people.goalie, ...unclaimed.slice(0, 7)]);

  const full = await scheduleEvent(server, owls, {
    title: 'Power skating',
    day: daysFromToday(owls, 6),
    startTime: '18:30',
    endTime: '19:30',
    capacity: 4,
  });
  await signUp(owls, full, [people.captain, ...unclaimed.slice(0, 3)]);
  await answerEvent(full, people.admin, 'waiting');

  const last = await scheduleEvent(server, owls, { day: daysFromToday(owls, -2) });
  await signUp(owls, last, [people.goalie, ...skaters.slice(0, 9)]);
  return last;
}

async function seedOwlets(server, { people, children, teams: { owlets } }) {
  const morning = { startTime: '07:00', endTime: '08:15', rink: 'Millpond Rink' };
  const weekly = { day: daysFromToday(owlets, 1), weekdays: [6], until: daysFromToday(owlets, 45) };
  const [next] = await scheduleWeekly(server, owlets, { ...morning, ...weekly });
  await signUp(
    owlets,
    next,
    (await playersOf(server, owlets)).filter(({ userId }) => !userId),
  );
  await answerEvent(next, children.zoe, 'in', { by: people.parent });
  await scheduleEvent(server, owlets, {
    type: 'tournament',
    title: 'Snowflake Cup',
    day: daysFromToday(owlets, 15),
    endDay: daysFromToday(owlets, 16),
    startTime: '09:00',
    endTime: '16:00',
    rink: 'Northtown Sports Centre',
  });
}

/** Adds `events`: tonight's friendly against the Rusty Blades, and the last practice. */
export async function seedEvents(server, club) {
  const { owls, blades } = club.teams;
  const skaters = (await playersOf(server, owls)).filter((spot) => playingPosition(spot) !== 'G');
  const rematch = {
    type: 'friendly',
    opponentTeamId: owls.id,
    day: daysFromToday(owls, 18),
    rink: 'Foundry Rink',
  };
  const [tonight, lastPractice] = await Promise.all([
    seedTonight(server, club, skaters),
    seedPractices(server, club, skaters),
    seedOwlets(server, club),
    scheduleEvent(server, blades, rematch),
  ]);
  return { events: { tonight, lastPractice } };
}
