import { addGame, play, playGame } from '../../../dev/builders/games.js';

export async function exercise({ team, otherTeam, coach, hidden, child, leaver }, server) {
  const game = await addGame(server, { home: team, away: otherTeam });
  const spotIds = [hidden, child, leaver].map(({ spotId }) => spotId);
  for (const { id } of [hidden, leaver]) {
    await coach.call('games.setScorekeeper', { gameId: game.id, userId: id, keepsScore: true });
  }
  await playGame(server, game, leaver, {
    dressed: { home: spotIds },
    plays: [play.goal('home', '1 5:00', ...spotIds), play.penalty('home', '2 1:00', child.spotId)],
  });
}
