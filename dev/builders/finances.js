import { randomUUID } from 'node:crypto';
import { dayOf, shiftDay, usualDueDate } from '@rinkday/domain';
import { suggestBirthdays } from '../../functions/src/finances/suggestBirthdays.js';
import { joinTeam } from './teams.js';

/** Calls a finances action as the team's admin, in the team's currency. */
export const manageKitty = (team, action, input) =>
  team.admin.call(`finances.${action}`, { teamId: team.id, currency: team.currency, ...input });

/** Charges each of `people` (anything with a `spotId`), and returns the charges' ids in their order. */
export async function chargeMembers(team, people, fields) {
  const { chargeIds } = await manageKitty(team, 'charge', {
    billId: randomUUID(),
    title: 'Ice time',
    amountMinor: 2000,
    spotIds: people.map((person) => person.spotId),
    dueDate: usualDueDate(team, new Date().toISOString()),
    ...fields,
  });
  return chargeIds;
}

export const recordPayment = (team, chargeIds, fields) =>
  manageKitty(team, 'recordPayment', { paymentId: randomUUID(), chargeIds, method: 'cash', ...fields });

/** `fields` has at least `amountMinor`, `owedMinor` and the `date`. */
export const recordPartPayment = (team, chargeIds, fields) =>
  manageKitty(team, 'recordPartPayment', { paymentId: randomUUID(), chargeIds, method: 'cash', ...fields });

/** `fields` has at least the `date`. Returns `{ entryId }`. */
export const addEntry = (team, fields) =>
  manageKitty(team, 'addEntry', {
    entryId: randomUUID(),
    type: 'expense',
    category: 'other',
    amountMinor: 1000,
    ...fields,
  });

/** Returns the item's id. */
export async function addPriceItem(team, name, amountMinor) {
  const priceItemId = randomUUID();
  await manageKitty(team, 'savePriceItem', { priceItemId, name, amountMinor });
  return priceItemId;
}

/** `prices` maps system codes to amounts. */
export async function setSystemPrices(team, prices) {
  for (const [systemCode, amountMinor] of Object.entries(prices))
    await manageKitty(team, 'setSystemPrice', { systemCode, amountMinor });
}

/** Adds a member whose birthday is today by the server's clock, and returns the id of the suggested charge. */
export async function suggestBirthday(server, team) {
  const context = server.contextFor();
  const birthDate = shiftDay(dayOf(context.now, team.timeZone), { years: -32 });
  const { spotId } = await joinTeam(team, await server.signUp({ birthDate }));
  await setSystemPrices(team, { birthday: 1500 });
  await suggestBirthdays(server.contextFor());
  const { docs } = await server.db.collection('chargeSuggestions').where('spotId', '==', spotId).get();
  return docs[0].id;
}
