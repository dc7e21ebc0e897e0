import { idField, usualDueDate } from '@rinkday/domain';
import { z } from 'zod';
import { changeBooks } from './changeBooks.js';
import { tellOfCharges } from './notifyOfMoney.js';
import { systemPriceId } from './suggestions.js';
import { t } from './texts.js';
import { treasurerAction } from './treasurerAction.js';

async function answerSuggestion(context, { suggestionId, confirm }, team) {
  const made = await changeBooks(context, team.id, async (books) => {
    const [suggestion] = await books.require('chargeSuggestions', [suggestionId]);
    if (suggestion.state !== 'pending') return null;
    books.write('chargeSuggestions', { ...suggestion, state: confirm ? 'confirmed' : 'dismissed' });
    if (!confirm) return null;

    const [item] = await books.require('priceItems', [systemPriceId(team.id, suggestion.systemCode)]);
    return books.addCharge({
      id: suggestionId,
      spotId: suggestion.spotId,
      priceItemId: item.id,
      title: t(`system.${item.systemCode}`),
      amountMinor: item.amountMinor,
      currency: team.currency,
      dueDate: usualDueDate(team, context.now),
    });
  });
  if (made) await tellOfCharges(context, team, [made]);
}

async function restoreSuggestion(context, { teamId, suggestionId }) {
  await changeBooks(context, teamId, async (books) => {
    const [suggestion] = await books.require('chargeSuggestions', [suggestionId]);
    if (suggestion.state === 'dismissed')
      books.write('chargeSuggestions', { ...suggestion, state: 'pending' });
  });
}

const suggestionSchema = z.object({ teamId: idField, suggestionId: idField });

export const suggestionActions = {
  answerSuggestion: treasurerAction(suggestionSchema.extend({ confirm: z.boolean() }), answerSuggestion),
  restoreSuggestion: treasurerAction(suggestionSchema, restoreSuggestion),
};
