import { parseOrRefuse, Refusal, tokenCounts } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { dataOf, readAhead } from './core/index.js';
import { features } from './features.js';
import { queueNews } from './notifications/index.js';

const actions = new Map(
  Object.entries(features).flatMap(([featureName, feature]) =>
    Object.entries(feature.actions ?? {}).map(([name, action]) => [`${featureName}.${name}`, action]),
  ),
);

/** Every listener runs even when another fails. Returns their answers by feature. */
async function announce(context, name, payload) {
  const answers = {};
  const failures = [];
  for (const [featureName, { on }] of Object.entries(features)) {
    try {
      if (on?.[name]) answers[featureName] = await on[name](context, payload);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 1) throw new AggregateError(failures, `Listeners to ${name} failed`);
  if (failures.length === 1) throw failures[0];
  return answers;
}

/** The server without its transport. `services` is { db, auth, mailer, push, sms, clock, appUrl }. */
export function createServer({ appUrl, ...services }) {
  function contextFor(caller = { uid: null, token: null, access: null, ip: null }) {
    const context = {
      ...services,
      ...caller,
      now: services.clock.now(),
      linkTo: (path) => appUrl().replace(/\/$/, '') + path,
      announce: (name, payload) => announce(context, name, payload),
    };
    return context;
  }

  /**
   * An action's `caller` is 'onboarded' unless it says 'signedIn' (deleted accounts too) or 'anyone'.
   * `reads(input)` names documents that it will need, which then come with the caller's access.
   */
  async function runAction(name, input, { token = null, ip = null, outbox } = {}) {
    if (!actions.has(name)) throw new Refusal('refusal.unknownAction');
    const { schema, caller = 'onboarded', reads = () => [], run } = actions.get(name);
    if (caller !== 'anyone' && !token) throw new Refusal('refusal.signedOut');
    const cleanInput = parseOrRefuse(schema, input ?? {});
    const accessPath = token && `access/${token.uid}`;
    const snapshots = await readAhead(services, compact([accessPath, ...reads(cleanInput)]));
    const access = token && dataOf(snapshots.get(accessPath));
    if (caller !== 'anyone' && !tokenCounts(token, access)) throw new Refusal('refusal.signedOut');
    if (caller === 'onboarded' && (!access || access.deleted)) throw new Refusal('refusal.signedOut');
    const context = contextFor({ uid: token?.uid ?? null, token, access, ip, snapshots, outbox });
    return (await run(context, cleanInput)) ?? null;
  }

  /** Runs an action for someone who is waiting: its news is queued in one write, for a trigger to deliver. */
  async function answerCall(name, input, caller) {
    const outbox = [];
    try {
      return await runAction(name, input, { ...caller, outbox });
    } finally {
      await queueNews(contextFor(), outbox);
    }
  }

  return { contextFor, runAction, answerCall };
}
