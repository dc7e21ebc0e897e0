import { Refusal } from '@rinkday/domain';
import { requireThat } from '../core/index.js';

export function refuseStatus(charges, status) {
  if (charges.some((charge) => charge.status === status)) throw new Refusal(`finances:refusal.${status}`);
  return charges;
}

/** The charges, if all are the caller's own or their dependents'. */
export async function requireOwnCharges({ access }, books, { teamId, chargeIds }) {
  requireThat(access.teams[teamId]);
  if (access.teams[teamId].archived) throw new Refusal('teams:refusal.archived');
  const charges = await books.require('charges', chargeIds);
  requireThat(charges.every(({ spotId }) => access.spotIds.includes(spotId) || spotId in access.formerSpots));
  return charges;
}
