import { answerEvent, scheduleFriendly } from '../../../dev/builders/events.js';

export async function exercise(
  { team, otherTeam, coach, hidden, child, guardian, leaver, external, stranger },
  server,
) {
  const { hostEvent: event } = await scheduleFriendly(server, team, otherTeam, {
    day: '2027-10-05',
    capacity: 3,
  });
  const eventId = event.id;
  await coach.call('events.assignSpares', { eventId, spotIds: [external.spotId] });
  await coach.call('events.remindPending', { eventId });
  await answerEvent(event, hidden, 'in');
  await answerEvent(event, child, 'in', { by: guardian });
  await answerEvent(event, leaver, 'in', { note: `Write to ${leaver.email}` });
  await leaver.call('events.openFeed');
  const lineup = { 'F1-LW': hidden.spotId, 'F1-C': child.spotId, 'F1-RW': leaver.spotId };
  await coach.call('events.publishLineup', { eventId, lineup });
  return [
    await answerEvent(event, external, 'waiting'),
    await stranger.call('events.findOpponents', { teamId: otherTeam.id, text: team.name }),
  ];
}
