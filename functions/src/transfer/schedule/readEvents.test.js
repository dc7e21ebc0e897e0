import { inZone } from '@rinkday/domain';
import { previewOf, reasonsOf } from '../../../../test/support/importFiles.js';

const schedule = (file, answers) => previewOf('schedule', file, { answers });
const onTheWall = (instant) => inZone(instant, 'America/Toronto').toFormat('yyyy-MM-dd HH:mm');
const startsOf = async (file, answers) =>
  (await schedule(file, answers)).rows.map(({ start }) => onTheWall(start));
const games = (...moments) =>
  `Date;Time;Opponent\n${moments.map((moment) => `${moment};Night Foxes`).join('\n')}`;

describe('dates and times', () => {
  // prettier-ignore
  test.each([
    '2027-11-20;21:45', '20/11/2027;9:45 PM', '11/20/27;9:45p', '20.11.2027;21.45', 'Sat, Nov 20th 2027;9:45 p.m.',
    '20-Nov-27;2145', '20271120;21:45:00', 'Samstag, 20. November 2027;21:45 Uhr', '20 novembre 2027;21h45',
    '2027-11-20 21:45;', '11/20/2027 at 9:45 PM;', '20.11.2027 21.45;', '2027-11-21T02:45:00Z;',
    '2027-11-21T03:45+01:00;', '2027-11-20;9:45 PM EST', '2027-11-20;6:45 PM (PT)', '2027-11-20 00:00:00;21:45',
    '2027-11-20;9:45 - 11 PM',
  ])('%s', async (moment) => {
    expect(await startsOf(games(moment))).toEqual(['2027-11-20 21:45']);
  });

  test.each([
    ['End', '00:15', '2027-11-21 00:15'],
    ['End', '11:45', '2027-11-20 23:45'],
    ['End', '24:00', '2027-11-21 00:00'],
    ['End', '2027-11-22 16:00', '2027-11-22 16:00'],
    ...['1:30', '90', '90 min', '1,5', '1h30', '1.5 hours'].map((text) => [
      'Duration',
      text,
      '2027-11-21 00:15',
    ]),
  ])('%s %s, from 22:45', async (heading, cell, end) => {
    const { rows } = await schedule(`Date;Start;Type;${heading}\n2027-11-20;22:45;Camp;${cell}`);
    expect(onTheWall(rows[0].end)).toBe(end);
  });

  test('one date that reads only one way settles the others', async () => {
    expect(await startsOf(games('12/1/2027;21:00', '12/25/2027;21:00'))).toEqual([
      '2027-12-01 21:00',
      '2027-12-25 21:00',
    ]);
  });

  test.each([
    [
      'dateOrder',
      ['1/12/2027;21:00', '2/12/2027;21:00'],
      'dayFirst',
      ['2027-12-01 21:00', '2027-12-02 21:00'],
    ],
    [
      'dateOrder',
      ['1/12/2027;21:00', '13/12/2027;21:00', '12/14/2027;21:00'],
      'monthFirst',
      ['2027-01-12 21:00', '2027-12-13 21:00', '2027-12-14 21:00'],
    ],
    ['year', ['Jan 8;21:00', 'Sat Nov 20;21:00'], '2027', ['2028-01-08 21:00', '2027-11-20 21:00']],
    ['clock', ['2027-11-20;9:45', '2027-11-21;12:15'], 'pm', ['2027-11-20 21:45', '2027-11-21 12:15']],
  ])('asks once for %s (%#)', async (id, moments, answer, starts) => {
    expect((await schedule(games(...moments))).questions).toMatchObject([{ id }]);
    expect(await startsOf(games(...moments), { [id]: answer })).toEqual(starts);
  });

  test('9:45 among 24-hour times is the morning', async () => {
    expect((await startsOf(games('2027-11-20;9:45', '2027-11-21;18:00')))[0]).toBe('2027-11-20 09:45');
  });

  test('a date merged down several rows holds for those with a time, and says so', async () => {
    const { rows } = await schedule(
      games('2027-11-20;09:00', ';13:00', ';17:30', ';', 'TBD;19:00', ';21:00'),
    );
    expect(rows.slice(1, 3).map(({ start }) => onTheWall(start))).toEqual([
      '2027-11-20 13:00',
      '2027-11-20 17:30',
    ]);
    expect(rows.flatMap(reasonsOf)).toEqual(['dayAbove', 'dayAbove', 'noDay', 'noDay', 'noDay']);
  });

  test.each([
    ['Start (UTC)', '2027-11-21;02:45'],
    ['Time [PT]', '2027-11-20;18:45'],
    ['Time (24h)', '2027-11-20;21:45'],
    ['Time;Time zone', '2027-11-20;18:45;(UTC-08:00) Pacific Time (US & Canada)'],
    ['Time;Time zone', '2027-11-20;20:45;/mozilla.org/20050126_1/America/Chicago'],
  ])('the zone in %s over %s', async (headings, cells) => {
    expect(await startsOf(`Type;Date;${headings}\nPractice;${cells}`)).toEqual(['2027-11-20 21:45']);
  });

  test('what the file leaves out is said aloud', async () => {
    expect(reasonsOf(await schedule(games('2026-11-20;21:00')))).toEqual(['noEnd', 'noSide', 'past']);
  });
});

describe('who plays', () => {
  const rowOf = async (headings, cells, answers) =>
    (await schedule(`Date;Time;${headings}\n2027-11-20;21:00;${cells}`, answers)).rows[0];

  test.each([
    ['Opponent;H/A', 'Night Foxes;a', false],
    ['Opponent;Home', 'Night Foxes;yes', true],
    ['Opponent;Venue', 'Night Foxes;Away', false],
    ['Opponent', '@ Night Foxes', false],
    ['Opponent', 'Night Foxes (A)', false],
    ['Home;Visitor', 'ICE OWLS;Night Foxes', true],
    ['Home;Visitor', 'Night Foxes;ice-owls', false],
    ['Team;Opponent;Home/Away', 'Night Foxes;Ice Owls;Away', true],
    ['Type;Opponent', 'Away league game;Night Foxes', false],
    ['Type;Opponent', 'Tournament;Night Foxes', true],
    ['Title', 'Game: Ice Owls vs. Night Foxes', true],
    ['Title', '[Ice Owls] Game vs Night Foxes', true],
    ['Home;Visitor', 'Night Foxes;The Ice Owls', false],
    ['Description', 'Game @ Night Foxes', false],
    ['Title', 'Night Foxes v Ice Owls', false],
    ['Title', 'Night Foxes at Ice Owls', true],
    ['Title', 'Ice Owls vs Night Foxes (Away)', false],
    ['Title', 'Night Foxes - Ice Owls', false],
    ['Title', 'Playoff game vs Night Foxes at Fox Den', true],
  ])('%s over %s', async (headings, cells, isHome) => {
    expect(await rowOf(headings, cells)).toMatchObject({
      type: 'game',
      title: null,
      opponentName: 'Night Foxes',
      isHome,
    });
  });

  test.each([
    ['Title', 'Practice at Fox Den', { type: 'practice', title: 'Practice at Fox Den' }],
    ['Title', 'Game at Larch Arena', { type: 'game', opponentName: 'TBD' }],
    ['Opponent', 'practice', { type: 'practice', opponentName: null }],
    ['Type;Opponent', 'Exhibition;Camp Lake', { type: 'friendly', opponentName: 'Camp Lake' }],
    ['Opponent', 'TBA', { type: 'game', opponentName: 'TBD' }],
  ])('%s over %s', async (headings, cells, expected) => {
    expect(await rowOf(headings, cells)).toMatchObject(expected);
  });

  test("in a league's list under another name, it asks which team is ours", async () => {
    const file =
      'Date,Time,Home,Away\n2027-11-20,21:00,FOX,OWL\n2027-11-20,22:30,YET,MOO\n2027-11-27,TBD,OWL,YET';
    expect((await schedule(file)).questions).toMatchObject([
      { id: 'ourTeam', choices: ['OWL', 'YET', 'FOX', 'MOO'] },
    ]);
    expect((await schedule(file, { ourTeam: 'OWL' })).rows).toMatchObject([
      { opponentName: 'FOX', isHome: false },
      { action: 'skip' },
      { opponentName: 'YET', isHome: true, timeTbd: true },
    ]);
  });

  test('V means visitor beside H', async () => {
    const { rows } = await schedule('Date,Opponent,H/V\n2027-11-20,Yetis,V\n2027-11-27,Moose,H');
    expect(rows.map(({ isHome }) => isHome)).toEqual([false, true]);
  });

  test('a row that names no type is asked about', async () => {
    expect(reasonsOf(await rowOf('Title', "Party at Pat's"))).toEqual(['waiting']);
    expect(await rowOf('Title', 'Frost Cup', { untyped: 'tournament' })).toMatchObject({
      type: 'tournament',
      title: 'Frost Cup',
    });
  });
});

test.each([
  ['noDay', 'TBD,21:00,,Night Foxes,'],
  ['day', '2027-02-30,21:00,,Night Foxes,'],
  ['time', '2027-11-20,25:00,,Night Foxes,'],
  ['endsFirst', '2027-11-20,21:00,20:00,Night Foxes,'],
  ['side', '2027-11-20,21:00,,Night Foxes,Maybe'],
  ['bye', '2027-11-20,,,BYE,'],
  ['placeholder', '2027-11-20,TBD,,TBD,Away'],
])('skips a row: %s', async (why, cells) => {
  const { rows } = await schedule(`Date,Time,End,Opponent,H/A\n${cells}`);
  expect([rows[0].action, ...reasonsOf(rows[0])]).toEqual(['skip', why]);
});
