import { formOfEvent, inZone } from '@rinkday/domain';
import { answerEvent, daysFromToday, scheduleEvent, scheduleWeekly } from '../../dev/builders/events.js';
import { addChild } from '../../dev/builders/family.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';

const answerOf = (phone, about, name) =>
  phone.role('radiogroup', about).getByRole('radio', { name, exact: true });
const calendarOf = async (phone) => Object.values((await phone.standIns()).calendarEntries);

async function pickUntil(phone, day) {
  await phone.tap(/^Until/);
  await phone.tap(day.toFormat('cccc d LLLL', { locale: 'en' }), 'radio');
}

/** Adds players without accounts, all of them in. */
async function fillEvent(team, event, ...players) {
  const spots = [];
  for (const player of players) {
    spots.push(await addSpot(team, player));
    await answerEvent(event, spots.at(-1), 'in', { by: team.admin });
  }
  return spots;
}

test('Acceptance 3, attendance: the third player for two places sees "Event full"', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const weekly = { weekdays: [2], until: daysFromToday(team, 20), capacity: 2 };
  const [practice] = await scheduleWeekly(server, team, weekly);
  const [first] = await fillEvent(team, practice, { typedName: 'Ana Lind' }, { typedName: 'Ken Ito' });
  const phone = await openPhone(await joinTeam(team, await server.signUp({ position: 'D' })));

  await expect(phone.text('2 F · 0 D · no goalie')).toBeVisible();
  await answerOf(phone, 'You', 'In').click();
  await expect(phone.role('heading', 'Event full')).toBeVisible();
  await phone.tap('Join the waitlist');
  await expect(answerOf(phone, 'You', 'Waitlist 1')).toBeChecked();

  await answerEvent(practice, first, 'out', { by: team.admin });
  await expect(answerOf(phone, 'You', 'In')).toBeChecked();
  await expect(phone.text('1 F · 1 D · no goalie')).toBeVisible();
});

test('Acceptance 4, calendar sync: the event is in the phone calendar once, and stays current', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const event = await scheduleEvent(server, team);
  const phone = await openPhone(team.admin, `/events/${event.id}`, {
    standIns: { deniedPermissions: ['calendar'] },
  });
  await phone.tap(/Add to phone calendar/);
  await phone.tap('Open settings');
  await expect.poll(phone.standIns).toMatchObject({ settingsOpened: 1 });
  expect(await calendarOf(phone)).toEqual([]);

  await phone.setStandIns({ deniedPermissions: [] });
  await phone.button(/Add to phone calendar/).dblclick();
  await expect(phone.text("It's already in your phone's calendar")).toBeVisible();
  expect(await calendarOf(phone)).toMatchObject([
    { title: 'Ice Owls: Practice', startDate: event.start, endDate: event.end, location: 'Larch Arena' },
  ]);

  await team.admin.call('events.update', { ...formOfEvent(event), startTime: '22:15', endTime: '23:30' });
  await expect.poll(() => calendarOf(phone)).toMatchObject([{ startDate: event.end }]);
  await team.admin.call('events.cancel', { eventId: event.id });
  await expect.poll(() => calendarOf(phone)).toMatchObject([{ title: 'Cancelled – Ice Owls: Practice' }]);
});

test('the feed link serves the calendar until it is turned off', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  const event = await scheduleEvent(server, team);
  const phone = await openPhone(team.admin, '/calendar-feed');
  await phone.tap('Create my link');
  const url = await phone.text(/calendarFeed\?token=/).textContent();
  const feed = await phone.page.request.get(url);
  expect(feed.headers()['content-type']).toBe('text/calendar; charset=utf-8');
  expect(await feed.text()).toContain(`UID:${event.id}@rinkday`);

  await phone.tap('Turn the link off');
  await phone.role('dialog', 'Turn the link off?').getByRole('button').first().click();
  await expect(phone.button('Create my link')).toBeVisible();
  expect((await phone.page.request.get(url)).status()).toBe(404);
});

test('a coach previews a weekly series, then changes and cancels parts of it', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const first = inZone(daysFromToday(team, 45), 'utc').startOf('month');
  const phone = await openPhone(team.admin, `/new-event?day=${first.toISODate()}`);
  await phone.tap('Repeat weekly', 'switch');
  await expect(phone.text('9 events')).toBeVisible();
  await pickUntil(phone, first.plus({ weeks: 5 }));
  await expect(phone.text('6 events')).toBeVisible();
  await phone.tap('Create event');
  await expect(phone.text(/Weekly/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Calendar', 'tab');
  await phone.tap(/ 15 Practice/);
  await phone.tap('More options');
  await phone.tap('Edit event');
  await phone.type('Title', 'Power skating');
  await phone.tap('Save');
  await phone.tap('This and following');
  await phone.tap('More options');
  await phone.tap('Cancel event');
  await phone.tap('Only this one');
  await expect(phone.text('This event is cancelled.')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/Cancelled/)).toHaveText([/15Power skating/]);
  await expect(phone.button(/Power skating/)).toHaveCount(4);
  await expect(phone.button(/Practice/)).toHaveCount(2);

  await phone.tap(/ 22 Power skating/);
  await phone.tap('More options');
  await phone.tap('Edit event');
  for (const day of [first, first.plus({ days: 2 })])
    await phone.tap(day.toFormat('ccc', { locale: 'en-US' }), 'checkbox');
  await pickUntil(phone, first.plus({ days: 32 }));
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toContainText(/2 events move.*1 event is dropped/s);
  await phone.tap('Change the series');
  await expect(phone.role('heading', 'Edit event')).toBeHidden();
  await phone.tap('Back');
  await expect(phone.button(/Power skating/)).toHaveCount(3);
  await expect(phone.button(/ 24 Power skating/)).toBeVisible();

  await phone.tap(/ 8 Practice/);
  await phone.tap('More options');
  await phone.tap('Edit event');
  await expect(phone.button(/^Edit from \w+ 24/)).toBeVisible();
});

test("Home's card looks past what is going on, to a game that leads to its match and its scoring", async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const goingOn = { day: daysFromToday(team, -1), endDay: daysFromToday(team, 2) };
  await scheduleEvent(server, team, { ...goingOn, type: 'camp' });
  await scheduleEvent(server, team, { ...goingOn, type: 'game', opponentName: 'Mill Moose' });
  await scheduleEvent(server, team, { type: 'game', opponentName: 'Pond Herons' });
  const phone = await openPhone(team.admin);

  await expect(phone.button(/Camp On now · 4 days · Larch Arena/)).toBeVisible();
  await expect(phone.text(/Mill Moose/)).toBeHidden();
  await phone.tap(/^Next game.*vs Pond Herons/i);
  await phone.tap('Match page');
  await expect(phone.role('heading', 'About this game')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Live scoring');
  await expect(phone.button('Start game')).toBeVisible();
});

test('a friendly reaches the other team once it accepts', async ({ server, openPhone }) => {
  const host = await foundTeam(await server.signUp());
  const guest = await foundTeam(await server.signUp(), { name: `Blades ${host.id.slice(0, 8)}` });
  const hosting = await openPhone(host.admin);
  await hosting.tap('Create an event');
  await hosting.tap('Friendly', 'radio');
  await hosting.type('Opponent', guest.name.toLowerCase());
  await hosting.tap(/On Rinkday/);
  await hosting.tap('Create event');
  await expect(hosting.text(`Waiting for ${guest.name} to accept.`)).toBeVisible();

  const invited = await openPhone(guest.admin, '/calendar');
  await expect(invited.role('heading', 'No ice time coming up')).toBeVisible();
  await invited.tap('Accept');
  await expect(invited.button(/at Ice Owls/)).toBeVisible();
  await expect(hosting.text(/Waiting for/)).toBeHidden();
});

test('a coach calls a spare goalie, publishes the lineup, and sees them drop out', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const goalie = await joinTeam(team, await server.signUp({ displayName: 'Robin Frost', position: 'G' }), {
    role: 'external',
  });
  await scheduleEvent(server, team, { day: daysFromToday(team, 2) });
  const game = await scheduleEvent(server, team, { type: 'game', opponentName: 'Pond Herons' });
  await fillEvent(team, game, { typedName: 'Ana Lind' });
  const [coach, spare] = await Promise.all([openPhone(team.admin, `/events/${game.id}`), openPhone(goalie)]);
  await expect(spare.text(/When a coach calls you up/)).toBeVisible();

  await foundTeam(goalie, { name: 'Their Own Team' });
  await coach.tap('Call spares');
  await coach.tap('All goalies', 'checkbox');
  await coach.tap('Call 1 spare');
  await answerOf(spare, 'You', 'In').click();
  await expect(spare.text(/Practice/)).toBeHidden();

  await coach.tap(/^Lineup/);
  await coach.tap('F · Ana Lind');
  await coach.tap('G · Robin Frost');
  await coach.tap('Publish');
  await spare.tap(/vs Pond Herons/);
  await expect(spare.text('You: Starting goalie')).toBeVisible();

  await answerOf(spare, 'You', 'Out').click();
  await spare.tap('Add a note');
  await spare.type('Note', 'Flat tyre');
  await spare.tap('Save');
  await expect(coach.role('checkbox', 'Starting goalie: Robin Frost · Dropped out')).toBeVisible();
  await coach.tap('Back');
  await expect(coach.text('Goalie · Spare · “Flat tyre”')).toBeVisible();

  await spare.tap('Add to phone calendar');
  await expect.poll(() => calendarOf(spare)).toHaveLength(1);
  await team.admin.call('events.assignSpares', { eventId: game.id, spotIds: [] });
  await spare.open('/');
  await expect.poll(() => calendarOf(spare)).toEqual([]);
});

test("a parent sees the family's clashes, also with no signal, where an answer is taken back", async ({
  server,
  openPhone,
}) => {
  const owls = await foundTeam(await server.signUp());
  const owlets = await foundTeam(await server.signUp(), { name: 'Owlets U12' });
  const parent = owls.admin;
  await joinTeam(owlets, await addChild(parent), { guardian: parent });
  await scheduleEvent(server, owls);
  await scheduleEvent(server, owlets, { startTime: '21:30' });
  const phone = await openPhone(parent, '/calendar');
  await expect(phone.button(/Time clash/)).toHaveText([/Ice Owls/, /Zoé · Practice/]);
  await phone.tap('Owlets U12', 'radio');
  await expect(phone.button(/Practice/)).toHaveText([/Zoé/]);
  await phone.tap('Month', 'radio');
  await expect(phone.text('Nothing on this day.')).toBeVisible();
  await phone.tap('Past', 'radio');
  await expect(phone.role('heading', 'No past events')).toBeVisible();

  await phone.tap('Home', 'tab');
  await expect(phone.role('heading', 'Coming up')).toBeVisible();
  await phone.setServerReachable(false);
  await phone.page.reload();
  await answerOf(phone, 'Zoé · Practice', 'Out').click();
  await expect(phone.text(/Can't reach Rinkday/)).toBeVisible();
  await expect(answerOf(phone, 'Zoé · Practice', 'Out')).not.toBeChecked();
  await phone.tap(/Zoé · Practice/);
  await expect(answerOf(phone, 'Zoé', 'In')).toBeVisible();
});
