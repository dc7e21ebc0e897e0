const login = (name, about, profile) => [name, { email: `${name}@rinkday.test`, about, ...profile }];

export const DEMO_LOGINS = Object.fromEntries([
  login('admin', 'runs the Ice Owls', { displayName: 'Dana Voss', birthDate: '1988-03-14' }),
  login('coach', 'schedules and scores', { displayName: 'Marek Novak', birthDate: '1975-11-02' }),
  login('captain', 'drafts lineups', { displayName: 'Elsa Berg', position: 'D' }),
  login('treasurer', 'keeps the kitty', { displayName: 'Theo Quill', position: 'D', hand: 'R' }),
  login('goalie', 'minds the net', { displayName: 'Mika Aho', position: 'G' }),
  login('player', 'a plain player', { displayName: 'Jules Roy', hand: 'R' }),
  login('spare', 'an external player', { displayName: 'Robin Frost', position: 'G' }),
  login('parent', 'has children on the Owlets', { displayName: 'Camille Tran', birthDate: '1984-07-21' }),
  login('organizer', 'runs the league and the Rusty Blades', { displayName: 'Priya Nair' }),
]);

export async function seedPeople(server) {
  const people = {};
  for (const [name, { about, ...profile }] of Object.entries(DEMO_LOGINS))
    people[name] = await server.signUp(profile);
  return { people };
}
