import { birthdayWithin, dayOf, featsIn, instantAt, isActive, isExternal, shiftDay } from '@rinkday/domain';
import { differenceBy } from 'es-toolkit';
import { deleteAll, hashedId, readByIds, readDoc, readQuery, reviseDoc } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { changeBooks } from './changeBooks.js';
import { tellTreasurers } from './notifyOfMoney.js';

const TEAMS_PER_UPKEEP = 200;

const idOf = ({ id }) => id;

// The dot keeps this id apart from any that a client can choose.
export const systemPriceId = (teamId, systemCode) => `${systemCode}.${teamId}`;

/** An answered suggestion keeps its document, so the same occasion is never suggested again. */
async function suggest(context, team, occasions) {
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

/** The feats that have a price, by those who are on the roster. */
async function chargeableFeats(context, team, game, summary) {
  const feats = featsIn(summary, team.id);
  const priceIds = feats.map((feat) => systemPriceId(team.id, feat.systemCode));
  const items = await readByIds(context.db.collection('priceItems'), priceIds);
  if (items.length === 0) return [];
  const spotIds = (await readRoster(context, team.id)).filter(isActive).map(idOf);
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
async function takeBackFeats(context, team, lapsed) {
  if (lapsed.length === 0) return;
  await withdrawSuggestions(context, team.id, ({ id }) => lapsed.map(idOf).includes(id));
  for (const { id } of lapsed.filter(({ state }) => state === 'confirmed')) {
    const news = { key: ['featCorrected', id], renew: false, refId: id, link: `/charges/${id}` };
    // Told even if they made the correction themselves.
    await tellTreasurers({ ...context, uid: null }, team, 'featCorrected', news);
  }
}

export async function suggestFeats(context, { game, summary }) {
  const { db } = context;
  const earlier = await readQuery(db.collection('chargeSuggestions').where('gameId', '==', game.id));
  for (const team of await readByIds(db.collection('teams'), game.teamIds)) {
    const lapsed = differenceBy(
      earlier.filter(({ teamId }) => teamId === team.id),
      featsIn(summary, team.id),
      ({ systemCode, spotId }) => `${systemCode} ${spotId}`,
    );
    await takeBackFeats(context, team, lapsed);
    if (!team.archived) await suggest(context, team, await chargeableFeats(context, team, game, summary));
  }
}

async function birthdaysWithin(context, team, firstDay, lastDay) {
  const roster = await readRoster(context, team.id);
  const members = roster.filter((spot) => spot.userId && isActive(spot) && !isExternal(spot));
  const users = await readByIds(
    context.db.collection('users'),
    members.map((spot) => spot.userId),
  );
  return users.flatMap((user) => {
    // This year's date: nothing in a suggestion tells the year of birth.
    const day = birthdayWithin(user.birthDate, firstDay, lastDay);
    const spotId = members.find((spot) => spot.userId === user.id).id;
    return day
      ? { id: hashedId('birthday', spotId, day.slice(0, 4)), systemCode: 'birthday', spotId, day }
      : [];
  });
}

/** Looks at each team once a day, after its own midnight. Any other run costs one read. */
export async function suggestBirthdays(context) {
  const { db, now } = context;
  const items = db.collection('priceItems');
  for (const item of await readQuery(items.where('nextCheckAt', '<=', now).limit(TEAMS_PER_UPKEEP))) {
    const team = await readDoc(db.doc(`teams/${item.teamId}`));
    const [firstDay, today] = [item.nextCheckAt, now].map((instant) => dayOf(instant, team.timeZone));
    if (!team.archived) await suggest(context, team, await birthdaysWithin(context, team, firstDay, today));
    const nextCheckAt = instantAt(shiftDay(today, { days: 1 }), '00:00', team.timeZone);
    await reviseDoc(items.doc(item.id), (current) => current && { nextCheckAt });
  }
}

export async function withdrawFromLeaver(context, { spot }) {
  if (!isActive(spot)) await withdrawSuggestions(context, spot.teamId, ({ spotId }) => spotId === spot.id);
}

export async function forgetSuggestions({ db }, { spots }) {
  for (const { id } of spots) await deleteAll(db.collection('chargeSuggestions').where('spotId', '==', id));
}
