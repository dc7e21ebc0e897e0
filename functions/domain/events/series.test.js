import { instantAt } from '../common/index.js';
import { countChanges, plannedDays, planSeries } from './series.js';

const timeZone = 'America/Toronto';
const [MON, TUE, WED, THU, FRI, SAT] = [1, 2, 3, 4, 5, 6];

// Days are those of November 2027, which starts on a Monday.
const november = (number) => `2027-11-${String(number).padStart(2, '0')}`;
const TUESDAYS = [2, 9, 16, 23];
const CANCELLED = { status: 'cancelled' };
const HIDDEN = { ...CANCELLED, hidden: true };

/** Edits the series from its event at `index` on. `stored` has further fields of events, by day. */
function plan(days, { index = 0, day = days[index], until, weekdays, stored = {}, today = 1 }) {
  const series = days.map((number, occurrence) => ({
    id: `on${number}`,
    start: instantAt(november(number), '21:00', timeZone),
    status: 'scheduled',
    ...{ timeZone, occurrence, ...stored[number] },
  }));
  const form = { day: november(day), startTime: '21:00', weekdays, until: until && november(until) };
  const now = instantAt(november(today), '22:00', timeZone);
  const { steps, ...rule } = planSeries({ series, event: series[index], form, now });
  return {
    ...rule,
    days: plannedDays(steps).map((planned) => Number(planned.slice(8))),
    ids: steps.map(({ event }) => event?.id),
    changes: countChanges(steps),
  };
}

test.each([
  ['nothing new', TUESDAYS, {}, TUESDAYS, {}],
  ['Tuesdays to Thursdays', TUESDAYS, { index: 1, weekdays: [THU] }, [11, 18, 25], { moved: 3 }],
  [
    'Tuesdays to Mondays, never before the date',
    TUESDAYS,
    { weekdays: [MON] },
    [8, 15, 22, 29],
    { moved: 4 },
  ],
  ['a second weekday', TUESDAYS, { index: 2, weekdays: [TUE, FRI] }, [16, 19, 23], { added: 1 }],
  ['one weekday fewer', [2, 5, 9, 12], { weekdays: [FRI] }, [5, 12], { dropped: 2 }],
  ['two weekdays for the one nearest', [2, 5, 9, 12], { weekdays: [SAT] }, [6, 13], { moved: 2, dropped: 2 }],
  ['a later end', [2, 5, 9, 12], { index: 3, until: 20 }, [12, 16, 19], { added: 2 }],
  ['an earlier end', TUESDAYS, { until: 15 }, [2, 9], { dropped: 2 }],
  [
    'a new weekday past a new end',
    TUESDAYS,
    { weekdays: [THU], until: 17 },
    [4, 11],
    { moved: 2, dropped: 2 },
  ],
  ['a new date and a later end', [2, 9], { day: 3, until: 24 }, [3, 10, 17, 24], { added: 2 }],
  ['an end for a single event', [2], { until: 16 }, [2, 9, 16], { added: 2 }],
])('%s', (_title, series, edit, days, changes) => {
  const planned = plan(series, edit);
  expect([planned.days, planned.changes]).toEqual([days, changes]);
});

test('the weekdays and the end are read from the events, and follow a new date', () => {
  expect(plan([2, 5, 9, 12], { index: 3 })).toMatchObject({ weekdays: [TUE, FRI], until: '2027-11-12' });
  expect(plan(TUESDAYS, { day: 3 })).toMatchObject({ weekdays: [WED], until: '2027-11-24' });
});

test('an event that was moved on its own stays, and its week gets no second one', () => {
  expect(plan([2, 10, 16, 23], {}).weekdays).toEqual([TUE]);
  expect(plan([2, 10, 16, 23], { weekdays: [THU] }).days).toEqual([4, 10, 18, 25]);
  expect(plan([2, 10, 16, 23], { until: 30 }).days).toEqual([2, 10, 16, 23, 30]);
});

test('a week off stays off', () => {
  const stored = { 9: CANCELLED, 16: HIDDEN };
  expect(plan(TUESDAYS, { stored, weekdays: [THU] })).toMatchObject({ days: [4, 25], changes: { moved: 2 } });
  expect(plan(TUESDAYS, { stored, until: 30 }).days).toEqual([2, 23, 30]);
});

test('a later end brings back the events that an earlier one took', () => {
  const stored = { 16: CANCELLED, 23: HIDDEN };
  expect(plan(TUESDAYS, { stored }).until).toBe('2027-11-09');
  expect(plan(TUESDAYS, { stored, until: 30 })).toMatchObject({
    ids: ['on2', 'on9', 'on16', 'on23', undefined],
    changes: { added: 3 },
  });
});

test('what has begun is neither moved nor dropped, and nothing is added to the past', () => {
  expect(plan(TUESDAYS, { today: 9, weekdays: [THU] }).days).toEqual([2, 9, 11, 18]);
  expect(plan(TUESDAYS, { today: 9, until: 2 }).days).toEqual([2, 9]);
  expect(plan([2, 9], { today: 16, until: 30 }).days).toEqual([2, 9, 23, 30]);
});
