import { FieldValue } from 'firebase-admin/firestore';
import { readQuery, writeAll } from '../core/index.js';
import { gameActions } from './gameActions.js';
import { announceOverdue } from './gameLog.js';
import { receiveEvent } from './receiveEvent.js';
import { remindToFinish } from './remindToFinish.js';

export { announceResult, readSummary, voidGame } from './gameLog.js';

const naming = (db, collection, field, user) =>
  readQuery(db.collection(collection).where(field, 'array-contains', user.id));

export const games = {
  actions: gameActions,
  triggers: {
    receiveGameEvent: { onCreated: 'games/{gameId}/events/{clientId}', run: receiveEvent },
  },
  on: {
    upkeep: (context) => announceOverdue(context).finally(() => remindToFinish(context)),

    // What they recorded is the teams' record and stays, under an id that no longer leads to anyone.
    async personDeleted({ db }, { user }) {
      await writeAll(db, await naming(db, 'games', 'scorekeeperIds', user), (batch, { id }) =>
        batch.update(db.doc(`games/${id}`), { scorekeeperIds: FieldValue.arrayRemove(user.id) }),
      );
    },

    async personExported({ db }, { user }) {
      const logs = await naming(db, 'gameLogs', 'recorderIds', user);
      return {
        scorekeeperOf: (await naming(db, 'games', 'scorekeeperIds', user)).map(({ id }) => id),
        recorded: logs.map(({ id, events }) => ({
          gameId: id,
          events: Object.values(events).filter(({ recorderId }) => recorderId === user.id),
        })),
      };
    },
  },
};
