import { randomUUID } from 'node:crypto';
import { Bytes, doc, setDoc } from 'firebase/firestore';
import { USERS } from '../support/cast.js';
import { rulesTable } from './support/rulesTable.js';

const PATH = `media/${randomUUID()}`;
const about = (owner) => ({ ownerId: owner.id, personal: true, mimeType: 'image/jpeg' });

const upload =
  ({ size = 10, key, ...extra } = {}) =>
  (db, { player }) =>
    setDoc(doc(db, `media/${key ?? randomUUID()}`), {
      ...about(player),
      bytes: Bytes.fromUint8Array(new Uint8Array(size)),
      ...extra,
    });

const store = ({ player }, server, fields) =>
  server.db.doc(PATH).set({ ...about(player), bytes: Buffer.alloc(10), ...fields });

rulesTable(store, [
  ["media: upload in the player's name", ['player'], upload()],
  ['media: upload over 900 KB', [], upload({ size: 900 * 1024 + 1 })],
  ['media: upload under a key that can be guessed', [], upload({ key: 'logo' })],
  ['media: upload with other fields', [], upload({ note: 'extra' })],
  ['media: get by key', USERS, (db) => db.doc(PATH).get()],
  ['media: list', [], (db, { player }) => db.collection('media').where('ownerId', '==', player.id).get()],
  ['media: update', [], (db) => db.doc(PATH).update({ mimeType: 'text/html' })],
  ['media: delete', ['player'], (db, world) => store(world, world.server).then(() => db.doc(PATH).delete())],
  [
    "media: delete a group's picture",
    [],
    (db, world) => store(world, world.server, { personal: false }).then(() => db.doc(PATH).delete()),
  ],
  ['media: delete one that is gone', USERS, (db) => db.doc(`media/${randomUUID()}`).delete()],
]);
