import { randomBytes } from 'node:crypto';
import { calendarTitle, inZone, isCancelled, isMember, shiftInstant } from '@rinkday/domain';
import { createEvents } from 'ics';
import { z } from 'zod';
import { readByIds, readDoc, readQuery, wasCreated } from '../core/index.js';
import { t } from './texts.js';

const DAYS_OF_HISTORY = 60;
const tokenField = z.string().regex(/^[0-9a-f]{48}$/);

const feedRef = ({ db }, userId) => db.doc(`calendarFeeds/${userId}`);

export async function closeFeed(context, userId) {
  await feedRef(context, userId).delete();
}

export const feedActions = {
  openFeed: {
    schema: z.object({}),
    async run(context) {
      await wasCreated(feedRef(context, context.uid).create({ token: randomBytes(24).toString('hex') }));
    },
  },
  closeFeed: {
    schema: z.object({}),
    run: (context) => closeFeed(context, context.uid),
  },
};

/** An event whose time is to be decided fills its day. */
function timesOf({ start, end, timeZone, timeTbd }) {
  if (!timeTbd) return { start: Date.parse(start), end: Date.parse(end) };
  const dayAfter = (days) => {
    const { year, month, day } = inZone(start, timeZone).plus({ days });
    return [year, month, day];
  };
  return { start: dayAfter(0), end: dayAfter(1) };
}

// The link gets passed around, so an entry holds neither answers nor the note, which can name people.
const entryOf = (context, event, team) => ({
  ...timesOf(event),
  uid: `${event.id}@rinkday`,
  sequence: event.revision,
  title: calendarTitle(event, team, t),
  location: event.rink ?? undefined,
  description: context.linkTo(`/events/${event.id}`),
  status: isCancelled(event) ? 'CANCELLED' : 'CONFIRMED',
});

async function entriesOfTeam(context, access, team) {
  const since = shiftInstant(context.now, { days: -DAYS_OF_HISTORY });
  const ofTeam = context.db.collection('events').where('teamId', '==', team.id);
  const events = await readQuery(ofTeam.where('end', '>', since).orderBy('end', 'desc'));
  const isAssigned = (event) => event.externalSpotIds.some((spotId) => access.spotIds.includes(spotId));
  return events
    .filter((event) => !event.hidden && (isMember(access, team.id) || isAssigned(event)))
    .map((event) => entryOf(context, event, team));
}

/** The events that the token's owner may see at this moment, as iCalendar. */
export async function calendarFeed(context, request, response) {
  const { db } = context;
  const { data: token } = tokenField.safeParse(request.query.token);
  const [feed] = token ? await readQuery(db.collection('calendarFeeds').where('token', '==', token)) : [];
  if (!feed) return void response.sendStatus(404);

  const access = await readDoc(db.doc(`access/${feed.id}`));
  const teams = await readByIds(db.collection('teams'), Object.keys(access.teams));
  const entries = await Promise.all(teams.map((team) => entriesOfTeam(context, access, team)));
  const { error, value } = createEvents(entries.flat(), {
    productId: '-//Rinkday//Calendar//EN',
    calName: 'Rinkday',
  });
  if (error) throw error;
  response
    .set({ 'Content-Type': 'text/calendar; charset=utf-8', 'Cache-Control': 'private, no-cache' })
    .send(value);
}
