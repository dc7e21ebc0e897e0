import { daysFromToday, scheduleEvent } from '../builders/events.js';
import { playLikelyGame } from '../builders/likelyGame.js';

// Two are over a year old, so that a career is more than one season whatever the date.
const FRIENDLIES = {
  owls: [
    { daysAgo: 385, opponentName: 'Harbour Seals', home: 2, away: 4 },
    { daysAgo: 371, opponentName: 'Old Timbers', home: 6, away: 3 },
    { daysAgo: 47, opponentName: 'Harbour Seals', home: 4, away: 2 },
    { daysAgo: 33, opponentName: 'Mill Town Ravens', home: 3, away: 3, backup: true },
    { daysAgo: 19, opponentName: 'Old Timbers', home: 3, away: 0 },
    { daysAgo: 12, opponentName: 'Mill Town Ravens', home: 2, away: 3 },
  ],
  owlets: [
    { daysAgo: 16, opponentName: 'Junior Seals', home: 5, away: 4 },
    { daysAgo: 9, opponentName: 'Little Ravens', home: 2, away: 3 },
  ],
};

async function playFriendlies(server, team, friendlies) {
  for (const { daysAgo, opponentName, backup, ...score } of friendlies) {
    const day = daysFromToday(team, -daysAgo);
    const fields = { type: 'friendly', opponentName, day, startTime: '17:30', endTime: '19:00' };
    const { gameId } = await scheduleEvent(server, team, fields);
    await playLikelyGame(server, { id: gameId }, team.admin, { score, backup, seed: daysAgo });
  }
}

/** Past friendlies, scored play by play. */
export async function seedStats(server, { teams }) {
  await Promise.all(
    Object.entries(FRIENDLIES).map(([name, friendlies]) => playFriendlies(server, teams[name], friendlies)),
  );
}
