import { formatAmount, hasWayToPay, kittyKeepers, unpaidOn } from '@rinkday/domain';
import { groupBy, sumBy } from 'es-toolkit';
import { recallDoc } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { t } from './texts.js';

/**
 * Tells each member, past ones too, once for each `key`, of their own among the charges. `kind` also names the text.
 * Returns how many members have an account to be told on.
 */
export async function tellDebtors(context, team, charges, { kind, key, amountOf = unpaidOn, ...options }) {
  if (charges.length === 0) return 0;
  const bySpot = groupBy(charges, (charge) => charge.spotId);
  const roster = await readRoster(context, team.id);
  const debtors = roster.filter((spot) => bySpot[spot.id] && spot.userId);

  function tell(spot) {
    const own = bySpot[spot.id];
    const [{ id, title }] = own;
    const amount = formatAmount(sumBy(own, amountOf), team.currency);
    return notify(context, {
      key: [kind, spot.id, key ?? id],
      userIds: [spot.userId],
      topic: 'money',
      kind,
      refId: id,
      text: t(kind, { team: team.name, title, amount, count: own.length }),
      link: own.length === 1 ? `/charges/${id}` : '/charges',
      ...options,
    });
  }

  await Promise.all(debtors.map(tell));
  return debtors.length;
}

/** `audience(roster)` picks who is told. */
export async function tellTreasurers(context, team, kind, { audience = kittyKeepers, ...options } = {}) {
  const roster = await readRoster(context, team.id);
  await notify(context, {
    key: [kind, team.id],
    renew: true,
    userIds: audience(roster).map((spot) => spot.userId),
    topic: 'money',
    kind,
    refId: team.id,
    text: t(kind, { team: team.name }),
    link: `/teams/${team.id}?tab=finances`,
    ...options,
  });
}

export async function tellOfCharges(context, team, charges) {
  await tellDebtors(context, team, charges, { kind: 'charged' });
  if (hasWayToPay(await recallDoc(context, `paymentDetails/${team.id}`))) return;
  await tellTreasurers(context, team, 'paymentDetailsWanted', {
    renew: false,
    link: `/teams/${team.id}/payment-details`,
  });
}
