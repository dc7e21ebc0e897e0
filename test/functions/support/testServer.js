import { randomUUID } from 'node:crypto';
import { shiftInstant } from '@rinkday/domain';
import { createLocalServer } from '../../../dev/backend/localServer.js';
import { readDoc, readQuery } from '../../../functions/src/core/index.js';
import { readNeededIndexes, requireDeclared } from '../../support/indexes.js';

/**
 * A server for one test file, in an empty project of its own where no trigger fires by itself,
 * with a clock that stands still, and with mail, SMS and pushes kept in lists.
 */
export function startTestServer({ now: startsAt = '2027-10-01T12:00:00.000Z', ...services } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const sent = { mails: [], texts: [], pushes: [] };
  let now = startsAt;
  const clock = {
    now: () => now,
    set: (instant) => (now = instant),
    advance: (duration) => (now = shiftInstant(now, duration)),
  };
  const server = createLocalServer({
    projectId,
    clock,
    mailer: { send: async (mail) => sent.mails.push(mail) },
    sms: { send: async (text) => sent.texts.push(text) },
    push: { send: async (userIds, kind, refId, text) => sent.pushes.push({ userIds, kind, refId, text }) },
    appUrl: () => 'https://rinkday.test',
    ...services,
  });

  beforeEach(() => void clock.set(startsAt));
  afterAll(async () => {
    await server.close();
    requireDeclared(await readNeededIndexes(projectId));
  });

  return {
    ...server,
    ...sent,
    projectId,
    clock,
    read: (path) => readDoc(server.db.doc(path)),
    readAll: (collection, field, value) =>
      readQuery(server.db.collection(collection).where(field, '==', value)),
    notificationsOf: (person) =>
      readQuery(server.db.collection('notifications').where('userId', '==', person.id)),

    /** Delivers what is queued for the address, and returns all that it has been sent. */
    async mailTo(address) {
      const queued = await readQuery(server.db.collection('mailQueue').where('mail.to', '==', address));
      for (const { id } of queued) await server.runTrigger('deliverMail', { params: { mailId: id } });
      return sent.mails.filter((mail) => mail.to === address);
    },
  };
}

/** The reason for which a call was refused, or 'accepted'. */
export const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? Promise.reject(error),
  );
