import {
  codeRequestSchema,
  codeSignInSchema,
  isEmail,
  NO_PHONE,
  Refusal,
  resetPasswordSchema,
} from '@rinkday/domain';
import { readDoc, readQuery } from '../core/index.js';
import { checkCode, sendCode, spendCode } from './oneTimeCodes.js';
import { requirePhone } from './phoneActions.js';
import { accountOrNull, reviseUser } from './users.js';

async function findAccount({ auth, db }, email) {
  const account = await accountOrNull(auth.getUserByEmail(email));
  if (!account) return null;
  const user = await readDoc(db.doc(`users/${account.uid}`));
  return { uid: account.uid, isProven: account.emailVerified && (!user || user.provenEmail === email) };
}

/**
 * Sets the password of whoever has just proved the address. Anyone could have registered it before the first
 * proof, so that also shuts every other way in: open sessions, the phone number and guardian invites.
 */
async function claimAccount(context, { uid, isProven }, { address, password }) {
  await context.auth.updateUser(uid, { password, emailVerified: true });
  await context.auth.revokeRefreshTokens(uid);
  if (isProven || !(await readDoc(context.db.doc(`users/${uid}`)))) return;
  const user = await reviseUser(context, uid, async (_user, draft) => {
    const invites = await draft.find('guardianInvites', 'invitedBy', '==', uid);
    invites.forEach(({ id }) => draft.delete('guardianInvites', id));
    return { email: address, provenEmail: address, ...NO_PHONE };
  });
  await context.announce('accountClaimed', { user });
}

const tokenFor = async ({ auth }, uid) => ({ token: await auth.createCustomToken(uid) });

async function signInByPhone(context, proof) {
  const { phone } = requirePhone(proof.address);
  await spendCode(context, { ...proof, address: phone });
  const [user] = await readQuery(context.db.collection('users').where('phone', '==', phone));
  if (!user) throw new Refusal('auth:refusal.unknownPhone');
  return tokenFor(context, user.id);
}

async function signInByEmail(context, proof) {
  const spend = await checkCode(context, proof);
  const account = await findAccount(context, proof.address);
  const needsClaim = account && !account.isProven;
  if (needsClaim && !proof.password) return { needsPassword: true };

  await spend();
  if (needsClaim) await claimAccount(context, account, proof);
  const { uid } = account ?? (await context.auth.createUser({ email: proof.address, emailVerified: true }));
  return tokenFor(context, uid);
}

export const signInActions = {
  requestCode: {
    caller: 'anyone',
    schema: codeRequestSchema,
    run: (context, { purpose, address }) =>
      sendCode(context, { purpose, address: isEmail(address) ? address : requirePhone(address).phone }),
  },

  /** Returns `{ token }`, or `{ needsPassword }` with the code unspent when this is the address's first proof. */
  signInWithCode: {
    caller: 'anyone',
    schema: codeSignInSchema,
    run: (context, input) =>
      (isEmail(input.address) ? signInByEmail : signInByPhone)(context, { ...input, purpose: 'signIn' }),
  },

  resetPassword: {
    caller: 'anyone',
    schema: resetPasswordSchema,
    async run(context, input) {
      await spendCode(context, { ...input, purpose: 'password' });
      const account = await findAccount(context, input.address);
      if (!account) throw new Refusal('auth:refusal.unknownEmail');
      await claimAccount(context, account, input);
      return tokenFor(context, account.uid);
    },
  },
};
