import { calendarOf, previewOf, reasonsOf } from '../../../../test/support/importFiles.js';

const previewOfEntry = (title, { lines = [], ...options } = {}) =>
  previewOf(
    'schedule',
    calendarOf(['DTSTART:20271120T210000', 'DTEND:20271120T220000', `SUMMARY:${title}`, ...lines]),
    options,
  );
const eventOf = async (title, options) => (await previewOfEntry(title, options)).rows[0];

const HOGS = { type: 'game', title: null, opponentName: 'Hogs' };

// prettier-ignore
test.each([
  'Game - Hogs', 'Game: Hogs', 'Game | Hogs', 'Game Hogs', 'Game-Hogs', 'Game (Hogs)', '[Game] Hogs', 'Hogs – Game',
  'Game #12 - Hogs', 'Playoff Game 2 - Hogs', 'Final: Hogs', 'Home: Hogs', 'Hogs (H)', 'Spiel: Hogs',
  'Ice Owls - Game - Hogs', '[Ice Owls] Game - Hogs', 'Ice Owls Game - Hogs', 'Ice Owls-Hogs', 'Ice Owls x Hogs',
  'vs.Hogs', 'Game against Hogs', 'Game w/ Hogs', 'Semi-final vs Hogs', 'Week 3 vs Hogs', 'Zápas proti Hogs',
  'Regular season game vs Hogs', 'Div 3 | Ice Owls vs Hogs', 'Ice Owls (U12) vs Hogs [U12]', '🏒 Game vs Hogs 🙋🏽‍♂️🇨🇦',
  '9:15 PM Game vs Hogs', 'Game vs Hogs at 21:15', 'Ice Owls (Home) vs Hogs (Away)', 'Game vs Hogs at home',
])('a home game: %s', async (title) => {
  expect(await eventOf(title)).toMatchObject({ ...HOGS, isHome: true, rink: null });
});

// prettier-ignore
test.each([
  'Away game: Hogs', 'Away - Hogs', 'Hogs - Away', 'Hogs away', 'Hogs (A)', 'Away at Hogs', 'Away vs Hogs',
  'vs Hogs - Away', 'Ice Owls@Hogs', 'Game - Hogs - Ice Owls', 'Hogs (Home) vs Ice Owls (Away)',
  'Auswärtsspiel gegen Hogs', 'Bortamatch mot Hogs',
])('an away game: %s', async (title) => {
  expect(await eventOf(title)).toMatchObject({ ...HOGS, isHome: false, rink: null });
});

// prettier-ignore
test.each([
  'Game - Hogs - Larch Arena', 'Game - Hogs @ Larch Arena', 'Ice Owls vs Hogs, Larch Arena',
  'Hogs @ Ice Owls (Larch Arena)', 'Hogs at Ice Owls at Larch Arena',
])('with the rink: %s', async (title) => {
  expect(await eventOf(title)).toMatchObject({ ...HOGS, isHome: true, rink: 'Larch Arena' });
  expect(await eventOf(title, { lines: ['LOCATION:Pad 2'] })).toMatchObject({ rink: 'Pad 2' });
});

test.each([
  ['Scrimmage with Hogs', 'friendly', 'Hogs'],
  ['Exhibition game: Hogs', 'friendly', 'Hogs'],
  ['Game - Skate Kings', 'game', 'Skate Kings'],
  ['Game - Wilkes-Barre Hogs', 'game', 'Wilkes-Barre Hogs'],
  ['Ice Owls - Beer League Hogs', 'game', 'Beer League Hogs'],
  ['Game vs Party Animals', 'game', 'Party Animals'],
])('%s is a %s against %s', async (title, type, opponentName) => {
  expect(await eventOf(title)).toMatchObject({ type, opponentName });
});

// prettier-ignore
test.each([
  'Game - Larch Arena', 'Game - Fox Den', 'Game at Fox Den', 'Game - TBD', 'Game night', 'Game - Round 2',
  'Game - 9:15 PM', 'Game - Owls', 'Game - Bring both socks', 'Frost Cup - Game 2', 'Christmas game',
])('a game that names no opponent keeps its title: %s', async (title) => {
  const event = await eventOf(title, { lines: ['LOCATION:Fox Den'] });
  expect(event).toMatchObject({ type: 'game', opponentName: 'TBD', title });
});

// prettier-ignore
test.each([
  'Practice - Goalies', 'Practice (Away)', 'Practice with Hogs', 'Practice: Reds vs Whites', 'Ice Owls - Power skating',
])('a practice: %s', async (title) => {
  expect(await eventOf(title)).toMatchObject({ type: 'practice', opponentName: null });
});

test.each([
  ['League meeting - Hogs', 'untyped'],
  ['Ice Owls - Team photos', 'untyped'],
  ['Team party - Home', 'untyped'],
  ['Gold vs Blue', 'ourTeam'],
  ['1st vs 4th', 'ourTeam'],
])('%s raises the question %s', async (title, id) => {
  expect((await previewOfEntry(title)).questions).toMatchObject([{ id }]);
});

test('our own name is known with a dash in it', async () => {
  const team = { name: 'HC Sovy - B', timeZone: 'Europe/Prague' };
  expect(await eventOf('Hogs vs HC Sovy - B', { team })).toMatchObject({ ...HOGS, isHome: false });
});

test('an opponent that no "vs" announces is pointed out', async () => {
  expect(reasonsOf(await previewOfEntry('Game - Hogs'))).toEqual(['guessedOpponent', 'noSide']);
  expect(reasonsOf(await previewOfEntry('Game vs Hogs'))).toEqual([]);
});

test('a game that came in with only its title gains the opponent, and is not added again', async () => {
  const stored = [{ ...(await eventOf('Game')), id: 'old', title: 'Game - Hogs' }];
  expect(await eventOf('Game - Hogs', { stored })).toMatchObject({ id: 'old', changed: ['opponentName'] });
});
