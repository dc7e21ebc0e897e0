import { TEAM_COLORS } from '@rinkday/domain';
import { addSpot, foundTeam, inviteTo, joinTeam } from '../builders/teams.js';

const OWLS_WITH_ACCOUNTS = {
  coach: { role: 'coach', plays: false },
  captain: { role: 'captain', jersey: 4 },
  treasurer: { role: 'treasurer', jersey: 44 },
  goalie: { role: 'goalie', jersey: 31 },
  player: { jersey: 11 },
  spare: { role: 'external', jersey: 35 },
};

const OTHER_PLAYERS = {
  owls: '7 F Ana Lind, 9 F Ken Ito, 14 F Sam Hale, 19 F Kai Meer, 22 F Luz Diaz, 27 F Ben Okafor, 71 F Yui Sato, 2 D Ivo Petrak, 6 D Noor Amin, 55 D Gus Tremblay',
  blades:
    '1 G Pat Doyle, 3 D Rex Moran, 5 D Ada Kovac, 24 D Lev Orlov, 8 F Tom Reyes, 10 F Fay Chen, 16 F Ole Dahl, 21 F Max Weber, 88 F Ira Bloom',
  owlets: '30 G Milo Park, 2 D Nina Holt, 5 D Arlo Beck, 8 F Iris Wong, 12 F Finn Shaw, 15 F Eli Moss',
};

async function fillRoster(team, players, adminJersey) {
  const { spotId, position: adminPosition } = team.admin;
  const admin = {
    spotId,
    position: adminPosition,
    roles: ['admin'],
    jersey: adminJersey,
    plays: adminJersey !== null,
  };
  await team.admin.call('teams.updateSpot', { teamId: team.id, ...admin });
  for (const player of players.split(', ')) {
    const [jersey, position, ...name] = player.split(' ');
    await addSpot(team, { jersey, position, typedName: name.join(' ') });
  }
}

/** Adds `teams`, and gives the Ice Owls among `people` their `spotId`. */
export async function seedTeams(_server, { people }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const owls = await foundTeam(people.admin, { name: 'Ice Owls', timeZone });
  const blades = await foundTeam(people.organizer, {
    name: 'Rusty Blades',
    abbr: 'RUS',
    colorPrimary: TEAM_COLORS.orange,
    timeZone,
  });
  const owlets = await foundTeam(people.coach, {
    name: 'Owlets U12',
    abbr: 'U12',
    colorPrimary: TEAM_COLORS.teal,
    adult: false,
    timeZone,
  });

  await fillRoster(owls, OTHER_PLAYERS.owls, 17);
  await fillRoster(blades, OTHER_PLAYERS.blades, 12);
  await fillRoster(owlets, OTHER_PLAYERS.owlets, null);
  await inviteTo(owls, { channel: 'email', target: 'new.winger@rinkday.test' });

  const joined = { ...people, admin: owls.admin };
  for (const [name, spot] of Object.entries(OWLS_WITH_ACCOUNTS))
    joined[name] = await joinTeam(owls, people[name], spot);
  return { people: joined, teams: { owls, blades, owlets } };
}
