import { addGame, play, playGame } from '../../../dev/builders/games.js';

export async function exercise({ team, otherTeam, admin, hidden, child, leaver }, server) {
  const game = await addGame(server, { home: team, away: otherTeam });
  await playGame(server, game, admin, {
    goalies: { home: leaver.spotId },
    plays: [play.goal('home', '1 05:00', hidden.spotId, child.spotId, leaver.spotId)],
  });
}
