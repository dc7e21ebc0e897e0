import { randomUUID } from 'node:crypto';
import {
  addEntry,
  addPriceItem,
  chargeMembers,
  manageKitty,
  suggestBirthday,
} from '../../dev/builders/finances.js';
import { castTeam, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const DAY = '2027-10-01';

let cast;
let ids;
beforeAll(async () => {
  cast = await castTeam(server);
  const { team } = cast;
  const [player, child, external, toPay, toVoid] = await chargeMembers(
    team,
    ['player', 'child', 'external', 'coach', 'captain'].map((name) => cast[name]),
  );
  ids = {
    ...{ player, child, external, toPay, toVoid },
    ...(await addEntry(team, { date: DAY })),
    suggestionId: await suggestBirthday(server, team),
    priceItemId: await addPriceItem(team, 'Late', 500),
  };
});

const bill = (spotId) => ({ billId: randomUUID(), title: 'Ice', spotIds: [spotId], dueDate: DAY });

const NAMING_A_DOCUMENT = [
  ['charge', () => bill(cast.player.spotId)],
  ['voidCharge', () => ({ chargeId: ids.toVoid })],
  ['recordPayment', () => ({ paymentId: randomUUID(), chargeIds: [ids.toPay], method: 'cash' })],
  [
    'recordPartPayment',
    () => ({ paymentId: ids.child, chargeIds: [ids.child], method: 'cash', owedMinor: 2000, date: DAY }),
  ],
  ['declineReport', () => ({ chargeIds: [ids.player] })],
  ['answerSuggestion', () => ({ suggestionId: ids.suggestionId, confirm: false })],
  ['restoreSuggestion', () => ({ suggestionId: ids.suggestionId })],
  ['reverseEntry', () => ({ entryId: ids.entryId })],
  ['savePriceItem', () => ({ priceItemId: ids.priceItemId, name: 'Very late' })],
  ['removePriceItem', () => ({ priceItemId: ids.priceItemId })],
];

const act = (team, admin, action, input) =>
  manageKitty({ ...team, admin }, action, { amountMinor: 500, ...input });

test.each(NAMING_A_DOCUMENT)("%s does not reach into another team's books", async (action, inputOf) => {
  const outcome = await outcomeOf(act(cast.otherTeam, cast.stranger, action, inputOf()));
  expect(outcome).toMatch(/^refusal\.(notFound|notAllowed)$/);
});

test.each([
  ...NAMING_A_DOCUMENT,
  ['remind', () => ({})],
  ['addEntry', () => ({ entryId: randomUUID(), type: 'income', category: 'sponsors', date: DAY })],
  ['setSystemPrice', () => ({ systemCode: 'shutout' })],
  ['clearSystemPrice', () => ({ systemCode: 'shutout' })],
  ['savePaymentDetails', () => ({ link: 'pay.example.org/owls' })],
])('%s is for treasurers and admins', async (action, inputOf) => {
  const succeeded = await whoSucceeds(cast, (person) => act(cast.team, person, action, inputOf()));
  expect(succeeded).toEqual(['treasurer', 'admin']);
});

describe.each(['reportPayment', 'withdrawReport'])('%s', (action) => {
  test.each([
    ['player', 'player'],
    ['child', 'guardian'],
    ['external', 'external'],
  ])("on the %s's charge is for the %s alone", async (debtor, payer) => {
    const input = { chargeIds: [ids[debtor]], method: 'qr' };
    expect(await whoSucceeds(cast, (person) => act(cast.team, person, action, input))).toEqual([payer]);
  });
});

test("an archived team's books are closed", async () => {
  const { otherTeam: team, stranger: admin } = cast;
  const payment = { paymentId: randomUUID(), chargeIds: await chargeMembers(team, [admin]), method: 'qr' };
  await admin.call('teams.setArchived', { teamId: team.id, archived: true });
  for (const action of ['reportPayment', 'recordPayment'])
    expect(await outcomeOf(manageKitty(team, action, payment))).toBe('teams:refusal.archived');
});
