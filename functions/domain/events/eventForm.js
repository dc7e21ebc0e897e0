import { pick, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import {
  dayField,
  dayOf,
  idField,
  instantAt,
  inZone,
  lineField,
  optionalField,
  paragraphField,
  problem,
  shiftDay,
  shiftInstant,
  timeField,
  timeOf,
  wholeNumberField,
} from '../common/index.js';
import { ROSTER_LIMIT } from '../teams/index.js';
import { EVENT_DAYS_LIMIT, EVENT_TYPES, hasGame, USUAL_EVENT_LENGTH } from './event.js';
import { weeklyDays } from './recurrence.js';

export const SERIES_SCOPES = ['one', 'following'];

const daysBetween = (from, to) => inZone(to, 'utc').diff(inZone(from, 'utc'), 'days').days;

/** With no last day given, an end that is not after the start is past midnight. */
const lastDayOf = ({ day, startTime, endDay, endTime }) =>
  endDay ?? (endTime <= startTime ? shiftDay(day, { days: 1 }) : day);

const eventFields = z.object({
  eventId: idField,
  teamId: idField,
  type: z.enum(EVENT_TYPES),
  title: optionalField(lineField(60)),
  day: dayField,
  startTime: timeField,
  endDay: optionalField(dayField),
  endTime: timeField,
  rink: optionalField(lineField(120)),
  opponentTeamId: optionalField(idField),
  opponentName: optionalField(lineField(60)),
  isHome: z.boolean().default(true),
  deadlineHours: optionalField(wholeNumberField(1, 24 * 28)),
  capacity: optionalField(wholeNumberField(1, ROSTER_LIMIT)),
  goalieCapacity: optionalField(wholeNumberField(0, 20)),
  note: optionalField(paragraphField(1000)),
});

const weekdaysField = z.array(z.int().min(1).max(7)).max(7);

/** Whether an edit sets new weekdays or a new end. */
export const changesSeries = ({ weekdays, until }) => Boolean(weekdays || until);

function checkEventFields(form, context) {
  const refuse = (field, reason, params) =>
    context.addIssue({ code: 'custom', path: [field], message: problem(reason, params) });
  const days = daysBetween(form.day, lastDayOf(form));
  const endsFirst = form.endDay
    ? days === 0 && form.endTime <= form.startTime
    : form.endTime === form.startTime;

  if (days < 0) refuse('endDay', 'events:problem.endsFirst');
  if (endsFirst) refuse('endTime', 'events:problem.endsFirst');
  if (days >= EVENT_DAYS_LIMIT) refuse('endDay', 'events:problem.tooLong', { limit: EVENT_DAYS_LIMIT });
  if (hasGame(form) && !form.opponentName && !form.opponentTeamId) refuse('opponentName', 'problem.required');
  if (!(form.repeats ?? changesSeries(form))) return;
  if (form.weekdays?.length === 0) refuse('weekdays', 'events:problem.noWeekday');
  if (form.repeats && !form.until) refuse('until', 'problem.required');
  if (hasGame(form) && form.opponentTeamId) refuse('until', 'events:problem.repeatedRequest');
}

export const newEventSchema = eventFields
  .extend({
    repeats: z.boolean().default(false),
    weekdays: weekdaysField.default([]),
    until: optionalField(dayField),
  })
  .superRefine(checkEventFields);

export const editEventSchema = eventFields
  .extend({
    scope: z.enum(SERIES_SCOPES).default('one'),
    weekdays: optionalField(weekdaysField),
    until: optionalField(dayField),
    // Names the events that the edit adds to the series.
    editId: optionalField(idField),
  })
  .superRefine(checkEventFields);

const AS_TYPED = ['type', 'title', 'rink', 'deadlineHours', 'capacity', 'goalieCapacity', 'note'];

/** An event as its form shows it, on the wall clock of its time zone. */
export function formOfEvent(event) {
  const { start, timeZone } = event;
  // Until its time is decided an event fills the day, which is no length to carry over to the time chosen.
  const end = event.timeTbd ? shiftInstant(start, USUAL_EVENT_LENGTH) : event.end;
  const times = {
    day: dayOf(start, timeZone),
    startTime: timeOf(start, timeZone),
    endTime: timeOf(end, timeZone),
  };
  const lastDay = dayOf(end, timeZone);
  return {
    ...pick(event, [...AS_TYPED, 'teamId', 'opponentName']),
    ...times,
    eventId: event.id,
    endDay: lastDay === lastDayOf(times) && times.endTime !== times.startTime ? null : lastDay,
    opponentTeamId: event.opponentTeamId ?? event.invitedTeamId,
    isHome: event.isHome !== false,
  };
}

/** The event's fields that a form decides, but for an opponent in the app, which must accept first. */
export function fieldsOfForm(form, timeZone) {
  const start = instantAt(form.day, form.startTime, timeZone);
  const end = instantAt(lastDayOf(form), form.endTime, timeZone);
  return {
    ...pick(form, AS_TYPED),
    start,
    // A start in the hour that the clocks skip moves an hour on, and may so pass its end.
    end: end > start ? end : shiftInstant(end, { hours: 1 }),
    ...(hasGame(form) && pick(form, ['opponentName', 'isHome'])),
  };
}

export const movedToDay = (form, day) => ({
  ...form,
  day,
  endDay: form.endDay && shiftDay(day, { days: daysBetween(form.day, form.endDay) }),
});

/** One form for each event that a new event's form stands for. */
export const occurrencesOf = (form) =>
  form.repeats ? weeklyDays({ ...form, from: form.day }).map((day) => movedToDay(form, day)) : [form];

/** Where an edit (the forms `before` and `after`) puts a later `day`: a new date moves those on its weekday. */
export function carriedDay({ before, after }, day) {
  if (before.day === after.day || daysBetween(before.day, day) % 7 !== 0) return day;
  return shiftDay(day, { days: daysBetween(before.day, after.day) });
}

/** Carries an edit to a later event of the series. Only what was changed carries, so it keeps its exceptions. */
export function carryEdit({ before, after }, later) {
  const day = carriedDay({ before, after }, later.day);
  const unedited = movedToDay(before, day);
  const changes = pickBy(movedToDay(after, day), (value, field) => value !== unedited[field]);
  // A start and its end belong together: half of the pair could make an exception last all night.
  const times = changes.startTime || changes.endTime ? pick(after, ['startTime', 'endTime']) : {};
  return { ...movedToDay(later, day), ...changes, ...times };
}
