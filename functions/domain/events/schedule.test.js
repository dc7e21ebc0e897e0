import { parseOrRefuse } from '../common/index.js';
import { clashingIds, daysOf } from './agenda.js';
import { newEvent } from './event.js';
import { carryEdit, fieldsOfForm, formOfEvent, newEventSchema, occurrencesOf } from './eventForm.js';
import { expandWeekly } from './recurrence.js';

const timeZone = 'America/Toronto';
const PRACTICE = {
  eventId: 'e',
  teamId: 't',
  type: 'practice',
  day: '2027-11-02',
  startTime: '21:00',
  endTime: '22:15',
};

const formOf = (fields) => parseOrRefuse(newEventSchema, { ...PRACTICE, ...fields });
const eventsOf = (fields) =>
  occurrencesOf(formOf(fields)).map((form) =>
    newEvent({ ...fieldsOfForm(form, timeZone), id: form.eventId, teamId: 't', timeZone }),
  );
const eventOf = (fields) => eventsOf(fields)[0];

describe('a weekly series', () => {
  test('keeps its wall-clock time when the clocks change, and so do its deadlines', () => {
    expect(eventsOf({ repeats: true, weekdays: [2], until: '2027-11-09', deadlineHours: 72 })).toMatchObject([
      {
        start: '2027-11-03T01:00:00.000Z',
        end: '2027-11-03T02:15:00.000Z',
        deadline: '2027-10-31T01:00:00.000Z',
      },
      {
        start: '2027-11-10T02:00:00.000Z',
        end: '2027-11-10T03:15:00.000Z',
        deadline: '2027-11-07T01:00:00.000Z',
      },
    ]);
  });

  test('starts on the first chosen weekday, and includes its last day', () => {
    const rule = { start: '2027-10-04T07:00', timeZone: 'UTC', weekdays: [7, 3], until: '2027-10-10' };
    expect(expandWeekly(rule)).toEqual(['2027-10-06T07:00:00.000Z', '2027-10-10T07:00:00.000Z']);
  });

  test.each(['2028-10-31', '9999-12-31'])(
    'of more than 52 (until %s) names the last date that fits',
    (until) => {
      const rule = { start: '2027-11-02T21:00', timeZone, weekdays: [2] };
      expect(expandWeekly({ ...rule, until: '2028-10-30' })).toHaveLength(52);
      expect(() => expandWeekly({ ...rule, until })).toThrow(
        expect.objectContaining({ field: 'until', params: { limit: 52, lastDay: '24 Oct 2028' } }),
      );
    },
  );
});

describe('the event form', () => {
  test.each([
    ['past midnight', { startTime: '23:15', endTime: '00:45' }, '2027-11-03T04:45:00.000Z', 1],
    [
      'over three days',
      { startTime: '09:00', endDay: '2027-11-04', endTime: '16:00' },
      '2027-11-04T20:00:00.000Z',
      3,
    ],
    ['for exactly a day', { endDay: '2027-11-03', endTime: '21:00' }, '2027-11-04T01:00:00.000Z', 2],
  ])('takes an event that runs %s, and shows it again as it was entered', (_title, fields, end, days) => {
    const event = eventOf(fields);
    expect(event.end).toBe(end);
    expect(daysOf(event)).toHaveLength(days);
    expect(formOfEvent(event)).toMatchObject({ ...PRACTICE, endDay: null, ...fields });
  });

  test('keeps the length of an event that starts in the hour which the clocks skip', () => {
    expect(eventOf({ day: '2027-03-14', startTime: '02:30', endTime: '03:15' })).toMatchObject({
      start: '2027-03-14T07:30:00.000Z',
      end: '2027-03-14T08:15:00.000Z',
    });
  });

  test.each([
    [{ endTime: '21:00' }, 'endTime', 'events:problem.endsFirst'],
    [{ endDay: '2027-11-02', endTime: '20:00' }, 'endTime', 'events:problem.endsFirst'],
    [{ endDay: '2027-11-01' }, 'endDay', 'events:problem.endsFirst'],
    [{ endDay: '2027-12-03' }, 'endDay', 'events:problem.tooLong'],
    [{ day: '2027-02-30' }, 'day', 'problem.day'],
    [{ type: 'game', opponentName: ' ' }, 'opponentName', 'problem.required'],
    [{ capacity: '0' }, 'capacity', 'problem.wholeNumber'],
    [{ repeats: true, until: '2027-12-01' }, 'weekdays', 'events:problem.noWeekday'],
    [{ repeats: true, weekdays: [2] }, 'until', 'problem.required'],
  ])('refuses %j', (fields, field, reason) => {
    expect(() => formOf(fields)).toThrow(expect.objectContaining({ field, reason }));
  });
});

describe('an edit of "this and following"', () => {
  const shown = (fields) => formOfEvent(eventOf({ rink: 'Larch Arena', ...fields }));
  const carried = (changes, later) => carryEdit({ before: shown(), after: shown(changes) }, shown(later));

  test('carries only what changed, so a later exception stays', () => {
    const exception = { day: '2027-11-10', startTime: '19:00', endTime: '20:00', rink: 'Millpond' };
    expect(carried({ capacity: 12 }, exception)).toEqual(shown({ ...exception, capacity: 12 }));
  });

  test('carries a start together with its end', () => {
    const early = { day: '2027-11-09', startTime: '18:00', endTime: '19:00' };
    expect(carried({ startTime: '20:45' }, early)).toMatchObject({ startTime: '20:45', endTime: '22:15' });
  });

  test('moves the Tuesdays to Wednesday and leaves the Fridays', () => {
    expect(carried({ day: '2027-11-03' }, { day: '2027-11-09' }).day).toBe('2027-11-10');
    expect(carried({ day: '2027-11-03' }, { day: '2027-11-05' }).day).toBe('2027-11-05');
  });
});

test('events clash when they overlap, unless one is cancelled or nobody is going', () => {
  const clashesWith = (fields, stored) => {
    const events = [eventOf({ eventId: 'a' }), { ...eventOf({ eventId: 'b', ...fields }), ...stored }];
    return [...clashingIds(events.map((event) => ({ event, players: [{ id: 'zoe' }] })))];
  };
  expect(clashesWith({ startTime: '22:00', endTime: '23:00' })).toEqual(['a', 'b']);
  expect(clashesWith({ startTime: '22:15', endTime: '23:00' })).toEqual([]);
  expect(clashesWith({}, { status: 'cancelled' })).toEqual([]);
  expect(clashesWith({}, { answers: { zoe: { state: 'out' } } })).toEqual([]);
});
