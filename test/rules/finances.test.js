import {
  addEntry,
  addPriceItem,
  chargeMembers,
  manageKitty,
  suggestBirthday,
} from '../../dev/builders/finances.js';
import { MEMBERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const KEEPERS = ['treasurer', 'admin'];

async function arrange({ team, player, child, external, removed }, server) {
  await manageKitty(team, 'savePaymentDetails', { link: 'pay.example.org/owls' });
  const [chargeId] = await chargeMembers(team, [player, child, external, removed]);
  return {
    chargeId,
    priceItemId: await addPriceItem(team, 'Late', 500),
    suggestionId: await suggestBirthday(server, team),
    ...(await addEntry(team, { date: '2027-10-01' })),
  };
}

const listRow = (collection, allowed) => [
  `${collection}: list the team's`,
  allowed,
  (db, { team }) => db.collection(collection).where('teamId', '==', team.id).get(),
];

const chargesRow = (debtors, allowed) => [
  `charges: list those of the ${debtors.join(' and the ')}`,
  allowed,
  (db, world) => {
    const spotIds = debtors.map((name) => world[name].spotId);
    return db.collection('charges').where('spotId', 'in', spotIds).get();
  },
];

rulesTable(arrange, [
  ...serverOwned('charges', ['player', ...KEEPERS], ({ chargeId }) => `charges/${chargeId}`),
  ['charges: mark paid', [], (db, { chargeId }) => db.doc(`charges/${chargeId}`).update({ status: 'paid' })],
  listRow('charges', KEEPERS),
  chargesRow(['player'], ['player']),
  chargesRow(['child'], ['guardian']),
  chargesRow(['external'], ['external']),
  chargesRow(['removed'], ['removed']),
  chargesRow(['player', 'child'], []),

  ...serverOwned('ledgerEntries', KEEPERS, ({ entryId }) => `ledgerEntries/${entryId}`),
  listRow('ledgerEntries', KEEPERS),
  ...serverOwned('kitties', KEEPERS, ({ team }) => `kitties/${team.id}`),
  ...serverOwned('chargeSuggestions', KEEPERS, ({ suggestionId }) => `chargeSuggestions/${suggestionId}`),
  listRow('chargeSuggestions', KEEPERS),

  ...serverOwned('priceItems', MEMBERS, ({ priceItemId }) => `priceItems/${priceItemId}`),
  listRow('priceItems', MEMBERS),
  ...serverOwned('paymentDetails', ['external', ...MEMBERS], ({ team }) => `paymentDetails/${team.id}`),
]);
