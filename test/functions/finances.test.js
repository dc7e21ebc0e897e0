import { randomUUID } from 'node:crypto';
import { addChild } from '../../dev/builders/family.js';
import {
  addEntry,
  addPriceItem,
  chargeMembers,
  manageKitty,
  recordPartPayment,
  recordPayment,
} from '../../dev/builders/finances.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const TODAY = '2027-10-01';

let team;
let player;
beforeEach(async () => {
  team = await foundTeam(await server.signUp());
  player = await joinTeam(team, await server.signUp());
});

const kitty = () => server.read(`kitties/${team.id}`);
const entries = () => server.readAll('ledgerEntries', 'teamId', team.id);
const chargeAt = (id) => server.read(`charges/${id}`);
const report = (chargeIds) =>
  player.call('finances.reportPayment', { teamId: team.id, chargeIds, method: 'qr' });
const newsFor = async (person, kind) =>
  (await server.notificationsOf(person)).filter((news) => news.kind === kind).map(({ text }) => text);

describe('charging', () => {
  test('splits a bill to the cent, once however often it is sent, and tells each their share', async () => {
    const people = [team.admin, player, await addSpot(team, { typedName: 'Kai Meer' }), player];
    const bill = { billId: randomUUID(), amountMinor: 10000, split: true };
    const [ids, again] = await Promise.all([1, 2].map(() => chargeMembers(team, people, bill)));

    expect(again).toEqual(ids);
    expect(await Promise.all(ids.map(chargeAt))).toMatchObject([
      { amountMinor: 3334, number: 1001, status: 'open' },
      { amountMinor: 3333, number: 1002, spotId: player.spotId },
      { amountMinor: 3333, number: 1003 },
    ]);
    expect(await kitty()).toMatchObject({ balanceMinor: 0, owed: { [player.spotId]: 3333 } });
    expect(await newsFor(player, 'charged')).toEqual(['New charge from Ice Owls: Ice time, $33.33']);
  });

  test('refuses what is not an amount for everyone', async () => {
    for (const fields of [
      { amountMinor: -5 },
      { amountMinor: 0 },
      { amountMinor: 2.5 },
      { amountMinor: 1, split: true },
    ])
      await expect(chargeMembers(team, [player, team.admin], fields)).rejects.toMatchObject({
        field: 'amountMinor',
      });
    expect(await kitty()).toBeNull();
  });

  test('fixes the currency, and refuses an amount typed in an earlier one', async () => {
    const setCurrency = (currency) => team.admin.call('teams.update', { ...team, teamId: team.id, currency });
    await setCurrency('JPY');
    expect(await outcomeOf(chargeMembers(team, [player]))).toBe('finances:refusal.currencyChanged');
    await chargeMembers(team, [player], { currency: 'JPY' });
    expect(await outcomeOf(setCurrency('CAD'))).toBe('teams:refusal.currencyLocked');
  });

  test('keeps its amount when the price changes or goes', async () => {
    const priceItemId = await addPriceItem(team, 'Ice time', 2000);
    const [id] = await chargeMembers(team, [player], { priceItemId });
    await manageKitty(team, 'savePriceItem', { priceItemId, name: 'Ice', amountMinor: 2500 });
    await manageKitty(team, 'removePriceItem', { priceItemId });
    expect(await server.read(`priceItems/${priceItemId}`)).toBeNull();
    expect(await chargeAt(id)).toMatchObject({ priceItemId, title: 'Ice time', amountMinor: 2000 });
  });

  test('asks the treasurer once for payment details, and the admins hear when they change', async () => {
    const treasurer = await joinTeam(team, await server.signUp(), { role: 'treasurer' });
    await chargeMembers(team, [player]);
    await chargeMembers(team, [player]);
    expect(await newsFor(treasurer, 'paymentDetailsWanted')).toHaveLength(1);
    await manageKitty({ ...team, admin: treasurer }, 'savePaymentDetails', { link: 'pay.example.org/owls' });
    expect(await newsFor(team.admin, 'paymentDetailsChanged')).toHaveLength(1);
  });
});

describe('a payment', () => {
  test('counts once when two treasurers each tap it three times', async () => {
    const treasurer = await joinTeam(team, await server.signUp(), { role: 'treasurer' });
    const ids = await chargeMembers(team, [player]);
    const taps = [team.admin, treasurer].flatMap((admin) =>
      [1, 2, 3].map(() => recordPayment({ ...team, admin }, ids)),
    );
    await Promise.all(taps);

    expect(await chargeAt(ids[0])).toMatchObject({
      status: 'paid',
      method: 'cash',
      paidAt: server.clock.now(),
    });
    expect(await entries()).toMatchObject([{ type: 'income', amountMinor: 2000, date: TODAY }]);
    const { balanceMinor, owed } = await kitty();
    expect({ balanceMinor, owed }).toEqual({ balanceMinor: 2000, owed: {} });
    expect(await newsFor(player, 'paymentRecorded')).toHaveLength(1);
  });

  test('that a member reports moves no money, and can be declined or taken back', async () => {
    const chargeIds = await chargeMembers(team, [player]);
    await report(chargeIds);
    expect(await chargeAt(chargeIds[0])).toMatchObject({ status: 'open', reportedMethod: 'qr' });
    expect(await entries()).toEqual([]);
    expect(await newsFor(team.admin, 'paymentReported')).toHaveLength(1);

    await manageKitty(team, 'declineReport', { chargeIds });
    expect(await newsFor(player, 'paymentNotFound')).toHaveLength(1);
    await report(chargeIds);
    await player.call('finances.withdrawReport', { teamId: team.id, chargeIds });
    expect(await chargeAt(chargeIds[0])).toMatchObject({ status: 'open', reportedMethod: null });
  });

  test('is reversed once and not erased, and a late repeat does not bring it back', async () => {
    const ids = await chargeMembers(team, [player]);
    const tap = { paymentId: randomUUID() };
    await recordPayment(team, ids, tap);
    const { entryId } = await chargeAt(ids[0]);
    await Promise.all([1, 2].map(() => manageKitty(team, 'reverseEntry', { entryId })));
    await recordPayment(team, ids, tap);

    expect(await chargeAt(ids[0])).toMatchObject({ status: 'open', method: null, paidAt: null });
    expect((await entries()).map(({ type }) => type).sort()).toEqual(['expense', 'income']);
    expect(await kitty()).toMatchObject({
      balanceMinor: 0,
      months: { '2027-10': { income: 0, expense: 0 } },
      owed: { [player.spotId]: 2000 },
    });
  });

  test('and a void exclude each other', async () => {
    const [paid, voided] = await chargeMembers(team, [team.admin, player]);
    await recordPayment(team, [paid]);
    await manageKitty(team, 'voidCharge', { chargeId: voided });
    expect(await outcomeOf(manageKitty(team, 'voidCharge', { chargeId: paid }))).toBe(
      'finances:refusal.paid',
    );
    expect(await outcomeOf(recordPayment(team, [voided]))).toBe('finances:refusal.void');
    expect(await outcomeOf(report([voided]))).toBe('finances:refusal.void');
    expect(await newsFor(player, 'chargeVoided')).toHaveLength(1);
  });
});

describe('a part payment', () => {
  const payPart = (ids, amountMinor, owedMinor, fields) =>
    recordPartPayment(team, ids, { amountMinor, owedMinor, date: TODAY, ...fields });
  const totals = async () => [(await kitty()).balanceMinor, (await kitty()).owed[player.spotId] ?? 0];

  test('settles what is due first, on its own day, and leaves the rest to remind of and to pay', async () => {
    const [dues] = await chargeMembers(team, [player], { amountMinor: 60000, dueDate: '2027-12-01' });
    const [ice] = await chargeMembers(team, [player], { dueDate: '2027-10-15' });
    await payPart([dues, ice], 22000, 62000, { date: '2027-09-30' });

    expect(await Promise.all([ice, dues].map(chargeAt))).toMatchObject([
      { status: 'paid' },
      { status: 'open', amountMinor: 60000, payments: [{ amountMinor: 20000, date: '2027-09-30' }] },
    ]);
    expect((await kitty()).months).toEqual({ '2027-09': { income: 22000, expense: 0 } });
    expect(await newsFor(player, 'paymentRecorded')).toEqual(['Ice Owls received your payment of $220.00']);
    await manageKitty(team, 'remind');
    expect(await newsFor(player, 'chargeReminder')).toEqual([expect.stringContaining('$400.00 is open')]);

    await recordPayment(team, [dues]);
    expect(await totals()).toEqual([62000, 0]);
    await manageKitty(team, 'reverseEntry', { entryId: (await chargeAt(dues)).payments[0].entryId });
    expect(await chargeAt(dues)).toMatchObject({ status: 'open', payments: [{ amountMinor: 40000 }] });
    expect(await totals()).toEqual([42000, 20000]);
  });

  test('counts once when it is sent again, or typed in by two treasurers', async () => {
    const ids = await chargeMembers(team, [player]);
    const tap = { paymentId: randomUUID() };
    await payPart(ids, 500, 2000, tap);
    await payPart(ids, 500, 2000, tap);
    expect(await outcomeOf(payPart(ids, 500, 2000))).toBe('finances:refusal.owedChanged');
    await expect(payPart(ids, 1501, 1500)).rejects.toMatchObject({ field: 'amountMinor' });
    await expect(payPart(ids, 1, 1500, { date: '2027-10-02' })).rejects.toMatchObject({ field: 'date' });
    expect(await totals()).toEqual([500, 1500]);
  });

  test('stays when the rest is voided, and reversing it then leaves no debt', async () => {
    const [chargeId] = await chargeMembers(team, [player]);
    await payPart([chargeId], 500, 2000);
    await manageKitty(team, 'voidCharge', { chargeId });
    expect(await totals()).toEqual([500, 0]);
    expect(await newsFor(player, 'chargeVoided')).toEqual([expect.stringContaining('$15.00')]);

    await manageKitty(team, 'reverseEntry', { entryId: (await entries())[0].id });
    expect(await totals()).toEqual([0, 0]);
    expect(await newsFor(player, 'paymentReversed')).toEqual([]);
  });
});

test('a whole bill is voided at once, but for those who have paid or say so', async () => {
  const others = await Promise.all(['Kai', 'Ana', 'Bo'].map((typedName) => addSpot(team, { typedName })));
  const ids = await chargeMembers(team, [team.admin, player, ...others]);
  ids.push(...(await chargeMembers(team, [player])));
  await report([ids[1]]);
  await recordPayment(team, [ids[2]]);
  await recordPartPayment(team, [ids[3]], { amountMinor: 1, owedMinor: 2000, date: TODAY });

  expect(await manageKitty(team, 'voidCharge', { chargeId: ids[0], wholeBill: true })).toEqual({ kept: 3 });
  const charges = await Promise.all(ids.map(chargeAt));
  expect(charges.map(({ status }) => status)).toEqual(['void', 'open', 'paid', 'open', 'void', 'open']);
});

test("the ledger goes by the team's day, and takes no future one", async () => {
  server.clock.set('2027-11-01T02:00:00.000Z');
  await recordPayment(team, await chargeMembers(team, [player]));
  await addEntry(team, { date: '2027-09-30', amountMinor: 2500 });
  await expect(addEntry(team, { date: '2027-11-01' })).rejects.toMatchObject({ field: 'date' });
  expect(await kitty()).toMatchObject({
    balanceMinor: -500,
    months: { '2027-09': { income: 0, expense: 2500 }, '2027-10': { income: 2000, expense: 0 } },
  });
});

test("a reminder reaches a child's guardian once a day, and spares who has said they paid", async () => {
  const guardian = await server.signUp();
  const child = await joinTeam(team, await addChild(guardian, { birthDate: '2017-05-09' }), { guardian });
  const [reported] = await chargeMembers(team, [player, child]);
  await chargeMembers(team, [child], { amountMinor: 500 });
  await report([reported]);

  expect(await manageKitty(team, 'remind')).toEqual({ count: 1 });
  await manageKitty(team, 'remind');
  const subject = 'Reminder from Ice Owls: $25.00 is open for 2 charges';
  expect(await server.mailTo(guardian.email)).toMatchObject([{ subject }]);
  server.clock.advance({ days: 1 });
  await manageKitty(team, 'remind');
  expect(await newsFor(guardian, 'chargeReminder')).toEqual([subject, subject]);
  expect(await newsFor(player, 'chargeReminder')).toEqual([]);
});

test('someone who has left can take back a report, is reminded, and hears of their payment', async () => {
  const ids = await chargeMembers(team, [player]);
  await report(ids);
  await team.admin.call('teams.removeSpot', { teamId: team.id, spotId: player.spotId });
  await player.call('finances.withdrawReport', { teamId: team.id, chargeIds: ids });
  await manageKitty(team, 'remind');
  await recordPayment(team, ids);
  for (const kind of ['chargeReminder', 'paymentRecorded'])
    expect(await newsFor(player, kind)).toHaveLength(1);
});

test("a person's export has only their own charges, and deleting them leaves the books whole", async () => {
  const ids = await chargeMembers(team, [player, team.admin]);
  await recordPayment(team, ids);
  const person = {
    user: await server.read(`users/${player.id}`),
    spots: [await server.read(`memberships/${player.spotId}`)],
  };
  const { finances } = await server.contextFor().announce('personExported', person);
  expect(finances.charges).toMatchObject([{ id: ids[0], status: 'paid' }]);

  await player.call('accounts.deleteAccount');
  expect(await entries()).toHaveLength(2);
  expect(await kitty()).toMatchObject({ balanceMinor: 4000 });
});
