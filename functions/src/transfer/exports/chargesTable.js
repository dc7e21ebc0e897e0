import { dayOf, isOpenCharge, paymentsOf, sumAmounts, unpaidOn } from '@rinkday/domain';
import { sortBy } from 'es-toolkit';
import { readQuery } from '../../core/index.js';
import { amountCell } from './csvFile.js';
import { readPlayerCells } from './readPlayerCells.js';
import { t } from './texts.js';

// prettier-ignore
const COLUMNS = [
  'chargeNumber', 'date', 'name', 'title', 'amount', 'paid', 'open', 'currency', 'dueDate', 'lastPaidOn', 'status',
];

/** Every charge, oldest first. The open amounts add up to what the members owe. */
export async function chargesTable(context, team) {
  const [charges, playerCells] = await Promise.all([
    readQuery(context.db.collection('charges').where('teamId', '==', team.id)),
    readPlayerCells(context, team),
  ]);
  const { currency, timeZone } = team;
  const rows = sortBy(charges, ['number']).map((charge) => {
    const payments = paymentsOf(charge);
    // A payment can be recorded with an earlier day than the one before it.
    const paidDays = payments.map(({ date }) => dayOf(date, timeZone)).sort();
    return {
      ...charge,
      ...playerCells(charge.spotId),
      chargeNumber: charge.number,
      date: dayOf(charge.createdAt, timeZone),
      amount: amountCell(charge.amountMinor, currency),
      paid: amountCell(sumAmounts(payments), currency),
      open: amountCell(isOpenCharge(charge) ? unpaidOn(charge) : 0, currency),
      lastPaidOn: paidDays.at(-1) ?? null,
      status: t(`status.${charge.status}`),
    };
  });
  return { columns: COLUMNS, rows };
}
