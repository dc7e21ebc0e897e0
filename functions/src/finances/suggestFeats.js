import { dayOf, featsIn, isActive } from '@rinkday/domain';
import { differenceBy } from 'es-toolkit';
import { hashedId, readByIds, readQuery } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { tellTreasurers } from './notifyOfMoney.js';
import { suggest, systemPriceId, withdrawSuggestions } from './suggestions.js';

/** The feats that have a price, by those who are on the roster. */
async function chargeableFeats(context, team, game, summary) {
  const feats = featsIn(summary, team.id);
  const priceIds = feats.map((feat) => systemPriceId(team.id, feat.systemCode));
  const items = await readByIds(context.db.collection('priceItems'), priceIds);
  if (items.length === 0) return [];
  const spotIds = (await readRoster(context, team.id)).filter(isActive).map((spot) => spot.id);
  return feats
    .filter(
      (feat) => spotIds.includes(feat.spotId) && items.some((item) => item.systemCode === feat.systemCode),
    )
    .map((feat) => ({
      ...feat,
      id: hashedId(feat.systemCode, feat.spotId, game.id),
      gameId: game.id,
      day: dayOf(game.start, team.timeZone),
    }));
}

/** A charge that was confirmed may have been paid, so the treasurer decides what becomes of it. */
async function takeBackFeats(context, team, lapsed, { state: gameState }) {
  if (lapsed.length === 0) return;
  await withdrawSuggestions(context, team.id, ({ id }) => lapsed.some((feat) => feat.id === id));
  // A reopened game may yet end as it did before.
  if (gameState === 'live') return;
  for (const { id } of lapsed.filter(({ state }) => state === 'confirmed')) {
    const news = { key: ['featCorrected', id], renew: false, refId: id, link: `/charges/${id}` };
    // Told even if they made the correction themselves.
    await tellTreasurers({ ...context, uid: null }, team, 'featCorrected', news);
  }
}

export async function suggestFeats(context, { game, summary: scored }) {
  const { db } = context;
  // A voided game keeps its log, and none of its feats.
  const summary = game.state === 'cancelled' ? { state: game.state } : scored;
  const earlier = await readQuery(db.collection('chargeSuggestions').where('gameId', '==', game.id));
  for (const team of await readByIds(db.collection('teams'), game.teamIds)) {
    const lapsed = differenceBy(
      earlier.filter(({ teamId }) => teamId === team.id),
      featsIn(summary, team.id),
      ({ systemCode, spotId }) => `${systemCode} ${spotId}`,
    );
    await takeBackFeats(context, team, lapsed, summary);
    if (!team.archived) await suggest(context, team, await chargeableFeats(context, team, game, summary));
  }
}
