import { eventForm } from '../../../dev/builders/events.js';
import { queueNews } from '../../../functions/src/notifications/index.js';

/** Leaves news for the whole team in the queue, as a callable does until its trigger runs. */
export async function exercise({ team, coach }, server) {
  const outbox = [];
  const token = { uid: coach.id, email: coach.email };
  await server.runAction('events.create', eventForm(team, { day: '2028-03-07' }), { token, outbox });
  await queueNews(server.contextFor(), outbox);
}
