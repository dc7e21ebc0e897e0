import { ACCOUNT_AGE, ageOn, newUser, onboardingSchema, Refusal } from '@rinkday/domain';
import { changePeople } from '../people/index.js';

export const onboardingActions = {
  completeOnboarding: {
    caller: 'signedIn',
    schema: onboardingSchema,
    async run(context, fields) {
      const { auth, access, uid, token, now } = context;
      if (access?.deleted) throw new Refusal('refusal.signedOut');
      if (access) return;

      const age = ageOn(fields.birthDate, now);
      if (age < 0) throw new Refusal('problem.birthDate', { field: 'birthDate' });
      if (age < ACCOUNT_AGE) {
        await auth.deleteUsers([uid]);
        throw new Refusal('auth:refusal.tooYoung', { params: { age: ACCOUNT_AGE } });
      }
      await changePeople(context, (draft) =>
        draft.set('users', newUser({ ...fields, id: uid, email: token.email ?? null, createdAt: now })),
      );
    },
  },
};
