import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const editPlayer =
  (changes) =>
  (db, { player }) =>
    db.doc(`users/${player.id}`).update(changes);

rulesTable(
  () => ({}),
  [
    ...serverOwned('access', ['player'], ({ player }) => `access/${player.id}`),
    [
      'access: give oneself a role',
      [],
      (db, { team }, person) =>
        db.doc(`access/${person.id}`).update({ [`teams.${team.id}.roles`]: ['admin'] }),
    ],
    [
      'access: give oneself a dependent',
      [],
      (db, { child }, person) => db.doc(`access/${person.id}`).update({ dependentIds: [child.id] }),
    ],

    ...serverOwned('users', ['player'], ({ player }) => `users/${player.id}`),
    ...serverOwned('users, a child', ['guardian'], ({ child }) => `users/${child.id}`),
    ['users: set the theme', ['player'], editPlayer({ theme: 'dark' })],
    ['users: set a theme that does not exist', [], editPlayer({ theme: 'neon' })],
    ['users: switch a notification off', ['player'], editPlayer({ 'notify.chat': false })],
    ['users: add a toggle', [], editPlayer({ 'notify.extra': true })],
    ['users: store text in a toggle', [], editPlayer({ 'notify.chat': 'no' })],
    ['users: change the e-mail', [], editPlayer({ email: 'other@example.test' })],
    ['users: change the birth date', [], editPlayer({ birthDate: '2015-01-01' })],
    [
      'users: become a guardian',
      [],
      (db, { child }, person) => db.doc(`users/${child.id}`).update({ guardianIds: [person.id] }),
    ],

    ...serverOwned('profiles', USERS, ({ player }) => `profiles/${player.id}`),
    ...serverOwned('contacts', MEMBERS, ({ player }) => `contacts/${player.id}`),
  ],
);
