import { birthdayWithin, dayOf, instantAt, isActive, isExternal, shiftDay } from '@rinkday/domain';
import { keyBy, partition } from 'es-toolkit';
import { hashedId, readByIds, readDoc, readQuery, reviseDoc } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { suggest } from './suggestions.js';

const TEAMS_PER_UPKEEP = 200;

/** `{ spotId, birthDate }` for the team's members. An unclaimed spot has one only if it was imported. */
async function readBirthDates(context, teamId) {
  const roster = await readRoster(context, teamId);
  const members = roster.filter((spot) => isActive(spot) && !isExternal(spot));
  const [claimed, unclaimed] = partition(members, (spot) => spot.userId !== null);
  const userIds = claimed.map((spot) => spot.userId);
  const spotIds = unclaimed.map((spot) => spot.id);
  const people = await Promise.all([
    readByIds(context.db.collection('users'), userIds),
    readByIds(context.db.collection('spotDetails'), spotIds),
  ]);
  const byId = keyBy(people.flat(), ({ id }) => id);
  return members.map(({ id, userId }) => ({ spotId: id, birthDate: byId[userId ?? id]?.birthDate }));
}

async function birthdaysWithin(context, team, firstDay, lastDay) {
  return (await readBirthDates(context, team.id)).flatMap(({ spotId, birthDate }) => {
    // This year's date: nothing in a suggestion tells the year of birth.
    const day = birthDate && birthdayWithin(birthDate, firstDay, lastDay);
    if (!day) return [];
    return { id: hashedId('birthday', spotId, day.slice(0, 4)), systemCode: 'birthday', spotId, day };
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
