import { Refusal } from '@rinkday/domain';
import { initializeApp } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  initializeAuth,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

const REFUSALS = {
  'auth/invalid-credential': ['refusal.wrongPassword'],
  'auth/wrong-password': ['refusal.wrongPassword'],
  'auth/user-not-found': ['refusal.wrongPassword'],
  'auth/invalid-email': ['problem.email', { field: 'email' }],
  'auth/email-already-in-use': ['refusal.emailTaken', { field: 'email' }],
  'auth/weak-password': ['refusal.weakPassword', { field: 'password' }],
  'auth/too-many-requests': ['refusal.lockedOut'],
  'auth/user-disabled': ['refusal.accountDisabled'],
  'auth/network-request-failed': ['refusal.unreachable'],
  'functions/unauthenticated': ['refusal.signedOut'],
  'functions/unavailable': ['refusal.unreachable'],
  'functions/deadline-exceeded': ['refusal.unreachable'],
};

function throwAsRefusal(error) {
  if (error.details?.reason) throw new Refusal(error.details.reason, error.details);
  // The SDK says "internal" when a request gets no answer, and a server that crashed says "INTERNAL".
  if (error.code === 'functions/internal' && error.message.startsWith('internal'))
    throw new Refusal('refusal.unreachable');
  throw error.code in REFUSALS ? new Refusal(...REFUSALS[error.code]) : error;
}

const signInAgain = (user, password) =>
  reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)).catch((error) => {
    if (REFUSALS[error.code]?.[0] !== 'refusal.wrongPassword') throwAsRefusal(error);
    throw new Refusal('refusal.wrongOwnPassword', { field: 'password' });
  });

export function connectFirebase(options, persistence, region) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}

export const createFirebaseServices = ({ auth, db, functions }) => ({
  db,

  auth: {
    watch: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signInWithToken: (token) => signInWithCustomToken(auth, token).catch(throwAsRefusal),
    signInAgain: (password) => signInAgain(auth.currentUser, password),
    async changePassword({ password, newPassword }) {
      const { user } = await signInAgain(auth.currentUser, password);
      await updatePassword(user, newPassword).catch(throwAsRefusal);
    },
    signOut: () => signOut(auth),
  },

  /** Runs a server action, such as 'teams.create'. */
  async callServer(name, input) {
    const [feature, action] = name.split('.');
    const { data } = await httpsCallable(
      functions,
      `rinkday-${feature}`,
    )({ action, input }).catch(throwAsRefusal);
    return data;
  },
});
