import { randomUUID } from 'node:crypto';
import { createAlertPush } from '../../functions/src/adapters/alertPush.js';
import { notify } from '../../functions/src/notifications/index.js';
import { castTeam } from '../support/cast.js';
import { startTestServer } from './support/testServer.js';

const delivered = [];
let smtpIsDown = false;
const server = startTestServer({
  mailer: {
    send: async (mail) =>
      smtpIsDown ? Promise.reject(new Error('Connection refused')) : delivered.push(mail.to),
  },
});

const NEWS = {
  topic: 'schedule',
  kind: 'eventCancelled',
  refId: 'e1',
  text: 'Practice is cancelled',
  link: '/events/e1',
};
const tell = (people, fields, context = server.contextFor()) =>
  notify(context, {
    ...NEWS,
    key: ['cancelled'],
    userIds: people.map(({ id }) => id),
    byMail: true,
    ...fields,
  });
const pushesTo = (person) => server.pushes.filter((push) => push.userIds.includes(person.id));
const mailsTo = (person) => delivered.filter((address) => address === person.email);

test('news is stored, pushed and mailed once, however often it is told', async () => {
  const person = await server.signUp();
  await Promise.all([tell([person]), tell([person])]);
  const [{ id: mailId }] = await server.readAll('mailQueue', 'mail.to', person.email);
  await Promise.all([1, 2].map(() => server.runTrigger('deliverMail', { params: { mailId } })));

  expect(await server.notificationsOf(person)).toMatchObject([{ ...NEWS, readAt: null }]);
  expect(pushesTo(person)).toHaveLength(1);
  expect(mailsTo(person)).toHaveLength(1);
});

test('with its toggles off, news still reaches the in-app list', async () => {
  const person = await server.signUp();
  await server.db.doc(`users/${person.id}`).update({ 'notify.schedule': false, 'notify.email': false });
  await tell([person]);
  await server.runUpkeep();

  expect(await server.notificationsOf(person)).toHaveLength(1);
  expect([...pushesTo(person), ...mailsTo(person)]).toEqual([]);
});

test("a child's news goes to the guardian, and nobody is told of their own doing", async () => {
  const { child, guardian, coach } = await castTeam(server);
  await tell([child, coach, { id: null }], {}, server.contextFor({ uid: coach.id }));

  expect(await server.notificationsOf(guardian)).toMatchObject([{ aboutIds: [child.id] }]);
  expect([...(await server.notificationsOf(child)), ...(await server.notificationsOf(coach))]).toEqual([]);
});

test('renewed news waits until the last has been read', async () => {
  const person = await server.signUp();
  await tell([person], { renew: true });
  await tell([person], { renew: true });
  expect(pushesTo(person)).toHaveLength(1);

  const [{ id }] = await server.notificationsOf(person);
  await server.db.doc(`notifications/${id}`).update({ readAt: server.clock.now() });
  await tell([person], { renew: true });
  expect(pushesTo(person)).toHaveLength(2);
  expect(await server.notificationsOf(person)).toMatchObject([{ readAt: null }]);
});

test('mail that fails is tried again, and its address is then erased', async () => {
  const person = await server.signUp();
  await tell([person]);
  smtpIsDown = true;
  await server.mailTo(person.email);
  smtpIsDown = false;
  expect(mailsTo(person)).toEqual([]);

  server.clock.advance({ minutes: 15 });
  await server.runUpkeep();
  expect(mailsTo(person)).toHaveLength(1);
  expect(await server.readAll('mailQueue', 'mail.to', person.email)).toEqual([]);
});

test('news is kept for half a year', async () => {
  const person = await server.signUp();
  await tell([person], { key: ['old'], text: 'Old' });
  server.clock.advance({ days: 2 });
  await tell([person], { key: ['newer'], text: 'Newer' });
  server.clock.advance({ days: 179 });
  await server.runUpkeep();
  expect(await server.notificationsOf(person)).toMatchObject([{ text: 'Newer' }]);
});

test('the release PushService flags the stored notification for the running app', async () => {
  const person = await server.signUp();
  await tell([person], { key: [randomUUID()] }, { ...server.contextFor(), push: createAlertPush(server.db) });
  expect(await server.notificationsOf(person)).toMatchObject([{ alert: true }]);
});
