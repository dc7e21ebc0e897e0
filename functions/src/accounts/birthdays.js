import { agingOf, hasAccount, isMinor, mayBeHandedOver } from '@rinkday/domain';
import { readQuery } from '../core/index.js';
import { notifyOfChild } from './notifyOfChild.js';
import { reviseUser } from './users.js';

const BIRTHDAYS_PER_RUN = 200;

async function markBirthday(context, person) {
  const { now } = context;
  if (mayBeHandedOver(person, now)) await notifyOfChild(context, person, { kind: 'readyForHandOver' });
  const outgrowsGuardians = hasAccount(person) && !isMinor(person, now) && person.guardianIds.length > 0;
  if (outgrowsGuardians)
    await notifyOfChild(context, person, {
      kind: 'guardianshipEnded',
      userIds: person.guardianIds,
      link: '/family',
    });

  const user = await reviseUser(context, person.id, () => ({
    ...agingOf(person.birthDate, now),
    ...(outgrowsGuardians && { guardianIds: [] }),
  }));
  if (outgrowsGuardians) await context.announce('guardiansChanged', { user });
}

/** Renews stored ages. At 18, that write also lifts a minor's limits from their name and contacts. */
export async function markBirthdays(context) {
  const due = context.db.collection('users').where('nextBirthday', '<=', context.now.slice(0, 10));
  for (const person of await readQuery(due.limit(BIRTHDAYS_PER_RUN))) await markBirthday(context, person);
}
