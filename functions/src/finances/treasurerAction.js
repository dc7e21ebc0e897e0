import { Refusal } from '@rinkday/domain';
import { recallDoc, requirePermission } from '../core/index.js';
import { changePeople } from '../people/index.js';
import { teamAndBooks } from './changeBooks.js';

function requireCurrency(team, { currency = team.currency }) {
  if (currency !== team.currency) {
    throw new Refusal('finances:refusal.currencyChanged', { params: { currency: team.currency } });
  }
  return team;
}

const lockCurrency = (context, input) =>
  changePeople(context, async (draft) => {
    const team = requireCurrency(await draft.get('teams', input.teamId), input);
    draft.set('teams', { ...team, currencyLocked: true });
  });

/** An action for those who manage the finances: `run(context, input, team)`. A first amount fixes the currency. */
export const treasurerAction = (schema, run, reads = () => []) => ({
  schema,
  reads: (input) => [...teamAndBooks(input), ...reads(input)],
  async run(context, input) {
    requirePermission(context, input.teamId, 'manageFinances');
    const team = requireCurrency(await recallDoc(context, `teams/${input.teamId}`), input);
    if (input.amountMinor && !team.currencyLocked) await lockCurrency(context, input);
    return run(context, input, team);
  },
});
