import { previewOf, reasonsOf } from '../../../../test/support/importFiles.js';

const rowsOf = async (file, options) => (await previewOf('roster', file, options)).rows;
const spot = (id, name, fields) => ({
  id,
  name,
  userId: null,
  jersey: null,
  position: 'F',
  plays: true,
  roles: [],
  status: 'active',
  ...fields,
});

describe('reading', () => {
  test.each([
    ['First name;Last name', 'Sam;McBerg', { name: 'Sam McBerg' }],
    ['Name;Vorname', 'Berg;Sam', { name: 'Sam Berg' }],
    ['Jméno;Příjmení', 'Jan;Kříž', { name: 'Jan Kříž' }],
    ['Name;Surname', 'Sam Berg;Berg', { name: 'Sam Berg' }],
    ['Player;#', 'Berg, Sam;#07', { name: 'Sam Berg', jersey: 7 }],
    ['Player;#', 'Sam Berg, Jr.;9.0', { name: 'Sam Berg, Jr.', jersey: 9 }],
    ['Player;#', 'Sam Berg (C);9', { name: 'Sam Berg' }],
    ['Player;#', 'Berg, Sam, Jr. *;9', { name: 'Sam Berg, Jr.' }],
    ['#;Name;Jersey', '1;Sam Berg;44', { jersey: 44 }],
    ['Name;Pos', 'Sam;LW', { position: 'F' }],
    ['Name;Pos', 'Sam;Left D', { position: 'D' }],
    ['Name;Pos', 'Sam;Tendy', { position: 'G' }],
    ['Name', '9 *Sam Berg*', { name: 'Sam Berg', jersey: 9 }],
    ['Name;Pos', 'Sam;D/F', { position: 'D' }],
    ['Name;Pos', 'Sam;Goalie coach', { plays: false }],
    ['Name;E-mail', 'Sam;Sam <SAM@Example.test>, b@example.test', { email: 'sam@example.test' }],
    ['Name;Cell', "Sam;'+1 (416) 555-0123", { phone: '+1 416 555 0123' }],
    ['Name;DOB', 'Sam;23-Apr-90', { birthDate: '1990-04-23' }],
    ['Name;DOB', 'Sam;4/23/15', { birthDate: '2015-04-23' }],
    ['Name;DOB', 'Sam;4.3.1990', { birthDate: '1990-03-04' }],
    ['Name;DOB', 'Sam;4. března 1990', { birthDate: '1990-03-04' }],
    ['Name;DOB', 'Sam;32986', { birthDate: '1990-04-23' }],
    ['Name;Parent 2 e-mail', 'Sam;lee@example.test', { guardians: [{ email: 'lee@example.test' }] }],
  ])('%s over %s', async (headings, cells, expected) => {
    expect(await rowsOf(`${headings}\n${cells}`)).toMatchObject([
      { action: 'create', remarks: [], ...expected },
    ]);
  });

  test('a list from a message', async () => {
    const rows = await rowsOf('9 Sam Berg\n#4 - Alex Ito\nKim Roy (31)\n4. Lee Aho');
    expect(rows.map(({ name, jersey }) => [name, jersey])).toEqual([
      ['Sam Berg', 9],
      ['Alex Ito', 4],
      ['Kim Roy', 31],
      ['Lee Aho', null],
    ]);
  });

  test('a detail that cannot be read is pointed out, and the player still comes in', async () => {
    const [row] = await rowsOf(
      'Name,Position,Number,Born,Email,Phone\nSam,Rover,100,2031-01-01,sam@,call me',
    );
    expect(row).toMatchObject({ action: 'create', jersey: null, birthDate: null, email: null, phone: null });
    expect(reasonsOf(row)).toEqual(['position', 'jersey', 'birthDate', 'email', 'phone']);
  });

  test('that a player with no position becomes a forward is said aloud', async () => {
    const { remarks } = await previewOf('roster', 'Name,Position\nSam,\nKim,D');
    expect(remarks).toEqual([{ reason: 'transfer:file.noPosition', params: { count: 1 } }]);
  });

  test('an American date does not turn one with dots around', async () => {
    const rows = await rowsOf('Name,Born\nSam,03/14/1988\nKim,05.01.1990');
    expect(rows.map(({ birthDate }) => birthDate)).toEqual(['1988-03-14', '1990-01-05']);
  });

  test("a parent's damaged name is left out and pointed out", async () => {
    const [row] = await rowsOf('Name,Parent\nSam,ZoÃ© Roy');
    expect([row.guardians, reasonsOf(row)]).toEqual([[], ['garbled']]);
  });

  test('a sum below the list is no player', async () => {
    expect((await rowsOf('Name\nSam Berg\nTotal: 12 players')).flatMap(reasonsOf)).toEqual(['notAPlayer']);
  });

  test('what is no player is skipped, with the reason', async () => {
    const rows = await rowsOf(
      'Name,Number\nGoalies,\n,9\nZoÃ© Roy,1\nJi\uFFFDi,2\nSam Berg,3\nsam  berg,3\nTotal,5',
    );
    expect(rows.flatMap(reasonsOf)).toEqual([
      'notAPlayer',
      'noName',
      'garbled',
      'garbled',
      'repeats',
      'notAPlayer',
    ]);
  });

  test('00 and 0 are one number, and the clash is pointed out', async () => {
    const rows = await rowsOf('Name,Number\nSam,00\nAlex,0\nKim,5', {
      stored: [spot('a', 'Lee', { jersey: 5 })],
    });
    expect(rows.map(({ remarks }) => remarks[0].params)).toEqual([
      { jersey: 0, name: 'Alex' },
      { jersey: 0, name: 'Sam' },
      { jersey: 5, name: 'Lee' },
    ]);
  });

  test('a birth date that reads two ways is asked about', async () => {
    const file = 'Name,Born\nSam,05/06/2014';
    expect((await previewOf('roster', file)).questions).toMatchObject([
      { id: 'dateOrder', params: { dayFirst: '5 June 2014', monthFirst: '6 May 2014' } },
    ]);
    expect(await rowsOf(file, { answers: { dateOrder: 'monthFirst' } })).toMatchObject([
      { birthDate: '2014-05-06' },
    ]);
  });
});

describe('against the roster', () => {
  test.each([
    ['another spelling', 'LOV asa,', spot('a', 'Åsa Löv'), 'keep'],
    ['a new number', 'Sam Berg,7', spot('a', 'Sam Berg', { jersey: 9 }), 'change'],
    ['a blank, which erases nothing', 'Sam Berg,', spot('a', 'Sam Berg', { jersey: 9 }), 'keep'],
    [
      'a member under their full first name',
      'Sam Berg,9',
      spot('a', 'Samuel Berg', { jersey: 9, userId: 'u' }),
      'keep',
    ],
    ['a hidden name', 'Sam Berg,9', spot('a', 'S. B.', { jersey: 9, userId: 'u' }), 'keep'],
    ['a hidden name, with no number', 'Sam Berg,', spot('a', 'S. B.', { jersey: 9, userId: 'u' }), 'keep'],
    [
      'the same initials on another number',
      'Sue Bell,4',
      spot('a', 'S. B.', { jersey: 9, userId: 'u' }),
      'create',
    ],
    ['another player on the same number', 'Kim Roy,9', spot('a', 'Sam Berg', { jersey: 9 }), 'create'],
    ['someone who was removed', 'Sam Berg,9', spot('a', 'Sam Berg', { status: 'removed' }), 'skip'],
    ["a deleted person's spot", 'Sam Berg,9', spot('a', null, { jersey: 9, status: 'removed' }), 'create'],
  ])('%s', async (_, cells, stored, action) => {
    expect(await rowsOf(`Name,Number\n${cells}`, { stored: [stored] })).toMatchObject([{ action }]);
  });

  test('namesakes are told apart by number', async () => {
    const stored = [spot('a', 'Sam Berg', { jersey: 4 }), spot('b', 'Sam Berg', { jersey: 9 })];
    expect(await rowsOf('Name,Number\nSam Berg,12\nSam Berg,4', { stored })).toMatchObject([
      { id: 'b', changed: ['jersey'] },
      { id: 'a', action: 'keep' },
    ]);
  });

  test("an id renames a typed name, but a member's name and contacts stay theirs", async () => {
    const stored = [spot('a', 'Sam Burg'), spot('b', 'Kim Roy', { userId: 'u' })];
    const rows = await rowsOf('Name,Email,Rinkday ID\nSam Berg,s@example.test,a\nKim Rey,k@example.test,b', {
      stored,
    });
    expect(rows.map(({ changed }) => changed)).toEqual([['name', 'email'], []]);
  });

  test('more than a roster holds is refused', async () => {
    const file = `Name\n${Array.from({ length: 201 }, (_, index) => `Skater n${index}`).join('\n')}`;
    await expect(rowsOf(file)).rejects.toMatchObject({ reason: 'transfer:refusal.rosterFull' });
  });
});

test('a phone number that is stored without spaces is no change', async () => {
  const file = 'Name,Phone,Parent phone\nSam Berg,+1 416 555 0123,+1 416 555 0199';
  const [{ row, ...imported }] = (await previewOf('roster', file)).rows;
  const guardians = [{ name: null, email: null, phone: '+14165550199' }];
  const stored = [{ ...imported, id: 'sam', status: 'active', phone: '+14165550123', guardians }];
  expect((await previewOf('roster', file, { stored })).rows).toMatchObject([{ action: 'keep' }]);
  const { rows } = await previewOf('roster', file.replace('0199', '0198'), { stored });
  expect(rows).toMatchObject([{ changed: ['guardians'] }]);
});
