import { foldText, hasGame, idField, Refusal } from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { hashedId, limitRate, readDoc, readQuery, requireDoc, requirePermission } from '../core/index.js';
import { settleEvents, stageEvents } from './changeEvents.js';
import { managesEvents, notifyOfEvent } from './notifyOfEvents.js';

const MOST_MATCHES = 8;
const SHOWN_IN_SEARCH = ['id', 'name', 'abbr', 'colorPrimary', 'colorSecondary', 'logoKey', 'timeZone'];

// A team that a league added by name has nobody who could accept.
const canBeInvited = (team, byTeamId) => team?.createdBy && !team.archived && team.id !== byTeamId;

/** The fields by which an event invites the form's opponent. Until it accepts, that team is just a name. */
export async function invitationFields(context, form, event) {
  const { teamId, opponentTeamId, invitedTeamId, opponentName } = event;
  if (opponentTeamId || !hasGame(form)) return {};
  if (form.opponentTeamId === invitedTeamId && form.opponentName === opponentName) return {};
  if (!form.opponentTeamId) return { invitedTeamId: null, declined: false };

  const invited = await readDoc(context.db.doc(`teams/${form.opponentTeamId}`));
  if (!canBeInvited(invited, teamId)) {
    throw new Refusal('events:refusal.noSuchOpponent', { field: 'opponentName' });
  }
  await limitRate(context, ['gameRequest', context.uid], { limit: 30, minutes: 60 });
  return { invitedTeamId: invited.id, opponentName: invited.name, declined: false };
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
  /** Teams whose abbreviation, name or a later part of it starts with the text. */
  findOpponents: {
    schema: z.object({ teamId: idField, text: z.string().max(60) }),
    async run(context, { teamId, text }) {
      requirePermission(context, teamId, 'manageEvents');
      await limitRate(context, ['findOpponents', context.uid], { limit: 120, minutes: 10 });
      const named = context.db.collection('teams').where('searchTerms', 'array-contains', foldText(text));
      const teams = await readQuery(
        named.where('archived', '==', false).where('createdBy', '!=', null).limit(MOST_MATCHES),
      );
      return teams.filter((team) => canBeInvited(team, teamId)).map((team) => pick(team, SHOWN_IN_SEARCH));
    },
  },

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
        const declined = { edit: [{ event, invitedTeamId: null, declined: true }] };
        return stageEvents(
          context,
          transaction,
          accept ? await planAcceptance(context, request, event) : declined,
        );
      });
      if (changes.length === 0) return;

      const { after: hosted } = changes.find(({ before }) => before);
      const kind = accept ? 'gameAccepted' : 'gameDeclined';
      await settleEvents(context, changes);
      await notifyOfEvent(context, hosted, { kind, key: [hosted.revision], concerns: managesEvents });
    },
  },
};
