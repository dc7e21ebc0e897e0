import { formOfEvent } from '@rinkday/domain';
import ICAL from 'ical.js';
import { answerEvent } from '../../dev/builders/events.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { changeEvents, events } from '../../functions/src/events/index.js';
import { USERS, whoSucceeds } from '../support/cast.js';
import { startEventServer } from './support/eventServer.js';

const { server, cast, schedule } = startEventServer();

async function openFeed(person) {
  await person.call('events.openFeed');
  return (await server.read(`calendarFeeds/${person.id}`)).token;
}

/** The feed's text, or the status with which it was refused. */
async function fetchFeed(token) {
  let answer;
  const keep = (sent) => (answer = sent);
  const response = { set: () => response, send: keep, sendStatus: keep };
  await events.endpoints.calendarFeed(server.contextFor(), { query: { token } }, response);
  return answer;
}

const entriesIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((entry) => new ICAL.Event(entry));

async function feedWithEvent(fields) {
  const team = await foundTeam(await server.signUp(), { timeZone: 'Europe/Warsaw' });
  const event = await schedule({ day: '2027-10-02', startTime: '20:00', endTime: '21:30', ...fields }, team);
  const token = await openFeed(team.admin);
  return { team, event, read: () => fetchFeed(token) };
}

test('an entry has the right instants, and keeps its UID when it is moved or cancelled', async () => {
  const { team, event, read } = await feedWithEvent();
  expect(await read()).toContain('DTSTART:20271002T180000Z');
  const [entry] = entriesIn(await read());
  expect(entry.endDate.toJSDate().toISOString()).toBe('2027-10-02T19:30:00.000Z');

  await team.admin.call('events.update', { ...formOfEvent(event), day: '2027-11-06' });
  const [moved] = entriesIn(await read());
  expect([moved.uid, moved.sequence]).toEqual([entry.uid, entry.sequence + 1]);
  expect(moved.startDate.toJSDate().toISOString()).toBe('2027-11-06T19:00:00.000Z');

  await team.admin.call('events.cancel', { eventId: event.id });
  const [cancelled] = entriesIn(await read());
  expect([cancelled.uid, cancelled.summary]).toEqual([entry.uid, 'Cancelled – Ice Owls: Practice']);
  expect(cancelled.component.getFirstPropertyValue('status')).toBe('CANCELLED');

  await team.admin.call('events.hide', { eventId: event.id });
  expect(entriesIn(await read())).toEqual([]);
});

test('an event whose time is to be decided fills its day', async () => {
  const { event, read } = await feedWithEvent({ startTime: '00:00' });
  await changeEvents(server.contextFor(), { edit: [{ event, timeTbd: true }] });
  const [{ startDate, endDate }] = entriesIn(await read());
  expect([String(startDate), String(endDate)]).toEqual(['2027-10-02', '2027-10-03']);
});

test('what a coach typed stays text', async () => {
  const rink = 'Hala Łódź; pad 2, \\n 🏒 '.repeat(4).trim();
  const { read } = await feedWithEvent({ title: 'Skate\r\nEND:VEVENT\r\nBEGIN:VEVENT', rink });
  expect(entriesIn(await read()).map(({ summary, location }) => [summary, location])).toEqual([
    ['Ice Owls: Skate END:VEVENT BEGIN:VEVENT', rink],
  ]);
});

test("it names no person, has a guardian's children's events, and a spare's assigned ones only", async () => {
  const [assigned] = [await schedule({ note: 'Ask The coach' }), await schedule({ startTime: '19:00' })];
  await answerEvent(assigned, cast.player, 'in', { note: 'With The captain' });
  await cast.coach.call('events.assignSpares', { eventId: assigned.id, spotIds: [cast.external.spotId] });
  const feedOf = async (name) => fetchFeed(await openFeed(cast[name]));

  expect(await feedOf('guardian')).not.toMatch(/The |ATTENDEE|ORGANIZER/);
  expect(entriesIn(await feedOf('guardian'))).toHaveLength(2);
  expect(entriesIn(await feedOf('external')).map(({ uid }) => uid)).toEqual([`${assigned.id}@rinkday`]);
  expect(entriesIn(await feedOf('removed'))).toEqual([]);
});

test('a link lasts until it is turned off, and the next is another', async () => {
  const token = await openFeed(cast.player);
  expect(await openFeed(cast.player)).toBe(token);
  await cast.player.call('events.closeFeed');
  expect(await openFeed(cast.player)).not.toBe(token);
  for (const wrong of [token, undefined, ['a', 'b']]) expect(await fetchFeed(wrong)).toBe(404);
});

test.each(['openFeed', 'closeFeed'])('any user may %s', async (action) => {
  expect(await whoSucceeds(cast, (person) => person.call(`events.${action}`))).toEqual(USERS);
});
