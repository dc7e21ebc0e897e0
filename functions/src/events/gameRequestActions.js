import { hasGame, idField, Refusal } from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, limitRate, readDoc, requireDoc, requirePermission } from '../core/index.js';
import { stageEvents } from './changeEvents.js';
import { managesEvents, notifyOfEvent, notifyOfEvents } from './notifyOfEvents.js';

/** The fields by which an event invites the form's opponent. Until it accepts, that team is just a name. */
export async function invitationFields(context, form, { teamId, opponentTeamId, invitedTeamId }) {
  if (opponentTeamId || !hasGame(form) || form.opponentTeamId === invitedTeamId) return {};
  if (!form.opponentTeamId) return { invitedTeamId: null };

  const invited = await readDoc(context.db.doc(`teams/${form.opponentTeamId}`));
  if (!invited || invited.archived || invited.id === teamId) {
    throw new Refusal('events:refusal.noSuchOpponent', { field: 'opponentName' });
  }
  await limitRate(context, ['gameRequest', context.uid], { limit: 30, minutes: 60 });
  return { invitedTeamId: invited.id, opponentName: invited.name };
}

export async function notifyInvitedTeams(context, changes) {
  for (const { before, after } of changes) {
    if (!after.invitedTeamId || after.invitedTeamId === before?.invitedTeamId) continue;
    const host = await readDoc(context.db.doc(`teams/${after.teamId}`));
    const asInvited = { ...after, teamId: after.invitedTeamId, opponentName: host.name };
    const news = { kind: 'gameRequested', key: [after.revision], concerns: managesEvents, link: '/calendar' };
    await notifyOfEvent(context, asInvited, news);
  }
}

async function planAcceptance({ db }, request, event) {
  const host = await readDoc(db.doc(`teams/${event.teamId}`));
  const id = hashedId(event.gameId, request.teamId);
  return {
    create: [{ ...request, id, opponentName: host.name, gameId: event.gameId }],
    edit: [{ event, invitedTeamId: null, opponentTeamId: request.teamId }],
  };
}

export const gameRequestActions = {
  answerRequest: {
    schema: z.object({ teamId: idField, requestId: idField, accept: z.boolean() }),
    async run(context, { teamId, requestId, accept }) {
      const { db } = context;
      requirePermission(context, teamId, 'manageEvents');

      const changes = await db.runTransaction(async (transaction) => {
        const event = await requireDoc(db.doc(`events/${requestId}`), transaction);
        const request = await readDoc(db.doc(`gameRequests/${requestId}`), transaction);
        if (request?.teamId !== teamId) {
          const isRepeat = accept === (event.opponentTeamId === teamId);
          if (isRepeat) return [];
          throw new Refusal('events:refusal.requestClosed');
        }
        // A declined game stays with its team, who can cancel it or find another opponent.
        const declined = { edit: [{ event, invitedTeamId: null }] };
        return stageEvents(
          context,
          transaction,
          accept ? await planAcceptance(context, request, event) : declined,
        );
      });
      if (changes.length === 0) return;

      const { after: hosted } = changes.find(({ before }) => before);
      const kind = accept ? 'gameAccepted' : 'gameDeclined';
      await notifyOfEvents(context, changes);
      await notifyOfEvent(context, hosted, { kind, key: [hosted.revision], concerns: managesEvents });
    },
  },
};
