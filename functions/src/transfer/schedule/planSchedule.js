import {
  dayOf,
  hasGame,
  instantAt,
  isCancelled,
  shiftInstant,
  timeOf,
  USUAL_EVENT_LENGTH,
} from '@rinkday/domain';
import { pick, pickBy } from 'es-toolkit';
import { plainKey } from '../cells/index.js';
import { countedRemark, findRepeats, remark, skippedRow } from '../preview/index.js';
import { eventKey, matchEvents } from './matchEvents.js';

const UNDECIDED_OPPONENT = 'TBD';
const TEXT_FIELDS = ['title', 'opponentName', 'rink', 'note'];
const SHOWN_FIELDS = ['type', 'start', 'end', 'timeTbd', 'isHome', ...TEXT_FIELDS, 'status'];

/** An event with no end keeps its length. One whose time is to be decided is held at noon. */
function timesOf({ day, start, end }, { timeZone }, event) {
  if (!start)
    return { start: instantAt(day, '12:00', event?.timeZone ?? timeZone), end: null, timeTbd: true };
  const length =
    event && !event.timeTbd ? Date.parse(event.end) - Date.parse(event.start) : USUAL_EVENT_LENGTH;
  return { start, end: end ?? shiftInstant(start, length), timeTbd: false };
}

function timeChanges(entry, event, team) {
  if (!entry.start) return entry.day === event.day ? {} : timesOf(entry, team, event);
  const times = timesOf(entry, team, event);
  // On the wall clock, since a file cannot tell apart the hour that repeats when the clocks go back.
  const wallClock = (instant) => dayOf(instant, team.timeZone) + timeOf(instant, team.timeZone);
  const differs = (instant, field) =>
    instant !== event[field] && wallClock(instant) !== wallClock(event[field]);
  return event.timeTbd ? times : pickBy(pick(times, ['start', 'end']), differs);
}

/** A blank cell erases nothing, and another spelling is no change. */
function changesOf(entry, event, team) {
  const isSaid = (text, field) => plainKey(text) === plainKey(event[field]);
  const { opponentName, ...texts } = pickBy(
    pick(entry, TEXT_FIELDS),
    (text, field) =>
      text && !isSaid(text, field) && !(entry.asTyped[field] && isSaid(entry.asTyped[field], field)),
  );
  const isAgreed = event.opponentTeamId || event.invitedTeamId;
  const others = {
    ...(!isAgreed && { opponentName, isHome: entry.isHome }),
    type: entry.asTyped.type && entry.type,
    // What a coach cancelled stays cancelled, until the file gives it a new day.
    status: isCancelled(entry) || entry.day !== event.day ? entry.status : null,
  };
  return {
    ...timeChanges(entry, event, team),
    ...texts,
    ...pickBy(others, (value, field) => value != null && value !== event[field]),
  };
}

function whyFixed(entry, event) {
  if (event.seasonId) return 'leagueGame';
  if (event.isPlayed) return 'played';
  return hasGame(entry) === hasGame(event) ? null : 'typeFixed';
}

function planRow(entry, event, team) {
  const common = pick(entry, ['row', 'remarks']);
  if (!event) {
    if (isCancelled(entry)) return skippedRow(entry, remark('row.cancelled'));
    const game = hasGame(entry) && {
      opponentName: entry.opponentName ?? UNDECIDED_OPPONENT,
      isHome: entry.isHome ?? true,
    };
    return {
      ...common,
      action: 'create',
      ...pick(entry, [...SHOWN_FIELDS, 'sourceId']),
      ...timesOf(entry, team),
      ...game,
    };
  }
  const changes = changesOf(entry, event, team);
  if (event.hidden && !changes.status) return skippedRow(entry, remark('row.takenOff'));
  const changed = Object.keys(changes);
  const why = changed.length > 0 && whyFixed(entry, event);
  if (why) return skippedRow(entry, remark(`row.${why}`));
  return {
    ...common,
    action: changed.length > 0 ? 'change' : 'keep',
    id: event.id,
    ...pick({ ...event, ...changes }, SHOWN_FIELDS),
    changed,
    movedFrom: changes.start ? pick(event, ['start', 'timeTbd']) : null,
  };
}

/** What the `entries` of a file do to the team's `events`. An event that the file lacks is left alone. */
export function planSchedule(entries, events, setting) {
  const { team, now } = setting;
  const stored = events.map((event) => ({
    ...event,
    day: dayOf(event.start, event.timeTbd ? event.timeZone : team.timeZone),
  }));
  const storedIds = new Set(events.map(({ id }) => id));
  const repeats = findRepeats(entries, (entry) =>
    storedIds.has(entry.id) ? entry.id : eventKey(entry) + entry.status,
  );
  const distinct = entries.filter((entry) => !repeats.has(entry));
  const matches = matchEvents(distinct, stored, setting);
  const added = distinct.filter((entry) => !matches.has(entry) && !isCancelled(entry));
  return {
    rows: entries.map((entry) =>
      repeats.has(entry)
        ? skippedRow(entry, remark('row.repeats', { row: repeats.get(entry) }))
        : planRow(entry, matches.get(entry), team),
    ),
    remarks: [
      ...countedRemark(
        'file.guessedOpponent',
        added.filter((entry) => entry.isOpponentGuessed),
      ),
      ...countedRemark(
        'file.noEnd',
        added.filter(({ start, end }) => start && !end),
      ),
      ...countedRemark(
        'file.noSide',
        added.filter((entry) => hasGame(entry) && entry.isHome === null),
      ),
      ...countedRemark(
        'file.past',
        added.filter(({ day }) => day < dayOf(now, team.timeZone)),
      ),
    ],
  };
}
