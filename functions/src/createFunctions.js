import { Refusal } from '@rinkday/domain';
import { mapValues } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { networkOf } from './accounts/index.js';
import { createServer } from './createServer.js';
import { features } from './features.js';

/** Puts the server behind Cloud Functions: a callable for each feature, the triggers and the upkeep job. */
export function createFunctions(services) {
  const { answerCall, contextFor } = createServer({ ...services, db: getFirestore(), auth: getAuth() });

  const callable = (featureName) =>
    onCall({ timeoutSeconds: 120 }, async ({ data, auth, rawRequest }) => {
      try {
        const caller = { token: auth ? { ...auth.token, uid: auth.uid } : null, ip: networkOf(rawRequest) };
        return await answerCall(`${featureName}.${data?.action}`, data?.input, caller);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { reason, params, field } = error;
        throw new HttpsError('failed-precondition', reason, { reason, params, field });
      }
    });

  const trigger = ({ onCreated, run }) =>
    onDocumentCreated({ document: onCreated, retry: true }, ({ params, data }) =>
      run(contextFor(), { params, data: data.data() }),
    );

  const endpoint = (handle) => onRequest((request, response) => handle(contextFor(), request, response));

  return Object.assign(
    {
      upkeep: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
        contextFor().announce('upkeep'),
      ),
    },
    ...Object.entries(features).map(([name, { actions, triggers = {}, endpoints = {} }]) => ({
      ...(actions && { [name]: callable(name) }),
      ...mapValues(triggers, trigger),
      ...mapValues(endpoints, endpoint),
    })),
  );
}
