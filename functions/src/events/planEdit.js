import {
  carryEdit,
  changesSeries,
  fieldsOfForm,
  formOfEvent,
  hasGame,
  movedToDay,
  originIdOf,
  plannedDays,
  planSeries,
  Refusal,
  timeOf,
} from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { hashedId } from '../core/index.js';

// The league decides when, where and against whom; the team keeps its own sign-up terms.
const OPEN_IN_A_SEASON = ['deadlineHours', 'capacity', 'goalieCapacity', 'note'];

const STATUS_AFTER = { added: { status: 'scheduled' }, dropped: { status: 'cancelled', hidden: true } };

function editedFields(event, form) {
  const fields = fieldsOfForm(form, event.timeZone);
  if (event.seasonId) return pick(fields, OPEN_IN_A_SEASON);
  if (hasGame(form) !== hasGame(event)) throw new Refusal('events:refusal.typeFixed', { field: 'type' });
  const agreed = event.opponentTeamId ? pick(event, ['opponentName', 'isHome']) : {};
  const timeTbd = event.timeTbd && form.startTime === timeOf(event.start, event.timeZone);
  return { ...fields, ...agreed, timeTbd };
}

/** The plan for `changeEvents` that makes one event what its form says. */
export const planEdit = ({ event, form, invitation }) => ({
  edit: [{ event, ...editedFields(event, form), ...invitation }],
});

/** The same for the event and those that follow it in `series`. They become a series of their own. */
export function planSeriesEdit({ event, form, invitation }, series, now) {
  const { teamId, timeZone } = event;
  const { steps } = planSeries({ series, event, form, now });
  if (changesSeries(form) && plannedDays(steps).length === 0) {
    throw new Refusal('events:problem.noOccurrence', { field: 'until' });
  }
  if (steps.length > 1 && invitation.invitedTeamId) throw new Refusal('events:problem.repeatedRequest');

  const forms = { before: formOfEvent(event), after: form };
  const split = { recurrenceId: hashedId('from', event.id), originId: originIdOf(event) };
  const plan = { create: [], edit: [] };
  steps.forEach(({ event: stored, day, change }, index) => {
    const place = { ...split, occurrence: (event.occurrence ?? 0) + index };
    if (!stored) {
      const id = hashedId(event.id, form.editId, day);
      plan.create.push({ ...fieldsOfForm(movedToDay(form, day), timeZone), ...place, id, teamId, timeZone });
      return;
    }
    const isEdited = stored.id === event.id;
    const carried = isEdited ? form : carryEdit(forms, formOfEvent(stored));
    plan.edit.push({
      event: stored,
      ...editedFields(stored, movedToDay(carried, day)),
      ...(isEdited && invitation),
      ...STATUS_AFTER[change],
      ...place,
    });
  });
  return plan;
}
