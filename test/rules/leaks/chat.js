import { teamThreadId } from '@rinkday/domain';
import { addClip, appointModerator, openDirect, postMessage } from '../../../dev/builders/chat.js';
import { addGame } from '../../../dev/builders/games.js';

export async function exercise(
  { team, otherTeam, hidden, child, guardian, leaver, stranger, external },
  server,
) {
  const answers = [];
  await appointModerator(server, external);
  for (const [person, author] of [
    [hidden, hidden],
    [child, guardian],
    [leaver, leaver],
  ]) {
    const threadId = await openDirect(stranger, person);
    await postMessage(server, threadId, stranger, 'Can you play on Friday?');
    // What someone wrote must go with their account.
    const text = person === leaver ? `Write to ${leaver.email}` : 'Count me in';
    const direct = await postMessage(server, threadId, author, text);
    answers.push(await stranger.call('chat.report', { ...direct, reason: 'spam' }));
    const place = await postMessage(server, teamThreadId(team.id), author, text);
    answers.push(threadId, await external.call('chat.report', { ...place, reason: 'spam' }));
  }
  await external.call('chat.setBlocked', { userId: hidden.id, blocked: true });

  const game = await addGame(server, { home: team, away: otherTeam });
  await addClip(server, {
    game,
    team,
    uploader: hidden,
    playerIds: [hidden.spotId, child.spotId, leaver.spotId],
  });
  return answers;
}
