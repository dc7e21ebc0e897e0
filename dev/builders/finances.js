import { randomUUID } from 'node:crypto';
import { usualDueDate } from '@rinkday/domain';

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
