import { agingOf, cityKeyOf, keepsProfile, newUser } from '@rinkday/domain';
import { requireFound, requireThat } from '../core/index.js';
import { changePeople } from '../people/index.js';

/** Settles a look-up in Auth: the account, or null when there is none. */
export const accountOrNull = (lookingUp) =>
  lookingUp.catch((error) => (error.code === 'auth/user-not-found' ? null : Promise.reject(error)));

export const requireKeeper = ({ uid }, person) => requireThat(person && keepsProfile(uid, person));

function saveUser(draft, user) {
  draft.set('users', { ...user, cityKey: user.city && cityKeyOf(user.city) });
  return user;
}

export const addUser = ({ now }, draft, fields) =>
  saveUser(draft, newUser({ ...fields, ...agingOf(fields.birthDate, now), createdAt: now }));

/** Changes the fields that `decide(user, draft)` returns, and resolves to the changed user. */
export const reviseUser = (context, userId, decide) =>
  changePeople(context, async (draft) => {
    const user = requireFound(await draft.get('users', userId));
    return saveUser(draft, { ...user, ...(await decide(user, draft)) });
  });
