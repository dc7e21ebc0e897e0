import { shiftDay } from '@rinkday/domain';
import { addChild } from '../builders/family.js';
import { joinTeam } from '../builders/teams.js';

const CHILDREN = {
  zoe: { displayName: 'Zoé Tran', position: 'F', months: 11 * 12 + 2, jersey: 9 },
  leo: { displayName: 'Léo Tran', position: 'D', months: 9 * 12 + 7, jersey: 3 },
};

const AVAILABLE = [
  { displayName: 'Maude Gagnon', birthDate: '1997-02-08', city: 'Montréal', position: 'G' },
  { displayName: 'Owen Marsh', birthDate: '1981-09-30', position: 'D', hand: 'R' },
  { displayName: 'Sanna Virta', birthDate: '2001-06-17', position: 'F' },
];

/** Adds the parent's `children`, who play for the Owlets, and fills Player Search. */
export async function seedFamily(server, { people, teams }) {
  const today = server.contextFor().now.slice(0, 10);
  const children = {};
  for (const [name, { months, jersey, ...profile }] of Object.entries(CHILDREN)) {
    const child = await addChild(people.parent, {
      ...profile,
      birthDate: shiftDay(today, { months: -months }),
    });
    children[name] = await joinTeam(teams.owlets, child, { jersey, guardian: people.parent });
  }

  const freeAgents = await Promise.all(AVAILABLE.map((profile) => server.signUp(profile)));
  for (const person of [people.spare, ...freeAgents])
    await person.call('accounts.updatePrivacy', { userId: person.id, availableForHire: true });
  return { children };
}
