import {
  ACCOUNT_AGE,
  mayBeListed,
  onboardingSchema,
  privacySchema,
  profileSchema,
  Refusal,
  requireRealAge,
  tokenCounts,
} from '@rinkday/domain';
import { requireActsFor } from '../core/index.js';
import { changePeople } from '../people/index.js';
import { accountOrNull, addUser, requireKeeper, reviseUser } from './users.js';

async function editPerson(context, { userId, ...fields }) {
  requireActsFor(context, userId);
  await reviseUser(context, userId, (person) => {
    requireKeeper(context, person);
    if (fields.availableForHire && !mayBeListed(person, context.now))
      throw new Refusal('people:refusal.adultsOnly');
    return fields;
  });
}

export const profileActions = {
  completeOnboarding: {
    caller: 'signedIn',
    schema: onboardingSchema,
    async run(context, fields) {
      const { auth, access, uid, token, now } = context;
      const account = await accountOrNull(auth.getUser(uid));
      const provenEmail = account?.emailVerified ? account.email : null;
      if (!account || access?.deleted || !tokenCounts(token, { provenEmail }))
        throw new Refusal('refusal.signedOut');
      if (access) return;

      if (requireRealAge(fields.birthDate, now) < ACCOUNT_AGE) {
        await auth.deleteUsers([uid]);
        return { tooYoung: true };
      }
      await changePeople(context, async (draft) => {
        if (await draft.get('users', uid)) return;
        addUser(context, draft, { ...fields, id: uid, email: account.email, provenEmail });
      });
    },
  },

  updateProfile: { schema: profileSchema, run: editPerson },

  updatePrivacy: { schema: privacySchema, run: editPerson },
};
