import { dayField, dayOf, newEventSchema, shiftDay } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useTeams } from '@features/teams';
import { QueryScreen } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, FormScreen, useSchemaForm } from '@shared/forms';
import { useNewId, useNow } from '@shared/hooks';
import { useManagedTeamIds } from '../../hooks/useAgenda.js';
import { useCreateEvent } from '../../services/eventMutations.js';
import { RepeatFields, usualSeriesFrom } from './components/RepeatFields.jsx';
import { ScheduleFields } from './components/ScheduleFields.jsx';
import { SignUpFields } from './components/SignUpFields.jsx';

const BLANK = {
  type: 'practice',
  title: '',
  startTime: '20:00',
  endTime: '21:15',
  endDay: null,
  rink: '',
  opponentName: '',
  opponentTeamId: null,
  isHome: true,
  repeats: false,
  deadlineHours: null,
  capacity: '',
  goalieCapacity: '',
  note: '',
};

function NewEventForm({ teams, params, navigation }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const team = teams.find(({ id }) => id === params.teamId) ?? teams[0];
  const day = dayField.safeParse(params.day).data ?? shiftDay(dayOf(now, team.timeZone), { days: 1 });
  const form = useSchemaForm({
    schema: newEventSchema,
    defaultValues: {
      ...BLANK,
      eventId: useNewId(),
      teamId: team.id,
      day,
      ...usualSeriesFrom(day),
    },
    onSubmit: useCreateEvent().run,
    onDone({ eventIds }) {
      showToast(t('form.created', { count: eventIds.length }));
      if (navigation.isFocused()) navigation.replace('Event', { eventId: eventIds[0] });
    },
  });
  const teamOptions = teams.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      form={form}
      title={t('form.newTitle')}
      submitLabel={t('form.create')}
      glow={[team.colorPrimary]}
    >
      {teams.length > 1 && (
        <ChoiceField form={form} name="teamId" label={t('form.team')} options={teamOptions} />
      )}
      <ScheduleFields form={form} />
      <RepeatFields form={form} />
      <SignUpFields form={form} />
    </FormScreen>
  );
}

export function NewEventScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation('events');
  const teamIds = useManagedTeamIds();
  return (
    <QueryScreen title={t('form.newTitle')} query={useTeams(teamIds)} isAllowed={teamIds.length > 0}>
      {(teams) => <NewEventForm {...{ teams, params, navigation }} />}
    </QueryScreen>
  );
}
