import { randomUUID } from 'node:crypto';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { chargeMembers, manageKitty } from '../../dev/builders/finances.js';
import { addSpot, foundTeam } from '../../dev/builders/teams.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();

const total = (items) => sumBy(items, (item) => item.amountMinor);
const net = (entries) =>
  sumBy(entries, ({ type, amountMinor }) => (type === 'income' ? amountMinor : -amountMinor));

async function readBooks(team) {
  const [kitty, charges, entries] = await Promise.all([
    server.read(`kitties/${team.id}`),
    server.readAll('charges', 'teamId', team.id),
    server.readAll('ledgerEntries', 'teamId', team.id),
  ]);
  return {
    kitty,
    charges: charges.sort((a, b) => a.number - b.number),
    entries: entries.sort((a, b) => a.amountMinor - b.amountMinor),
  };
}

const INPUTS = {
  charge: ({ spotIds }, choice) => ({
    billId: randomUUID(),
    title: 'Ice',
    dueDate: '2027-10-15',
    spotIds: spotIds.slice(choice % spotIds.length),
    split: choice % 2 === 0,
  }),
  recordPayment: ({ charges }, choice) => ({
    paymentId: randomUUID(),
    method: 'cash',
    chargeIds: charges
      .slice(choice % charges.length)
      .slice(0, 2)
      .map(({ id }) => id),
  }),
  recordPartPayment({ charges, kitty }, choice) {
    const { spotId } = charges[choice % charges.length];
    const owedMinor = kitty.owed[spotId] ?? 0;
    return {
      paymentId: randomUUID(),
      method: 'qr',
      date: '2027-09-15',
      chargeIds: charges.filter((one) => one.spotId === spotId && one.status === 'open').map(({ id }) => id),
      owedMinor,
      amountMinor: Math.ceil((owedMinor * choice) / 50),
    };
  },
  voidCharge: ({ charges }, choice) => ({
    chargeId: charges[choice % charges.length].id,
    wholeBill: choice % 4 === 0,
  }),
  addEntry: (_books, choice) => ({
    entryId: randomUUID(),
    type: choice % 2 ? 'income' : 'expense',
    category: 'other',
    date: `2027-0${1 + (choice % 9)}-15`,
  }),
  reverseEntry: ({ entries }, choice) => ({ entryId: entries[choice % entries.length]?.id ?? 'none' }),
};

const anyMove = fc.record({
  action: fc.constantFrom('repeat', ...Object.keys(INPUTS)),
  choice: fc.nat(50),
  amountMinor: fc.integer({ min: 3, max: 1_000_000 }),
});

function expectToAddUp({ kitty, charges, entries }) {
  expect(kitty.balanceMinor).toBe(net(entries));
  expect(mapValues(kitty.months, ({ income, expense }) => income - expense)).toEqual(
    mapValues(
      groupBy(entries, ({ date }) => date.slice(0, 7)),
      net,
    ),
  );
  const paidOn = ({ id }) => net(entries.filter(({ chargeId }) => chargeId === id));
  const open = charges.filter(({ status }) => status === 'open');
  expect(kitty.owed).toEqual(
    mapValues(
      groupBy(open, ({ spotId }) => spotId),
      (own) => total(own) - sumBy(own, paidOn),
    ),
  );
  for (const charge of charges) {
    expect(total(charge.payments ?? [])).toBe(paidOn(charge));
    expect(Math.sign(charge.amountMinor - paidOn(charge))).toBe(charge.status === 'paid' ? 0 : 1);
  }
}

test('after any mix of charges, payments, repeats, voids and reversals, the books add up', async () => {
  const founder = await server.signUp();
  const accepted = new Set();

  // The moves of a round race each other.
  async function playRounds(rounds) {
    const team = await foundTeam(founder);
    const members = [
      team.admin,
      await addSpot(team, { typedName: 'Kai' }),
      await addSpot(team, { typedName: 'Ana' }),
    ];
    const spotIds = members.map(({ spotId }) => spotId);
    await chargeMembers(team, members);
    const sent = [];
    let books = await readBooks(team);

    async function send({ action, choice, amountMinor }) {
      if (action !== 'repeat')
        sent.push([action, { amountMinor, ...INPUTS[action]({ ...books, spotIds }, choice) }]);
      const call = action === 'repeat' ? sent[choice % sent.length] : sent.at(-1);
      if (call && (await outcomeOf(manageKitty(team, ...call))) === 'accepted') accepted.add(action);
    }

    for (const moves of rounds) {
      await Promise.all(moves.map(send));
      books = await readBooks(team);
      expectToAddUp(books);
    }
  }

  const anyRounds = fc.array(fc.array(anyMove, { minLength: 1, maxLength: 3 }), {
    minLength: 8,
    maxLength: 12,
  });
  await fc.assert(fc.asyncProperty(anyRounds, playRounds), { seed: 2027, numRuns: 6 });
  expect(accepted).toEqual(new Set(['repeat', ...Object.keys(INPUTS)]));
}, 120_000);
