import { isActive } from '@rinkday/domain';
import { differenceBy } from 'es-toolkit';
import { deleteAll, readByIds, readQuery } from '../core/index.js';
import { changeBooks } from './changeBooks.js';
import { tellTreasurers } from './notifyOfMoney.js';

const idOf = ({ id }) => id;

// The dot keeps this id apart from any that a client can choose.
export const systemPriceId = (teamId, systemCode) => `${systemCode}.${teamId}`;

/** An answered suggestion keeps its document, so the same occasion is never suggested again. */
export async function suggest(context, team, occasions) {
  if (occasions.length === 0) return;
  const added = await changeBooks(context, team.id, async (books) => {
    const known = await readByIds(context.db.collection('chargeSuggestions'), occasions.map(idOf));
    return differenceBy(occasions, known, idOf).map((occasion) =>
      books.write('chargeSuggestions', { gameId: null, ...occasion, teamId: team.id, state: 'pending' }),
    );
  });
  if (added.length > 0) await tellTreasurers(context, team, 'chargeSuggested');
}

/** Takes back each of the team's unanswered suggestions that `matches`. */
export const withdrawSuggestions = (context, teamId, matches) =>
  changeBooks(context, teamId, async (books) => {
    const ofTeam = context.db.collection('chargeSuggestions').where('teamId', '==', teamId);
    const pending = await readQuery(ofTeam.where('state', '==', 'pending').orderBy('day', 'desc'));
    pending.filter(matches).forEach((suggestion) => books.erase('chargeSuggestions', suggestion));
  });

export async function withdrawFromLeaver(context, { spot }) {
  if (!isActive(spot)) await withdrawSuggestions(context, spot.teamId, ({ spotId }) => spotId === spot.id);
}

export async function forgetSuggestions({ db }, { spots }) {
  for (const { id } of spots) await deleteAll(db.collection('chargeSuggestions').where('spotId', '==', id));
}
