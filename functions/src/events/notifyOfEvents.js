import { isActive, isCancelled, isExternal, meansToCome, spotIsGranted } from '@rinkday/domain';
import { groupBy, isEqual, pick, sortBy } from 'es-toolkit';
import { readAhead, recallDoc } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readRoster, teamAndRoster } from '../people/index.js';
import { describeEvent, describeMove } from './describeEvent.js';
import { t } from './texts.js';

// News that must reach a closed app.
const MAILED = [
  'eventMoved',
  'eventCancelled',
  'eventRestored',
  'admitted',
  'calledUp',
  'calledOff',
  'lineupPublished',
  'answerWanted',
  'gameRequested',
];
const WHEN_AND_WHERE = ['start', 'end', 'timeTbd', 'rink'];

/** Tells those of the event's team for whom `concerns(spot)` holds. `kind` also names the text. */
export async function notifyOfEvent(context, event, { kind, concerns, key, count = 1, words, ...options }) {
  const known = { snapshots: await readAhead(context, teamAndRoster(event)) };
  const team = await recallDoc(known, `teams/${event.teamId}`);
  const roster = await readRoster(known, event.teamId);
  await notify(context, {
    key: [kind, event.id, event.teamId, ...key],
    userIds: roster.filter((spot) => isActive(spot) && concerns(spot)).map((spot) => spot.userId),
    topic: 'schedule',
    kind,
    refId: event.id,
    text: t(kind, { ...describeEvent(event), ...words, team: team.name, count }),
    link: count === 1 ? `/events/${event.id}` : '/calendar',
    byMail: MAILED.includes(kind),
    ...options,
  });
}

export const managesEvents = (spot) => spotIsGranted(spot, 'manageEvents');

function kindOf({ before, after }) {
  if (isCancelled(after)) return before && !isCancelled(before) ? 'eventCancelled' : null;
  if (!before) return 'eventCreated';
  if (isCancelled(before)) return 'eventRestored';
  return isEqual(pick(before, WHEN_AND_WHERE), pick(after, WHEN_AND_WHERE)) ? null : 'eventMoved';
}

// The other team or the league can call a game off, and then the coaches do not know of it either.
const countsOn = (event, spot) =>
  meansToCome(event, spot.id) || (event.opponentTeamId && managesEvents(spot));
const sees = (event, spot) => !isExternal(spot) || event.externalSpotIds.includes(spot.id);

/** Tells each team of what `stageEvents` changed: one notification for each kind of change, none for the past. */
export async function notifyOfEvents(context, changes) {
  const isAhead = (event) => event?.end > context.now;
  const news = changes.filter((change) => kindOf(change) && [change.before, change.after].some(isAhead));
  const groups = Object.values(groupBy(news, (change) => `${change.after.teamId} ${kindOf(change)}`));

  await Promise.all(
    groups.map((group) => {
      const [first] = sortBy(group, [({ after }) => after.start]);
      const kind = kindOf(first);
      const hears = kind === 'eventCancelled' ? countsOn : sees;
      return notifyOfEvent(context, first.after, {
        kind,
        key: [first.after.revision],
        count: group.length,
        words: kind === 'eventMoved' && describeMove(first),
        concerns: (spot) => group.some(({ after }) => hears(after, spot)),
      });
    }),
  );
}
