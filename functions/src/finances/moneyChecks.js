import { dayOf, isOwnCharge, Refusal } from '@rinkday/domain';
import { recallDoc, requireThat } from '../core/index.js';

export function refuseStatus(charges, status) {
  if (charges.some((charge) => charge.status === status)) throw new Refusal(`finances:refusal.${status}`);
  return charges;
}

export function refuseFutureDay({ now }, team, date) {
  if (date > dayOf(now, team.timeZone)) throw new Refusal('finances:problem.futureDate', { field: 'date' });
}

/** The charges, if all are the caller's own or their dependents', also on a team that they have left. */
export async function requireOwnCharges(context, books, { teamId, chargeIds }) {
  const charges = await books.require('charges', chargeIds);
  requireThat(charges.every((charge) => isOwnCharge(context.access, charge)));
  if ((await recallDoc(context, `teams/${teamId}`)).archived) throw new Refusal('teams:refusal.archived');
  return charges;
}
