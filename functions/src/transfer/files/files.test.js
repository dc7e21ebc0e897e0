import { calendarOf, previewOf, reasonsOf, workbookOf } from '../../../../test/support/importFiles.js';

const CLEAN = 'Name,Number,Position\nÅsa Löv,31,Goalie\nTomáš Kříž,4,Defence\n';
const PLAYERS = [
  { action: 'create', name: 'Åsa Löv', jersey: 31, position: 'G' },
  { action: 'create', name: 'Tomáš Kříž', jersey: 4, position: 'D' },
];
const GRID = [
  ['Name', 'Number', 'Position'],
  ['Åsa Löv', 31, 'Goalie'],
  ['Tomáš Kříž', 4, 'Defence'],
];

const roster = (file, answers) => previewOf('roster', file, { answers });

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('Goalie\n', 'Goalie\r')],
  ['any letter case', CLEAN.replace('Name,Number', 'NAME,number').replace('Goalie', 'GOALIE')],
  ['stray spaces', CLEAN.replaceAll(',', ' ,\u00A0').replace('Åsa ', '\u200BÅsa  ')],
  ['full-width characters', CLEAN.replace('31,Goalie', '３１,Ｇ')],
  ['lines with no letters', `-----\n${CLEAN}***`],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,\n\n')],
  ['a title with commas above semicolons', `Ice Owls, winter, 2027\nsep=;\n\n${CLEAN.replaceAll(',', ';')}`],
  ['headings repeated on a second page', CLEAN.replace('Tomáš', 'Name,Number,Position\nTomáš')],
  ['spaces before quotes', '"Name", "Number", "Position"\n "Löv, Åsa", "31", "G"\n"Tomáš Kříž" , "4", "D" '],
  ['a workbook with a sheet of notes', workbookOf({ Notes: [['Ask Pat']], Team: GRID })],
])('%s: reads as the clean file does', async (_, file) => {
  expect(await roster(file)).toMatchObject({ questions: [], rows: PLAYERS });
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { rows } = await roster('Our team\n\nName,Remark\nSam Berg,"two\nlines"\n\nAlex Ito,');
  expect(rows.map(({ row }) => row)).toEqual([4, 6]);
});

test('a row that an unquoted comma has shifted is skipped', async () => {
  const { rows } = await roster('Name,Number\nBerg, Sam,9');
  expect(reasonsOf(rows[0])).toEqual(['extraCells']);
});

const manyRows = (count) => `Date,Type\n${'2027-11-20,Practice\n'.repeat(count)}`;

const SWOLLEN = workbookOf({ Team: GRID }, ' '.repeat(13 * 1024 * 1024));

/** The zip with `size` as the unpacked size of every part, in its own header and in the directory. */
function declaring(size, zip) {
  const forged = Buffer.from(zip);
  for (const [header, offset] of Object.entries({ 'PK\x03\x04': 22, 'PK\x01\x02': 24 }))
    for (let at = zip.indexOf(header); at >= 0; at = zip.indexOf(header, at + 1))
      forged.writeUInt32LE(size, at + offset);
  return forged;
}

test.each([
  ['encoding', Buffer.from('Name\nZoé', 'latin1')],
  ['encoding', Buffer.from('\uFEFFName\nZoe', 'utf16le')],
  ['empty', ' \n,,\n'],
  ['empty', 'Name,Number\n'],
  ['quotes', 'Name\n"Sam Berg\nAlex Ito'],
  ['workbook', workbookOf({ Team: GRID }).subarray(0, 200)],
  ['calendarAsRoster', calendarOf(['DTSTART:20271120T210000'])],
  ['tooLarge', 'x'.repeat(2 * 1024 * 1024 + 1)],
  ['tooManyRows', `Name\n${'Sam\n'.repeat(2001)}`],
  ['workbookTooLarge', SWOLLEN],
  ['workbookTooLarge', declaring(100, SWOLLEN)],
  ['workbookTooLarge', workbookOf({ Team: GRID }, '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['tooManyColumns', 'a,'.repeat(300)],
])('refuses: %s (%#)', async (why, file) => {
  await expect(roster(file)).rejects.toMatchObject({ reason: `transfer:refusal.${why}` });
});

test.each([
  ['declares gigabytes', declaring(2 ** 31, workbookOf({ Team: GRID }))],
  [
    'is formatted to its last cell',
    workbookOf({ Team: GRID }, '<row r="9"><c r="XFD9" s="1"/></row><row r="1048576" ht="12"/>'),
  ],
])('a small workbook that %s is read', async (_, file) => {
  expect((await roster(file)).rows).toMatchObject(PLAYERS);
});

test('exactly 2,000 rows are read', async () => {
  expect((await previewOf('schedule', manyRows(2000))).rows).toHaveLength(2000);
});

test('of two sheets that both fit, it asks which', async () => {
  const file = workbookOf({ 'Last year': [['Name'], ['Old Timer']], 'This year': GRID });
  expect((await roster(file)).questions).toMatchObject([
    { id: 'sheet', choices: ['Last year', 'This year'] },
  ]);
  expect((await roster(file, { sheet: 'This year' })).rows).toMatchObject(PLAYERS);
});

test('unknown headings are asked about, with columns suggested by their cells', async () => {
  const file = CLEAN.replace('Name,Number,Position', 'Játékos,Mez,Poszt');
  expect((await roster(file)).questions).toMatchObject([{ id: 'firstRow' }]);

  const { questions, columns, rows } = await roster(file, { firstRow: 'headings' });
  const fields = columns.map(({ field }) => field);
  expect({ questions, rows, fields }).toMatchObject({
    questions: [{ id: 'columns' }],
    rows: [],
    fields: ['name', 'jersey', 'position'],
  });
  expect((await roster(file, { firstRow: 'headings', columns: fields })).rows).toMatchObject(PLAYERS);
});

test('rows with no headings lose no player', async () => {
  const pasted = 'Our team\n31\tÅsa Löv\tG\n4\tTomáš Kříž\tD';
  expect((await roster(pasted, { columns: ['jersey', 'name', 'position'] })).rows).toMatchObject([
    { action: 'skip' },
    ...PLAYERS,
  ]);
});

test('a recognised column can be reassigned, but the names cannot be left out', async () => {
  const file = '#,Name,Locker\n1,Sam Berg,27';
  expect((await roster(file, { columns: [null, 'name', 'jersey'] })).rows[0].jersey).toBe(27);
  expect((await roster(file, { columns: ['jersey'] })).questions).toMatchObject([{ id: 'columns' }]);
});

test("a workbook's dates and times are the wall clock, to the nearest minute", async () => {
  const file = workbookOf({
    Games: [
      ['Datum', 'Beginn', 'Ende', 'Gegner', 'Heimspiel'],
      [{ serial: 46711 }, { serial: 0.8472222222 }, { serial: 46711.909722222 }, 'EC Dachs', 'nein'],
    ],
  });
  expect((await previewOf('schedule', file)).rows).toMatchObject([
    {
      start: '2027-11-21T01:20:00.000Z',
      end: '2027-11-21T02:50:00.000Z',
      opponentName: 'EC Dachs',
      isHome: false,
    },
  ]);
});
