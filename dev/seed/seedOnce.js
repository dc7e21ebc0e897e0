import { randomUUID } from 'node:crypto';
import { createLocalServer } from '../backend/localServer.js';
import { seedChat } from './chat.js';
import { seedEvents } from './events.js';
import { seedFamily } from './family.js';
import { seedFinances } from './finances.js';
import { seedLeagues } from './leagues.js';
import { seedGames } from './games.js';
import { seedPeople } from './people.js';
import { seedStats } from './stats.js';
import { seedTeams } from './teams.js';
import { seedTransfer } from './transfer.js';

// Each step acts through the server's own actions, and adds what it made to the club for the next.
const STEPS = [
  seedPeople,
  seedTeams,
  seedFamily,
  seedFinances,
  seedEvents,
  seedGames,
  seedChat,
  seedLeagues,
  seedTransfer,
  seedStats,
];

async function seedClub(server) {
  const club = {};
  for (const step of STEPS) Object.assign(club, await step(server, club));
  return club;
}

/** A copy of the demo club under other addresses, for a backend that may have one already. */
export const seedAnotherClub = (server) =>
  seedClub({
    ...server,
    signUp: ({ email = 'skater@rinkday.test', ...profile }) =>
      server.signUp({ ...profile, email: `${randomUUID().slice(0, 6)}.${email}` }),
  });

/** Seeds the demo club, unless there are accounts already. */
export async function seedOnce() {
  const server = createLocalServer();
  try {
    const { users } = await server.auth.listUsers(1);
    if (users.length > 0) return;
    console.log('Seeding the demo club…');
    await seedClub(server);
  } finally {
    await server.close();
  }
}
