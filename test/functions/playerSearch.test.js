import { addChild } from '../../dev/builders/family.js';
import { castTeam, USERS, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const choose = (person, choices, { id } = person) =>
  person.call('accounts.updatePrivacy', { userId: id, ...choices });
const search = (filters) => cast.stranger.call('accounts.searchPlayers', filters);
const namesFor = async (filters) => (await search(filters)).players.map(({ name }) => name);

async function list(profile) {
  const person = await server.signUp(profile);
  await choose(person, { availableForHire: true });
  return person;
}

let cast;
beforeAll(async () => {
  cast = await castTeam(server);
  await list({ displayName: 'Maude', birthDate: '1997-10-03', city: 'Montréal', position: 'G' });
  await list({ displayName: 'Owen', birthDate: '1997-10-01', city: 'montreal', position: 'D' });
  await list({ displayName: 'Sanna', birthDate: '1980-01-01', city: 'Oulu', position: 'G' });
  await server.signUp({ displayName: 'Unlisted', city: 'Montréal', position: 'G' });
});

test('any user may search, and only a person themselves may change their profile or privacy', async () => {
  const { player } = cast;
  expect(await whoSucceeds(cast, (person) => person.call('accounts.searchPlayers'))).toEqual(USERS);
  expect(await whoSucceeds(cast, (person) => choose(person, { hideName: true }, player))).toEqual(['player']);
  const edit = (person) => person.call('accounts.updateProfile', { ...player, userId: player.id });
  expect(await whoSucceeds(cast, edit)).toEqual(['player']);
});

test.each([
  [{ city: ' MONTREAL ' }, ['Maude', 'Owen']],
  [{ position: 'G' }, ['Maude', 'Sanna']],
  [{ position: 'G', city: 'montréal' }, ['Maude']],
  [{ ageTo: 29 }, ['Maude']],
  [{ ageFrom: '30', ageTo: '30' }, ['Owen']],
])('%j finds %j', async (filters, names) => expect(await namesFor(filters)).toEqual(names));

test('a result holds no birth date or contacts, and follows privacy, moves and birthdays', async () => {
  const kai = await list({ displayName: 'Kai Meer', birthDate: '1987-10-02', city: 'Turku' });
  await choose(kai, { hideName: true });
  await kai.call('accounts.updateProfile', { ...kai, userId: kai.id, city: 'Åbo' });
  server.clock.advance({ days: 1 });
  await server.runUpkeep();
  expect(await search({ city: 'abo' })).toEqual({
    players: [{ id: kai.id, name: 'K. M.', age: 40, city: 'Åbo', position: 'F', hand: 'L' }],
    next: null,
  });

  await choose(kai, { availableForHire: false });
  expect(await namesFor({ city: 'abo' })).toEqual([]);
});

test('minors cannot be listed, and their contacts stay within their teams', async () => {
  const teen = await server.signUp({ birthDate: '2009-10-02' });
  const listing = { availableForHire: true };
  expect(await outcomeOf(choose(teen, listing))).toBe('people:refusal.adultsOnly');
  expect(await outcomeOf(choose(cast.guardian, listing, await addChild(cast.guardian)))).toBe(
    'people:refusal.adultsOnly',
  );
  await choose(teen, { contactVisibility: 'everyone' });
  expect((await server.read(`contacts/${teen.id}`)).visibility).toBe('team');
});

test('pages neither skip nor repeat players of one age', async () => {
  const ids = [];
  while (ids.length < 21) ids.push((await list({ city: 'Crowded' })).id);
  const first = await search({ city: 'Crowded' });
  const second = await search({ city: 'Crowded', after: first.next });
  expect([first.players.length, second.next]).toEqual([20, null]);
  expect([...first.players, ...second.players].map(({ id }) => id)).toEqual(ids.sort());
});
