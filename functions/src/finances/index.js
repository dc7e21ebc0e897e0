import { readWhereIn } from '../core/index.js';
import { chargeActions } from './chargeActions.js';
import { ledgerActions } from './ledgerActions.js';
import { paymentActions } from './paymentActions.js';
import { priceActions } from './priceActions.js';
import { suggestBirthdays } from './suggestBirthdays.js';
import { suggestFeats } from './suggestFeats.js';
import { suggestionActions } from './suggestionActions.js';
import { forgetSuggestions, withdrawFromLeaver } from './suggestions.js';

async function exportFinances({ db }, { spots }) {
  const spotIds = spots.map((spot) => spot.id);
  return {
    charges: await readWhereIn(db.collection('charges'), 'spotId', spotIds),
    suggestions: await readWhereIn(db.collection('chargeSuggestions'), 'spotId', spotIds),
  };
}

export const finances = {
  actions: { ...priceActions, ...chargeActions, ...suggestionActions, ...paymentActions, ...ledgerActions },
  on: {
    upkeep: suggestBirthdays,
    gameResultChanged: suggestFeats,
    spotChanged: withdrawFromLeaver,
    // Charges and payments are the team's books. They stay with the spot, which no longer has a name.
    personDeleted: forgetSuggestions,
    personExported: exportFinances,
  },
};
