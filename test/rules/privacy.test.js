import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const contactsOf = (name) => (db, world) => db.doc(`contacts/${world[name].id}`).get();
const editSelf = (changes) => (db, _world, person) => db.doc(`users/${person.id}`).update(changes);

rulesTable(
  async ({ player, coach, guardian, child }, server) => {
    await player.call('accounts.updatePrivacy', { userId: player.id, contactVisibility: 'everyone' });
    await coach.call('accounts.updatePrivacy', { userId: coach.id, contactVisibility: 'nobody' });
    await guardian.call('accounts.updatePrivacy', { userId: child.id, contactVisibility: 'everyone' });
    await guardian.call('accounts.inviteGuardian', { childId: child.id });
    await player.call('accounts.requestCode', { purpose: 'signIn', address: player.email });
    await server.db.doc(`deletions/${player.id}`).set({ askedBy: player.id });
    const [code] = await server.db.collection('oneTimeCodes').listDocuments();
    return { code };
  },
  [
    ['contacts: shown to everyone', USERS, contactsOf('player')],
    ['contacts: shown to nobody', ['coach'], contactsOf('coach')],
    ['contacts: a parent’s reach the child’s team', MEMBERS, contactsOf('guardian')],
    ['contacts: a minor’s never leave the team', MEMBERS, contactsOf('child')],
    ['contacts: a removed member’s leave with them', ['removed'], contactsOf('removed')],

    ['users: give oneself a phone number', [], editSelf({ phone: '+14165550100' })],
    ['users: prove one’s own address', [], editSelf({ provenEmail: 'me@example.test' })],
    ['users: list oneself past the server', [], editSelf({ availableForHire: true })],
    [
      'users: query those who are listed',
      [],
      (db) => db.collection('users').where('availableForHire', '==', true).get(),
    ],

    ...serverOwned('guardianInvites', ['guardian'], ({ child }) => `guardianInvites/${child.id}`),
    ...serverOwned('oneTimeCodes', [], ({ code }) => code.path),
    ...serverOwned('deletions', [], ({ player }) => `deletions/${player.id}`),
  ],
);
