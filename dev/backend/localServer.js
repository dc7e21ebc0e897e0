import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createServer } from '../../functions/src/createServer.js';
import { features } from '../../functions/src/features.js';
import { createStandIns } from '../functions/standIns.js';
import { PROJECT_ID } from '../ports.js';

export const TEST_PASSWORD = 'top-shelf-27';

const triggers = Object.assign({}, ...Object.values(features).map((feature) => feature.triggers));

/**
 * The real server, in this process, on the emulators. The seed, the tests and the benchmarks act through it.
 * An action's news has been delivered when it returns, unless the server `queuesNews` as a callable does.
 */
export function createLocalServer({ projectId = PROJECT_ID, queuesNews = false, ...services } = {}) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const auth = getAuth(app);
  const { contextFor, ...server } = createServer({ ...createStandIns(db), ...services, db, auth });
  const runAction = queuesNews ? server.answerCall : server.runAction;

  /** Someone who has just signed in: `person.call('teams.create', input)`. */
  const actAs = ({ id, email }) => ({
    id,
    email,
    call(name, input) {
      const token = { uid: id, email, auth_time: Math.floor(Date.parse(contextFor().now) / 1000) };
      return runAction(name, input, { token });
    },
  });

  async function signUp({ email = `${randomUUID()}@example.test`, ...fields } = {}) {
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
    const profile = {
      displayName: 'Sam Skater',
      birthDate: '1990-04-12',
      city: 'Northtown',
      position: 'F',
      hand: 'L',
      ...fields,
    };
    const person = actAs({ id: uid, email });
    await person.call('accounts.completeOnboarding', profile);
    return { ...person, ...profile };
  }

  return {
    db,
    auth,
    actAs,
    signUp,
    runAction,
    contextFor,
    runTrigger: (name, event) => triggers[name].run(contextFor(), event),
    runUpkeep: () => contextFor().announce('upkeep'),
    close: () => db.terminate().then(() => deleteApp(app)),
  };
}
