import {
  carryEdit,
  editEventSchema,
  fieldsOfForm,
  formOfEvent,
  hasGame,
  idField,
  newEventSchema,
  occurrencesOf,
  Refusal,
  SERIES_SCOPES,
  timeOf,
} from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { hashedId, readQuery, recallDoc, requireFound, requirePermission } from '../core/index.js';
import { teamAndRoster } from '../people/index.js';
import { changeEvents } from './changeEvents.js';
import { requireEvent } from './eventChecks.js';
import { invitationFields, notifyInvitedTeams } from './gameRequestActions.js';

// The league decides when, where and against whom; the team keeps its own sign-up terms.
const OPEN_IN_A_SEASON = ['deadlineHours', 'capacity', 'goalieCapacity', 'note'];

const scopedSchema = z.object({ eventId: idField, scope: z.enum(SERIES_SCOPES).default('one') });

/** "Following" goes by place in the series, so an event that was moved on its own still belongs. */
async function eventsInScope({ db }, event, scope) {
  if (scope === 'one' || !event.recurrenceId) return [event];
  const series = await readQuery(db.collection('events').where('recurrenceId', '==', event.recurrenceId));
  return series.filter(({ occurrence }) => occurrence >= event.occurrence);
}

function editedFields(event, form) {
  const fields = fieldsOfForm(form, event.timeZone);
  if (event.seasonId) return pick(fields, OPEN_IN_A_SEASON);
  if (hasGame(form) !== hasGame(event)) throw new Refusal('events:refusal.typeFixed', { field: 'type' });
  const agreed = event.opponentTeamId ? pick(event, ['opponentName', 'isHome']) : {};
  const timeTbd = event.timeTbd && form.startTime === timeOf(event.start, event.timeZone);
  return { ...fields, ...agreed, timeTbd };
}

const reschedule = async (context, plan) => notifyInvitedTeams(context, await changeEvents(context, plan));

const statusAction = (change) => ({
  schema: scopedSchema,
  async run(context, { eventId, scope }) {
    const event = await requireEvent(context, eventId, 'manageEvents');
    if (event.seasonId) throw new Refusal('events:refusal.leagueGame');
    await reschedule(context, { [change]: await eventsInScope(context, event, scope) });
  },
});

export const scheduleActions = {
  create: {
    schema: newEventSchema,
    reads: teamAndRoster,
    async run(context, form) {
      const { teamId, eventId, repeats } = form;
      requirePermission(context, teamId, 'manageEvents');
      const occurrences = occurrencesOf(form);
      if (occurrences.length === 0) throw new Refusal('events:problem.noOccurrence', { field: 'until' });

      const { timeZone } = requireFound(await recallDoc(context, `teams/${teamId}`));
      const invitation = await invitationFields(context, form, { teamId });
      const create = occurrences.map((occurrence, index) => ({
        ...fieldsOfForm(occurrence, timeZone),
        ...invitation,
        ...(repeats && { recurrenceId: hashedId(teamId, eventId), occurrence: index }),
        id: hashedId(teamId, eventId, index),
        teamId,
        timeZone,
      }));
      await reschedule(context, { create });
      return { eventIds: create.map(({ id }) => id) };
    },
  },

  update: {
    schema: editEventSchema,
    async run(context, { scope, ...form }) {
      const event = await requireEvent(context, form.eventId, 'manageEvents');
      const later = (await eventsInScope(context, event, scope)).filter(({ id }) => id !== event.id);
      const invitation = await invitationFields(context, form, event);
      if (later.length > 0 && invitation.invitedTeamId) throw new Refusal('events:problem.repeatedRequest');

      const split = scope === 'following' &&
        event.recurrenceId && { recurrenceId: hashedId('from', event.id) };
      const forms = { before: formOfEvent(event), after: form };
      const edits = [
        { event, ...editedFields(event, form), ...invitation },
        ...later.map((other) => ({
          event: other,
          ...editedFields(other, carryEdit(forms, formOfEvent(other))),
        })),
      ];
      await reschedule(context, { edit: edits.map((edit) => ({ ...edit, ...split })) });
    },
  },

  cancel: statusAction('cancel'),
  restore: statusAction('restore'),
};
