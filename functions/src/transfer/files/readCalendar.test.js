import { calendarOf, previewOf, reasonsOf } from '../../../../test/support/importFiles.js';

const rowsOf = async (...entries) => (await previewOf('schedule', calendarOf(...entries))).rows;
const PRACTICE = 'SUMMARY:Practice';

test.each([
  ['DTSTART:20271120T210000Z', '2027-11-20T21:00:00.000Z'],
  ['DTSTART:20271120T210000', '2027-11-21T02:00:00.000Z'],
  ['DTSTART;TZID=Europe/Warsaw:20271120T210000', '2027-11-20T20:00:00.000Z'],
  ['DTSTART;TZID=Pacific Standard Time:20271120T210000', '2027-11-21T05:00:00.000Z'],
])('%s starts at %s', async (line, start) => {
  expect(await rowsOf([line, PRACTICE])).toMatchObject([{ start }]);
});

test('a folded title, a duration and an address under the rink', async () => {
  const rows = await rowsOf([
    'DTSTART:20271120T210000Z',
    'DURATION:PT80M',
    'SUMMARY:Ice Owls @ Night Fo\r\n xes',
    'LOCATION:Fox Den\\n4 Elm St\\, Southtown',
  ]);
  expect(rows).toMatchObject([
    {
      opponentName: 'Night Foxes',
      isHome: false,
      end: '2027-11-20T22:20:00.000Z',
      rink: 'Fox Den',
      note: '4 Elm St, Southtown',
    },
  ]);
});

test('a weekly series keeps its wall clock, its last date and its exceptions', async () => {
  const zoned = (name, time) => `${name};TZID=Europe/Berlin:${time}`;
  const rows = await rowsOf(
    [
      'UID:a',
      PRACTICE,
      zoned('DTSTART', '20271019T200000'),
      'RRULE:FREQ=WEEKLY;UNTIL=20271109T190000Z',
      'EXDATE:20271026T180000Z',
    ],
    ['UID:a', PRACTICE, zoned('RECURRENCE-ID', '20271102T200000'), zoned('DTSTART', '20271103T200000')],
  );
  expect(rows.map(({ start }) => start)).toEqual([
    '2027-10-19T18:00:00.000Z',
    '2027-11-03T19:00:00.000Z',
    '2027-11-09T19:00:00.000Z',
  ]);
});

test('of a series with no end, the coming year is imported', async () => {
  const preview = await previewOf(
    'schedule',
    calendarOf([PRACTICE, 'DTSTART:20200107T210000', 'RRULE:FREQ=WEEKLY']),
  );
  expect(preview.rows).toHaveLength(52);
  expect(preview.rows[0].start).toBe('2027-10-06T01:00:00.000Z');
  expect(reasonsOf(preview)).toContain('endless');
});

test('an all-day entry has its time to be decided, and one of several days fills them', async () => {
  const rows = await rowsOf(
    ['SUMMARY:vs Night Foxes', 'DTSTART;VALUE=DATE:20271120', 'DTEND;VALUE=DATE:20271121'],
    ['SUMMARY:Frost tournament', 'DTSTART;VALUE=DATE:20271127', 'DTEND;VALUE=DATE:20271129'],
  );
  expect(rows).toMatchObject([
    { timeTbd: true, start: '2027-11-20T17:00:00.000Z' },
    { type: 'tournament', start: '2027-11-27T05:00:00.000Z', end: '2027-11-29T04:59:00.000Z' },
  ]);
});

test.each([
  ['cancelled', ['DTSTART:20271120T210000', 'STATUS:CANCELLED']],
  ['calendarEntry', ['DTSTART:soon']],
  ['calendarEntry', []],
  ['timeZone', ['DTSTART;TZID=Atlantis:20271120T210000']],
  ['repeatRule', ['DTSTART:20271120T210000', 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=MO']],
  ['repeatRule', ['DTSTART:20271120T210000', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']],
])('skips an entry: %s (%#)', async (why, lines) => {
  const [row] = await rowsOf([PRACTICE, ...lines]);
  expect([row.action, ...reasonsOf(row)]).toEqual(['skip', why]);
});

test('a calendar that is cut short is refused', async () => {
  const file = calendarOf([PRACTICE, 'DTSTART:20271120T210000']).slice(0, -30);
  await expect(previewOf('schedule', file)).rejects.toMatchObject({ reason: 'transfer:refusal.calendar' });
});

test('spaces at the ends of lines make no difference, except before a fold', async () => {
  const entry = [
    'DTSTART:20271120T210000 ',
    'RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=SA  ',
    'SUMMARY:vs Night ',
    ' Foxes ',
  ];
  const { rows } = await previewOf('schedule', calendarOf(entry));
  expect(rows.map(({ opponentName }) => opponentName)).toEqual(['Night Foxes', 'Night Foxes']);
});
