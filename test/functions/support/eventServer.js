import { scheduleEvent } from '../../../dev/builders/events.js';
import { deleteAll } from '../../../functions/src/core/index.js';
import { castTeam, EVERYONE } from '../../support/cast.js';
import { startTestServer } from './testServer.js';

/** A Tuesday, four days after the test clock's start. */
export const DAY = '2027-10-05';

/** A test server with a `cast`, which is filled before the first test. Each test starts with no events. */
export function startEventServer() {
  const server = startTestServer();
  const cast = {};
  beforeAll(async () => void Object.assign(cast, await castTeam(server)));
  afterEach(() => deleteAll(server.db.collection('events')));

  async function newsOf(event, kind) {
    const news = await server.readAll('notifications', 'refId', event.id);
    return news.filter((notification) => notification.kind === kind);
  }

  return {
    server,
    cast,
    newsOf,
    schedule: (fields, team = cast.team) => scheduleEvent(server, team, { day: DAY, ...fields }),
    reread: (event) => server.read(`events/${event.id}`),

    /** The cast's names, once for each notification of that kind that they got about the event. */
    async whoHeard(event, kind) {
      const news = await newsOf(event, kind);
      return EVERYONE.flatMap((name) =>
        news.filter(({ userId }) => userId === cast[name].id).map(() => name),
      );
    },
  };
}
