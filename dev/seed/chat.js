import { shiftInstant, teamThreadId } from '@rinkday/domain';
import { appointModerator, openDirect, postMessage } from '../builders/chat.js';

// Each line is the minutes ago, the author and the text.
const OWLS = [
  [1570, 'coach', 'Good skate last night. Next time we work on the breakout.'],
  [1545, 'goalie', 'And on clearing the front of the net, please!'],
  [1500, 'admin', 'The new jerseys have arrived. I will bring them to the next game.'],
  [95, 'player', 'Can anyone give me a lift from the station?'],
  [88, 'captain', 'I pass it on the way.'],
  [87, 'captain', 'North exit, 45 minutes before ice time?'],
  [12, 'treasurer', 'The ice fees are under My charges. Thanks to everyone who has paid!'],
];
const OWLETS = [
  [300, 'coach', 'Please be dressed 15 minutes before practice. Neck guards on!'],
  [240, 'parent', 'We have a spare pair of skates in size 3, if anyone needs them.'],
];
const ADMIN_AND_COACH = [
  [200, 'admin', 'Shall I ask Robin to cover in goal next week?'],
  [45, 'coach', 'Yes please. Mika is away for work.'],
];
const COACH_AND_CHILD = [[130, 'coach', 'Great backchecking on Saturday. Keep it up!']];

export async function seedChat(server, { people, children, teams }) {
  const { now } = server.contextFor();
  async function converse(threadId, lines) {
    for (const [minutesAgo, author, text] of lines) {
      const sentAt = shiftInstant(now, { minutes: -minutesAgo });
      await postMessage(server, threadId, people[author], text, { sentAt });
      await server.db
        .doc(`readMarks/${people[author].id}`)
        .set({ readAt: { [threadId]: sentAt } }, { merge: true });
    }
  }
  await Promise.all([
    appointModerator(server, people.organizer),
    converse(teamThreadId(teams.owls.id), OWLS),
    converse(teamThreadId(teams.owlets.id), OWLETS),
    converse(await openDirect(people.admin, people.coach), ADMIN_AND_COACH),
    converse(await openDirect(people.coach, children.zoe), COACH_AND_CHILD),
  ]);
}
