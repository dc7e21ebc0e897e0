import {
  changesSeries,
  editEventSchema,
  fieldsOfForm,
  idField,
  isCancelled,
  isSameOrLater,
  newEventSchema,
  occurrencesOf,
  Refusal,
  SERIES_SCOPES,
} from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, readQuery, recallDoc, requireFound, requirePermission } from '../core/index.js';
import { changeEvents, ownGameId } from './changeEvents.js';
import { itsEvent, requireEvent } from './eventChecks.js';
import { invitationFields, notifyInvitedTeams } from './gameRequestActions.js';
import { planEdit, planSeriesEdit } from './planEdit.js';
import { refuseDoubles } from './refuseDoubles.js';

const scopedSchema = z.object({
  eventId: idField,
  teamId: idField.optional(),
  scope: z.enum(SERIES_SCOPES).default('one'),
});

const occurrenceId = ({ teamId, eventId }, index) => hashedId(teamId, eventId, index);

const itsEventAndGame = (input) => [...itsEvent(input), `games/${ownGameId(input.eventId)}`];

const readSeries = async ({ db }, event) =>
  event.recurrenceId
    ? readQuery(db.collection('events').where('recurrenceId', '==', event.recurrenceId))
    : [event];

/** What was taken out of the calendar does not follow an event that is still in it. */
async function eventsInScope(context, event, scope) {
  if (scope === 'one') return [event];
  const series = await readSeries(context, event);
  return series.filter((other) => isSameOrLater(other, event) && (event.hidden || !other.hidden));
}

const reschedule = async (context, plan) => notifyInvitedTeams(context, await changeEvents(context, plan));

const statusAction = (change) => ({
  schema: scopedSchema,
  reads: itsEventAndGame,
  async run(context, { eventId, scope }) {
    const event = await requireEvent(context, eventId, 'manageEvents');
    if (event.seasonId) throw new Refusal('events:refusal.leagueGame');
    await reschedule(context, { [change]: await eventsInScope(context, event, scope) });
  },
});

export const scheduleActions = {
  create: {
    schema: newEventSchema,
    reads: (form) => itsEventAndGame({ ...form, eventId: occurrenceId(form, 0) }),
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
        id: occurrenceId(form, index),
        teamId,
        timeZone,
      }));
      await reschedule(context, { create });
      return { eventIds: create.map(({ id }) => id) };
    },
  },

  update: {
    schema: editEventSchema,
    reads: itsEventAndGame,
    async run(context, { scope, ...form }) {
      const event = await requireEvent(context, form.eventId, 'manageEvents');
      const edit = { event, form, invitation: await invitationFields(context, form, event) };
      const spreads = scope === 'following' && !event.seasonId && (event.recurrenceId || changesSeries(form));
      const plan = spreads
        ? planSeriesEdit(edit, await readSeries(context, event), context.now)
        : planEdit(edit);
      await refuseDoubles(context, plan);
      await reschedule(context, plan);
    },
  },

  cancel: statusAction('cancel'),
  restore: statusAction('restore'),

  /** Takes cancelled events out of the team's lists. */
  hide: {
    schema: scopedSchema,
    reads: itsEvent,
    async run(context, { eventId, scope }) {
      const events = await eventsInScope(
        context,
        await requireEvent(context, eventId, 'manageEvents'),
        scope,
      );
      await changeEvents(context, {
        edit: events.filter(isCancelled).map((event) => ({ event, hidden: true })),
      });
    },
  },
};
