import { countedType, signedAmount } from '@rinkday/domain';
import { sortBy } from 'es-toolkit';
import { readQuery } from '../../core/index.js';
import { amountCell } from './csvFile.js';
import { readPlayerCells } from './readPlayerCells.js';
import { t } from './texts.js';

const COLUMNS = [
  'date',
  'type',
  'category',
  'amount',
  'balance',
  'currency',
  'payer',
  'method',
  'note',
  'status',
];

/** Oldest first. Expenses are negative, so the amounts add up to the balance. */
export async function ledgerTable(context, team) {
  const [entries, playerCells] = await Promise.all([
    readQuery(context.db.collection('ledgerEntries').where('teamId', '==', team.id)),
    readPlayerCells(context, team),
  ]);
  const { currency } = team;
  let balance = 0;
  const rows = sortBy(entries, ['date', 'createdAt']).map((entry) => {
    balance += signedAmount(entry);
    const status = entry.reversalOf ? 'reversal' : entry.reversed ? 'reversed' : null;
    return {
      ...entry,
      type: t(`type.${countedType(entry)}`),
      category: t(`category.${entry.category}`),
      amount: amountCell(signedAmount(entry), currency),
      balance: amountCell(balance, currency),
      currency,
      payer: entry.spotId && playerCells(entry.spotId).name,
      method: entry.method && t(`method.${entry.method}`),
      status: status && t(`status.${status}`),
    };
  });
  return { columns: COLUMNS, rows };
}
