import { deleteAccountSchema, dependsOnlyOn, idField, Refusal } from '@rinkday/domain';
import { z } from 'zod';
import { readByIds, readQuery, requireThat } from '../core/index.js';
import { changePeople } from '../people/index.js';
import { erasePerson } from './erasePerson.js';
import { checkCode } from './oneTimeCodes.js';
import { accountOrNull } from './users.js';

const FRESH_SIGN_IN_MS = 5 * 60_000;

/** Every step may run again, and the note goes last, so a crash loses none of them. */
async function finishDeletion(context, { user, spots, stayingChildIds, closedLeagueIds = [] }) {
  const { auth, db } = context;
  await accountOrNull(auth.deleteUser(user.id));
  for (const spot of spots) await context.announce('spotChanged', { spot });
  for (const child of await readByIds(db.collection('users'), stayingChildIds))
    await context.announce('guardiansChanged', { user: child });
  await context.announce('personDeleted', { user, spots, closedLeagueIds });
  await db.doc(`deletions/${user.id}`).delete();
}

async function finishDeletions(context, query) {
  for (const deletion of await readQuery(query)) await finishDeletion(context, deletion);
}

export const resumeDeletions = (context) => finishDeletions(context, context.db.collection('deletions'));

/** `check(person)` may refuse. Once the person is gone, a repeat only finishes what the caller began. */
async function deletePerson(context, userId, check) {
  await changePeople(context, async (draft) => {
    const person = await draft.get('users', userId);
    if (!person) return;
    check?.(person);
    await erasePerson(context, draft, person);
  });
  await finishDeletions(context, context.db.collection('deletions').where('askedBy', '==', context.uid));
}

async function requireFreshProof(context, code) {
  const { token, now } = context;
  // The code is left unspent, so that it still works after a refusal such as the last admin's.
  if (code) await checkCode(context, { purpose: 'deletion', address: token.email, code });
  else if (Date.parse(now) - token.auth_time * 1000 > FRESH_SIGN_IN_MS)
    throw new Refusal('settings:refusal.staleSignIn');
}

export const deletionActions = {
  deleteAccount: {
    caller: 'signedIn',
    schema: deleteAccountSchema,
    async run(context, { code }) {
      if (!context.access) throw new Refusal('refusal.signedOut');
      if (!context.access.deleted) await requireFreshProof(context, code);
      await deletePerson(context, context.uid);
    },
  },

  deleteChild: {
    schema: z.object({ childId: idField }),
    run: (context, { childId }) =>
      deletePerson(context, childId, (child) => requireThat(dependsOnlyOn(child, context.uid))),
  },
};
